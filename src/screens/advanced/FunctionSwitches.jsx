import { useTranslation } from 'react-i18next';

import RowGroup from '../../components/lists/RowGroup.jsx';
import SwitchRow from '../../components/lists/SwitchRow.jsx';
import { FLOOR_LIMIT_C } from '../../helpers/temperature.js';
import { useControl } from '../../hooks/useControl.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useHotelRangeText } from '../../hooks/useHotelRangeText.js';
import CorrectionRow from './CorrectionRow.jsx';

export default function FunctionSwitches({ device }) {
  const { t } = useTranslation();
  const { formatDegrees, formatSetpoint } = useFormatters();
  const { sendCommand } = useControl({ targetType: 'device', targetId: device.id });
  const hotelRange = useHotelRangeText();

  const limit = formatSetpoint(FLOOR_LIMIT_C);
  const floorHint =
    device.floorProbe && device.floorTempC !== null
      ? t('advanced.floorProbe.reading', { limit, temperature: formatDegrees(device.floorTempC) })
      : t('advanced.floorProbe.hint', { limit });
  const switches = [
    { field: 'lock', icon: 'lock-outline', hint: t('advanced.lock.hint') },
    {
      field: 'hotelMode',
      icon: 'bed-outline',
      hint: t('advanced.hotelMode.hint', { range: hotelRange }),
    },
    { field: 'earlyStart', icon: 'clock-fast', hint: t('advanced.earlyStart.hint') },
    device.model === 'thermostat_ct' && {
      field: 'floorProbe',
      icon: 'heating-coil',
      hint: floorHint,
    },
    {
      field: 'openWindowDetection',
      icon: 'window-open-variant',
      hint: t('advanced.openWindowDetection.hint'),
    },
  ].filter(Boolean);

  return (
    <RowGroup>
      {switches.map(({ field, icon, hint }) => (
        <SwitchRow
          key={field}
          icon={icon}
          title={t(`advanced.${field}.title`)}
          subtitle={hint}
          value={device[field]}
          disabled={!device.online}
          onValueChange={(isOn) => sendCommand({ [field]: isOn })}
        />
      ))}
      <CorrectionRow
        device={device}
        onChange={(temperatureOffsetC) => sendCommand({ temperatureOffsetC })}
      />
    </RowGroup>
  );
}
