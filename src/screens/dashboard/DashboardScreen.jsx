import QueryBoundary from '../../components/QueryBoundary.jsx';
import Screen from '../../components/Screen.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import { useInstallation } from '../../hooks/useInstallations.js';
import DashboardActions from './DashboardActions.jsx';
import DashboardContent from './DashboardContent.jsx';
import InstallationSummary from './InstallationSummary.jsx';
import ZonesSkeleton from './zones/ZonesSkeleton.jsx';

export default function DashboardScreen({ navigation, route }) {
  const { installationId, view } = route.params;
  const installationQuery = useInstallation(installationId);
  const installation = installationQuery.data;

  return (
    <Screen
      title={installation?.name}
      subtitle={installation && <InstallationSummary installationId={installationId} />}
      actions={installation && <DashboardActions installation={installation} />}
      onBack={navigation.goBack}
      scroll={false}
      wide
    >
      <QueryBoundary query={installationQuery} placeholder={<DashboardSkeleton />}>
        {() => (
          <DashboardContent
            key={installationId}
            installation={installation}
            requestedView={view}
            onViewChange={(nextView) => navigation.setParams({ view: nextView })}
          />
        )}
      </QueryBoundary>
    </Screen>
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
