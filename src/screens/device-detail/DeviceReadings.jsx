import { useTranslation } from 'react-i18next';

import StatRow from '../../components/StatRow.jsx';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useTodayEnergy } from '../../hooks/useStatistics.js';
import { colors } from '../../theme.js';

export default function DeviceReadings({ device }) {
  const { t } = useTranslation();
  const { formatDegrees, formatKilowattHours, formatWatts } = useFormatters();
  const todayKWh = useTodayEnergy(device.id);

  const color = device.online ? colors.text : colors.textSecondary;
  const readings = [
    { label: t('deviceDetail.room'), value: formatDegrees(device.currentTempC) },
    device.floorProbe && {
      label: t('deviceDetail.floor'),
      value: formatDegrees(device.floorTempC),
    },
    { label: t('deviceDetail.power'), value: formatWatts(device.online ? device.powerW : null) },
    { label: t('deviceDetail.today'), value: formatKilowattHours(todayKWh) },
  ];

  return <StatRow items={readings.filter(Boolean).map((reading) => ({ ...reading, color }))} />;
}
