import { useShallow } from 'zustand/react/shallow';
import { useConnectionStore } from '../stores/connection.js';
import { usePendingCommandsStore } from '../stores/pendingCommands.js';

function countCommands({ commands }) {
  const failedCount = commands.filter((command) => command.status === 'failed').length;
  return { failedCount, queuedCount: commands.length - failedCount };
}

/** Returns the connection's `status`, and how many commands wait for it or have failed. */
export function useConnectionState() {
  const status = useConnectionStore((state) => state.status);
  const commandCounts = usePendingCommandsStore(useShallow(countCommands));
  const isStale = status === 'offline' || status === 'unreachable';
  return { status, isStale, ...commandCounts };
}
