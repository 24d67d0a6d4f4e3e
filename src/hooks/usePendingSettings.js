import { useShallow } from 'zustand/react/shallow';

import { isSameTarget } from '../helpers/commands.js';
import { usePendingCommandsStore } from '../stores/pendingCommands.js';

function mergePayloads(commands, targets) {
  const payloads = commands
    .filter((command) => command.status !== 'failed')
    .filter((command) => targets.some((target) => isSameTarget(command.target, target)))
    .map((command) => command.payload);
  return Object.assign({}, ...payloads);
}

/**
 * @param {import('../helpers/commands.js').Target[]} targets
 * @returns {object} The latest value of each field that a queued or sent command sets on `targets`.
 */
export function usePendingSettings(targets) {
  return usePendingCommandsStore(useShallow(({ commands }) => mergePayloads(commands, targets)));
}
