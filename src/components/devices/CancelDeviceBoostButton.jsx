import { isBoostActive } from '../../helpers/target.js';
import { useNow } from '../../hooks/useNow.js';
import CancelBoostButton from '../controls/CancelBoostButton.jsx';

/** Renders nothing unless `device` is online and has a running boost. */
export default function CancelDeviceBoostButton({ device, style }) {
  const now = useNow();
  if (!device.online || !isBoostActive(device.boost, now)) {
    return null;
  }

  const target = { targetType: 'device', targetId: device.id };
  return <CancelBoostButton target={target} name={device.name} style={style} />;
}
