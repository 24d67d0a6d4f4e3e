import { clampSetpoint, HOTEL_SETPOINT_RANGE } from './temperature.js';

/**
 * @typedef {{targetType: 'device' | 'zone' | 'installation', targetId: string}} Target
 *
 * @typedef {object} PendingCommand
 * @property {string} id The `commandId`.
 * @property {Target} target
 * @property {object} payload The command's `set`.
 * @property {object} [expectedSettings] The values that the server derives from `payload`. They
 *   are displayed and never sent.
 * @property {'queued' | 'sent' | 'failed'} status
 * @property {number} createdAt Epoch milliseconds.
 * @property {number | null} sentAt Epoch milliseconds of the latest emit.
 */

/** The fields of a command that a target stores under another name. */
const RENAMED_FIELDS = {
  device: {},
  zone: { lock: 'lockAll', hotelMode: 'hotelAll' },
  installation: { mode: 'globalMode' },
};

export function isSameTarget(firstTarget, secondTarget) {
  return (
    firstTarget.targetType === secondTarget.targetType &&
    firstTarget.targetId === secondTarget.targetId
  );
}

/** Whether `command` expired without an ack after it was emitted, so it may have been applied. */
export function isUnconfirmed(command) {
  return command.status === 'failed' && command.sentAt !== null;
}

/** @returns {PendingCommand[]} The queued and sent commands for `target`, oldest first. */
export function getActiveCommands(commands, target) {
  return commands.filter(
    (command) => command.status !== 'failed' && isSameTarget(command.target, target),
  );
}

/**
 * @param {object} record The device, zone or installation that `command` addresses.
 * @param {PendingCommand} command
 * @returns A copy of `record` as it is once the command has succeeded.
 */
export function applyCommand(record, { target, payload, expectedSettings }) {
  const { followZone, ...settings } = payload;
  const result = { ...record, ...expectedSettings };
  if (record.boost && (followZone || 'mode' in settings || 'setpointC' in settings)) {
    result.boost = null;
  }
  for (const [field, value] of Object.entries(settings)) {
    result[RENAMED_FIELDS[target.targetType][field] ?? field] = value;
  }
  if (settings.hotelMode) {
    result.setpointC = clampSetpoint(result.setpointC, HOTEL_SETPOINT_RANGE);
  }
  if (followZone) {
    result.individual = false;
  }
  return result;
}

/** @returns `record` with the queued and sent commands that address it applied in order. */
export function overlayCommands(record, targetType, commands) {
  const target = { targetType, targetId: record.id };
  return getActiveCommands(commands, target).reduce(applyCommand, record);
}

/**
 * @param {PendingCommand} command
 * @param {string} [previousCommandId] The server applies `command` only after this one.
 * @returns {import('../api/schema').AppCommand}
 */
export function buildCommandEvent({ id, target, payload }, previousCommandId) {
  return {
    commandId: id,
    previousCommandId,
    [`${target.targetType}Id`]: target.targetId,
    set: payload,
  };
}
