import { removeCommand, retryCommand, usePendingCommandsStore } from '../stores/pendingCommands.js';

/** Returns the command queue, oldest first, with the actions that a user can take on it. */
export function usePendingCommands() {
  const commands = usePendingCommandsStore((state) => state.commands);
  return { commands, retryCommand, removeCommand };
}
