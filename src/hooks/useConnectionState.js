import { useShallow } from 'zustand/react/shallow';
import { isUnconfirmed } from '../helpers/commands.js';
import { useConnectionStore } from '../stores/connection.js';
import { usePendingCommandsStore } from '../stores/pendingCommands.js';

function summarizeCommands({ commands }) {
  const failedCount = commands.filter((command) => command.status === 'failed').length;
  return {
    failedCount,
    queuedCount: commands.length - failedCount,
    hasUnconfirmedCommand: commands.some(isUnconfirmed),
  };
}

/** Returns the connection's `status`, and how many commands wait for it or have failed. */
export function useConnectionState() {
  const status = useConnectionStore((state) => state.status);
  const commandSummary = usePendingCommandsStore(useShallow(summarizeCommands));
  const isStale = status === 'offline' || status === 'unreachable';
  return { status, isStale, ...commandSummary };
}
