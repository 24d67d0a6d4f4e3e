import { useTranslation } from 'react-i18next';

import { colors } from '../../theme.js';
import Badge from '../Badge.jsx';

/** Renders nothing unless `device` is offline or individual. */
export default function DeviceBadge({ device }) {
  const { t } = useTranslation();

  if (!device.online) {
    return <Badge label={t('common.offline')} color={colors.danger} />;
  }
  return device.individual ? <Badge label={t('common.individual')} color={colors.info} /> : null;
}
