import { useTranslation } from 'react-i18next';

import { colors } from '../theme.js';
import Badge from './Badge.jsx';

export const WARRANTY_STATUS_APPEARANCES = {
  pending: { icon: 'clock-outline', color: colors.warning },
  accepted: { icon: 'shield-check', color: colors.success },
  rejected: { icon: 'shield-alert-outline', color: colors.danger },
};

export default function WarrantyStatusBadge({ status, style }) {
  const { t } = useTranslation();

  return (
    <Badge
      {...WARRANTY_STATUS_APPEARANCES[status]}
      label={t(`warranties.statuses.${status}.label`)}
      style={style}
    />
  );
}
