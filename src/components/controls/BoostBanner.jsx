import { useTranslation } from 'react-i18next';

import { isBoostActive } from '../../helpers/target.js';
import { useDurationText } from '../../hooks/useDurationText.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useNow } from '../../hooks/useNow.js';
import Banner from '../Banner.jsx';

/** Shows the time left of `boost`, and nothing once it has ended. `onCancel` is optional. */
export default function BoostBanner({ boost, onCancel }) {
  const { t } = useTranslation();
  const { formatSetpoint } = useFormatters();
  const { formatTimeLeft } = useDurationText();
  const now = useNow();
  if (!isBoostActive(boost, now)) {
    return null;
  }

  return (
    <Banner
      tone="accent"
      icon="timer-outline"
      title={t('boost.running', { temperature: formatSetpoint(boost.setpointC) })}
      message={formatTimeLeft(boost.endsAt, now)}
      actions={
        onCancel && [
          { label: t('common.cancel'), 'aria-label': t('boost.cancel'), onPress: onCancel },
        ]
      }
    />
  );
}
