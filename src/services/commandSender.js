import { queryClient, refetchResources, updateCachedList } from '../api/queryClient.js';
import { findById } from '../helpers/collections.js';
import { applyCommand, buildCommandEvent, isUnconfirmed } from '../helpers/commands.js';
import { readConnectionStatus } from '../stores/connection.js';
import {
  failExpiredCommands,
  findNextCommand,
  getCommands,
  markCommandSent,
  removeCommand,
} from '../stores/pendingCommands.js';
import { showError } from '../stores/toast.js';
import { flushStateEvents } from './liveUpdates.js';

const ACK_TIMEOUT_MS = 15_000;

/** Fails the expired commands, then emits the other queued ones in order. */
export function sendQueuedCommands(socket) {
  failExpiredCommands();
  // socket.io buffers what is emitted while disconnected, which would bypass the expiry.
  if (!socket.connected || readConnectionStatus() !== 'connected') {
    return;
  }
  for (let command = findNextCommand(); command; command = findNextCommand()) {
    const unacknowledgedCommand = getCommands().findLast(({ status }) => status === 'sent');
    socket.emit('command', buildCommandEvent(command, unacknowledgedCommand?.id));
    markCommandSent(command.id);
  }
}

/** Asks for the stored ack of each command that expired after it was emitted. */
export function requestLostAcks(socket) {
  for (const { id } of getCommands().filter(isUnconfirmed)) {
    socket.emit('ack_request', { commandId: id });
  }
}

/** Tells whether an ack is missing although the server answers every command within 10 s. */
export function hasOverdueAck() {
  return getCommands().some(
    (command) => command.status === 'sent' && Date.now() - command.sentAt > ACK_TIMEOUT_MS,
  );
}

function writeCommandToCache(command) {
  const { targetType, targetId } = command.target;
  updateCachedList(`${targetType}s`, (records) =>
    records.map((record) => (record.id === targetId ? applyCommand(record, command) : record)),
  );
}

function cacheCommandResult(command) {
  const { targetType } = command.target;
  if (targetType !== 'device') {
    // Zones and installations have no `state` event.
    refetchResources([`${targetType}s`]);
    writeCommandToCache(command);
  } else if (queryClient.isFetching({ queryKey: ['devices'] })) {
    // After a reconnect, the ack can precede the refetch that makes up for a missed `state` event.
    writeCommandToCache(command);
  }
}

/** Removes an acknowledged command once the cache holds its result, and reports a refusal. */
export function settleCommand({ commandId, ok, error }) {
  // Acks go to every phone of the account, so `commandId` can belong to another one.
  const command = findById(getCommands(), commandId);
  if (!command) {
    return;
  }
  if (command.status === 'failed') {
    // Its result is too old to cache, and after a refusal it stays available for a retry.
    if (ok) {
      removeCommand(commandId);
    }
    return;
  }
  flushStateEvents();
  if (ok) {
    cacheCommandResult(command);
  } else {
    showError(error);
  }
  removeCommand(commandId);
}
