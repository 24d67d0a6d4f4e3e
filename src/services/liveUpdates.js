import throttle from 'lodash/throttle.js';
import { refetchResources, updateCachedList } from '../api/queryClient.js';

const BATCH_INTERVAL_MS = 100;

/** The highest-version fields that the socket has delivered, by device id. */
const liveFieldsByDeviceId = new Map();
const changedResources = new Set();

/**
 * Applies the latest `state` event to `device`, unless `device` has the same or a higher version.
 * HTTP responses pass through this too, so a slow one cannot revert an event.
 * @param {import('../api/schema').Device} device
 */
export function mergeLiveState(device) {
  const liveFields = liveFieldsByDeviceId.get(device.id);
  return liveFields?.version > device.version ? { ...device, ...liveFields } : device;
}

const writeStatesToCache = throttle(
  () => updateCachedList('devices', (devices) => devices.map(mergeLiveState)),
  BATCH_INTERVAL_MS,
  { leading: false },
);

const refetchChangedResources = throttle(
  () => {
    refetchResources([...changedResources]);
    changedResources.clear();
  },
  BATCH_INTERVAL_MS,
  { leading: false },
);

/** Records a `state` event. The cache receives events in batches. */
export function handleStateEvent({ deviceId, tempC, ts, ...fields }) {
  const isOutdated = liveFieldsByDeviceId.get(deviceId)?.version > fields.version;
  if (!isOutdated) {
    liveFieldsByDeviceId.set(deviceId, { ...fields, currentTempC: tempC, lastSeen: ts });
    writeStatesToCache();
  }
}

export function handleResourceChangedEvent({ resource }) {
  changedResources.add(resource);
  refetchChangedResources();
}

/** Writes the present batch of `state` events to the cache at once. */
export function flushStateEvents() {
  writeStatesToCache.flush();
}

export function clearLiveUpdates() {
  writeStatesToCache.cancel();
  refetchChangedResources.cancel();
  liveFieldsByDeviceId.clear();
  changedResources.clear();
}
