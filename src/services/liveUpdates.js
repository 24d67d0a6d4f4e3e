import debounce from 'lodash/debounce.js';
import throttle from 'lodash/throttle.js';
import { refetchResources, updateCachedList } from '../api/queryClient.js';

const BATCH_DELAY_MS = 100;
const MAX_BATCH_DELAY_MS = 400;

/** The highest-version `state` event of each device. */
const stateEventsByDeviceId = new Map();
const changedResources = new Set();

/**
 * Applies the latest `state` event to `device`, unless `device` has the same or a higher version.
 * HTTP responses pass through this too, so a slow one cannot revert an event.
 * @param {import('../api/schema').Device} device
 */
export function mergeLiveState(device) {
  const event = stateEventsByDeviceId.get(device.id);
  if (!event || event.version <= device.version) {
    return device;
  }
  const { deviceId, tempC, ts, ...fields } = event;
  return { ...device, ...fields, currentTempC: tempC, lastSeen: ts };
}

const writeStatesToCache = debounce(
  () => updateCachedList('devices', (devices) => devices.map(mergeLiveState)),
  BATCH_DELAY_MS,
  { maxWait: MAX_BATCH_DELAY_MS },
);

const refetchChangedResources = throttle(
  () => {
    refetchResources([...changedResources]);
    changedResources.clear();
  },
  BATCH_DELAY_MS,
  { leading: false },
);

/** Records a `state` event. The cache receives events in batches. */
export function handleStateEvent(event) {
  const isOutdated = stateEventsByDeviceId.get(event.deviceId)?.version > event.version;
  if (!isOutdated) {
    stateEventsByDeviceId.set(event.deviceId, event);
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
  stateEventsByDeviceId.clear();
  changedResources.clear();
}
