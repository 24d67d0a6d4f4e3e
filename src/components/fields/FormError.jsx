import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import Banner from '../Banner.jsx';

/** The reason why a submission failed. Renders nothing without a `message`. */
export default function FormError({ message, onRetry }) {
  const { t } = useTranslation();
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={message}
      actions={onRetry && [{ label: t('common.retry'), onPress: onRetry }]}
    />
  );
}
