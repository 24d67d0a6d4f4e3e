import { useTranslation } from 'react-i18next';

import QueryBoundary from '../../components/QueryBoundary.jsx';
import Screen from '../../components/Screen.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import { useInstallation } from '../../hooks/useInstallations.js';
import { sizes } from '../../theme.js';
import HolidayForm from './HolidayForm.jsx';

export default function HolidayScreen({ navigation, route }) {
  const { t } = useTranslation();
  const installationQuery = useInstallation(route.params.installationId);

  if (installationQuery.data) {
    return <HolidayForm installation={installationQuery.data} navigation={navigation} />;
  }

  return (
    <Screen title={t('holiday.title')} onBack={() => navigation.goBack()}>
      <QueryBoundary query={installationQuery} placeholder={<HolidaySkeleton />} />
    </Screen>
  );
}

function HolidaySkeleton() {
  return (
    <>
      <Skeleton height={250} />
      <Skeleton height={sizes.field} />
      <Skeleton height={sizes.field} />
    </>
  );
}
