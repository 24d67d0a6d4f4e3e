import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { isSameTarget } from '../helpers/commands.js';

const COMMAND_LIFETIME_MS = 10 * 60 * 1000;

/**
 * The command queue, oldest first. `heldCommandId` names the newest command while its taps are
 * being debounced: it is shown, but not sent yet.
 */
export const usePendingCommandsStore = create(
  persist(() => ({ commands: [], heldCommandId: null }), {
    name: 'tepore.pendingCommands',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ commands }) => ({ commands }),
    skipHydration: true,
  }),
);

/** @returns {import('../helpers/commands.js').PendingCommand[]} */
export function getCommands() {
  return usePendingCommandsStore.getState().commands;
}

function updateCommands(isSelected, changes) {
  if (getCommands().some(isSelected)) {
    const commands = getCommands().map((command) =>
      isSelected(command) ? { ...command, ...changes } : command,
    );
    usePendingCommandsStore.setState({ commands });
  }
}

function isSupersededBy(command, newerCommand) {
  return (
    command.status === 'queued' &&
    command.sentAt === null &&
    isSameTarget(command.target, newerCommand.target) &&
    Object.keys(command.payload).every((field) => field in newerCommand.payload)
  );
}

/**
 * Appends a command. It replaces the previous one if that has never been sent and sets the same
 * fields. `expectedSettings` are the values that the server will derive from `payload`.
 */
export function enqueueCommand(target, payload, { isHeld = false, expectedSettings } = {}) {
  const command = {
    id: randomUUID(),
    target,
    payload,
    expectedSettings,
    status: 'queued',
    createdAt: Date.now(),
    sentAt: null,
  };
  const commands = getCommands();
  const isReplacement = commands.length > 0 && isSupersededBy(commands.at(-1), command);
  usePendingCommandsStore.setState({
    commands: [...(isReplacement ? commands.slice(0, -1) : commands), command],
    heldCommandId: isHeld ? command.id : null,
  });
}

export function releaseHeldCommand() {
  usePendingCommandsStore.setState({ heldCommandId: null });
}

/** @returns The oldest command that is ready to send, if there is one. */
export function findNextCommand() {
  const { commands, heldCommandId } = usePendingCommandsStore.getState();
  return commands.find((command) => command.status === 'queued' && command.id !== heldCommandId);
}

export function markCommandSent(commandId) {
  updateCommands((command) => command.id === commandId, { status: 'sent', sentAt: Date.now() });
}

/** Queues unacknowledged commands again. They keep their ids, so the server applies each once. */
export function requeueSentCommands() {
  updateCommands((command) => command.status === 'sent', { status: 'queued' });
}

export function failExpiredCommands() {
  const isExpired = (command) =>
    command.status === 'queued' && Date.now() - command.createdAt >= COMMAND_LIFETIME_MS;
  updateCommands(isExpired, { status: 'failed' });
}

export function removeCommand(commandId) {
  const commands = getCommands().filter((command) => command.id !== commandId);
  usePendingCommandsStore.setState({ commands });
}

/** Queues a failed command again, under a new id and with a new lifetime. */
export function retryCommand({ id, target, payload, expectedSettings }) {
  removeCommand(id);
  enqueueCommand(target, payload, { expectedSettings });
}

export function clearCommands() {
  usePendingCommandsStore.setState(usePendingCommandsStore.getInitialState());
}
