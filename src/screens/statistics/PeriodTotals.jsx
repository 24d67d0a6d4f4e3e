import { useTranslation } from 'react-i18next';

import StatRow from '../../components/StatRow.jsx';
import { useFormatters } from '../../hooks/useFormatters.js';
import { colors } from '../../theme.js';

/** `onEditPrice` is absent for a device that has no installation, and therefore no price. */
export default function PeriodTotals({ statistics, onEditPrice }) {
  const { t } = useTranslation();
  const { formatCost, formatDegrees, formatPercent } = useFormatters();
  const { period, avgTempC, cost, currency, changePct } = statistics;

  function describeCost() {
    if (cost === null) {
      return { value: t('statistics.setPrice'), color: colors.accent };
    }
    return { value: formatCost(cost, currency) };
  }

  function describeChange() {
    if (changePct <= -0.5) {
      return { value: `−${formatPercent(-changePct)}`, color: colors.success };
    }
    if (changePct >= 0.5) {
      return { value: `+${formatPercent(changePct)}`, color: colors.warning };
    }
    return { value: formatPercent(changePct === null ? null : 0) };
  }

  const items = [
    { label: t('statistics.average'), value: formatDegrees(avgTempC) },
    onEditPrice && { label: t('statistics.cost'), onPress: onEditPrice, ...describeCost() },
    { label: t(`statistics.comparison.${period}`), ...describeChange() },
  ];
  return <StatRow items={items.filter(Boolean)} />;
}
