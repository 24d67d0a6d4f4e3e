import BoostButton from '../../components/controls/BoostButton.jsx';
import { getSetpointRange } from '../../helpers/temperature.js';
import { useDeviceControl } from '../../hooks/useDeviceControl.js';

export default function DeviceBoostButton({ device }) {
  const { schedule, sendCommand } = useDeviceControl(device);

  return (
    <BoostButton
      setpointC={device.setpointC}
      roomTempC={device.currentTempC}
      range={getSetpointRange(device.hotelMode)}
      nextChange={device.mode === 'auto' ? schedule?.nextChange : null}
      timeZone={schedule?.timeZone}
      onStart={(boost) => sendCommand({ boost })}
    />
  );
}
