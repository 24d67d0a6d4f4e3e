import debounce from 'lodash/debounce.js';
import { useState } from 'react';
import { getActiveCommands } from '../helpers/commands.js';
import { useConnectionStore } from '../stores/connection.js';
import {
  enqueueCommand,
  releaseHeldCommand,
  usePendingCommandsStore,
} from '../stores/pendingCommands.js';

const TAP_DEBOUNCE_MS = 400;

// The timer outlives the screen, so leaving right after a tap still sends its command.
const scheduleRelease = debounce(releaseHeldCommand, TAP_DEBOUNCE_MS);

/**
 * Sends commands to `target`. Queries show a command's values at once.
 * `sendDebouncedCommand` joins a series of taps into one command. `isPending` is true until every
 * command for `target` is acknowledged, and `isQueued` while one waits for a connection.
 * @param {import('../helpers/commands.js').Target} target
 */
export function useControl(target) {
  const isConnected = useConnectionStore((state) => state.status === 'connected');
  const isPending = usePendingCommandsStore(
    (state) => getActiveCommands(state.commands, target).length > 0,
  );
  const [hasSentCommand, setHasSentCommand] = useState(false);

  function sendCommand(settings, { expectedSettings } = {}) {
    setHasSentCommand(true);
    enqueueCommand(target, settings, { expectedSettings });
  }

  function sendDebouncedCommand(settings) {
    setHasSentCommand(true);
    enqueueCommand(target, settings, { isHeld: true });
    scheduleRelease();
  }

  return {
    isPending,
    isQueued: isPending && !isConnected,
    hasSentCommand,
    sendCommand,
    sendDebouncedCommand,
  };
}
