import { useDevice } from '../../hooks/useDevices.js';

/** Renders `children(device)`. A `state` event for `deviceId` re-renders this, not its list. */
export default function LiveDevice({ deviceId, children }) {
  const { data: device } = useDevice(deviceId);
  return device ? children(device) : null;
}
