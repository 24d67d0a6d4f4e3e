import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { getActiveCommands } from '../helpers/commands.js';
import { useConnectionStore } from '../stores/connection.js';
import {
  enqueueCommand,
  releaseHeldCommand,
  usePendingCommandsStore,
} from '../stores/pendingCommands.js';

const TAP_DEBOUNCE_MS = 400;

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
  const scheduleRelease = useDebouncedCallback(releaseHeldCommand, TAP_DEBOUNCE_MS);

  useEffect(() => releaseHeldCommand, []);

  return {
    isPending,
    isQueued: isPending && !isConnected,
    sendCommand: (settings) => enqueueCommand(target, settings),
    sendDebouncedCommand: (settings) => {
      enqueueCommand(target, settings, { isHeld: true });
      scheduleRelease();
    },
  };
}
