import { useTranslation } from 'react-i18next';

import QueryBoundary from '../../components/QueryBoundary.jsx';
import Screen from '../../components/Screen.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import { useInstallation } from '../../hooks/useInstallations.js';
import DashboardActions from './DashboardActions.jsx';
import DashboardContent from './DashboardContent.jsx';
import InstallationSummary from './InstallationSummary.jsx';
import ZonesSkeleton from './zones/ZonesSkeleton.jsx';

/** Its parts take `installationId`, so a new setpoint re-renders only those that show it. */
export default function DashboardScreen({ navigation, route }) {
  const { installationId, view } = route.params;
  const { t } = useTranslation();
  const name = useInstallation(installationId).data?.name;

  return (
    <Screen
      title={name ?? t('dashboard.title')}
      subtitle={name && <InstallationSummary installationId={installationId} />}
      actions={name && <DashboardActions installationId={installationId} name={name} />}
      onBack={navigation.goBack}
      scroll={false}
      wide
    >
      <DashboardBody key={installationId} installationId={installationId} view={view} />
    </Screen>
  );
}

function DashboardBody({ installationId, view }) {
  const installationQuery = useInstallation(installationId);

  return (
    <QueryBoundary query={installationQuery} placeholder={<DashboardSkeleton />}>
      {() => <DashboardContent installationId={installationId} requestedView={view} />}
    </QueryBoundary>
  );
}

function DashboardSkeleton() {
  return (
    <>
      <Skeleton height={64} />
      <ZonesSkeleton />
    </>
  );
}
