import { useTranslation } from 'react-i18next';

import { colors } from '../../theme.js';
import Badge from '../Badge.jsx';

export default function QueuedBadge() {
  const { t } = useTranslation();
  return <Badge icon="clock-outline" label={t('common.queued')} color={colors.warning} />;
}
