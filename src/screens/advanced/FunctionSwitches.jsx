import { useTranslation } from 'react-i18next';

import RowGroup from '../../components/RowGroup.jsx';
import SwitchRow from '../../components/SwitchRow.jsx';
import { FLOOR_LIMIT_C } from '../../helpers/temperature.js';
import { useDeviceControl } from '../../hooks/useDeviceControl.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useHotelRangeText } from '../../hooks/useHotelRangeText.js';
import CorrectionRow from './CorrectionRow.jsx';

export default function FunctionSwitches({ device }) {
  const { t } = useTranslation();
  const { formatDegrees, formatSetpoint } = useFormatters();
  const { sendCommand } = useDeviceControl(device);
  const hotelRange = useHotelRangeText();

  const floorValues = {
    limit: formatSetpoint(FLOOR_LIMIT_C),
    temperature: formatDegrees(device.floorTempC),
  };
  const hasFloorReading = device.floorProbe && device.floorTempC !== null;

  const getSwitchProps = (field) => ({
    title: t(`advanced.${field}.title`),
    value: device[field],
    disabled: !device.online,
    onValueChange: (isOn) => sendCommand({ [field]: isOn }),
  });

  return (
    <RowGroup>
      <SwitchRow
        icon="lock-outline"
        subtitle={t('advanced.lock.hint')}
        {...getSwitchProps('lock')}
      />
      <SwitchRow
        icon="bed-outline"
        subtitle={t('advanced.hotelMode.hint', { range: hotelRange })}
        {...getSwitchProps('hotelMode')}
      />
      <SwitchRow
        icon="clock-fast"
        subtitle={t('advanced.earlyStart.hint')}
        {...getSwitchProps('earlyStart')}
      />
      {device.model === 'thermostat_ct' && (
        <SwitchRow
          icon="heating-coil"
          subtitle={
            hasFloorReading
              ? t('advanced.floorProbe.reading', floorValues)
              : t('advanced.floorProbe.hint', floorValues)
          }
          {...getSwitchProps('floorProbe')}
        />
      )}
      <SwitchRow
        icon="window-open-variant"
        subtitle={t('advanced.openWindowDetection.hint')}
        {...getSwitchProps('openWindowDetection')}
      />
      <CorrectionRow
        device={device}
        onChange={(temperatureOffsetC) => sendCommand({ temperatureOffsetC })}
      />
    </RowGroup>
  );
}
