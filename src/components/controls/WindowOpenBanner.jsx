import { useTranslation } from 'react-i18next';

import Banner from '../Banner.jsx';
import { TARGET_OVERRIDES } from './targetOverrides.js';

export default function WindowOpenBanner() {
  const { t } = useTranslation();

  return (
    <Banner
      icon={TARGET_OVERRIDES.window.icon}
      title={t('deviceDetail.window.title')}
      message={t('deviceDetail.window.message')}
    />
  );
}
