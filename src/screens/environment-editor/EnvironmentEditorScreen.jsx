import { useTranslation } from 'react-i18next';

import RowsSkeleton from '../../components/lists/RowsSkeleton.jsx';
import QueryBoundary from '../../components/QueryBoundary.jsx';
import Screen from '../../components/Screen.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import { buildEntry, ENVIRONMENT_SUGGESTIONS, resolveEntries } from '../../helpers/environments.js';
import { useEnvironment } from '../../hooks/useEnvironments.js';
import { useZones } from '../../hooks/useZones.js';
import { sizes } from '../../theme.js';
import EnvironmentForm from './EnvironmentForm.jsx';
import { IconPickerSkeleton } from './IconPicker.jsx';

function buildDefaultValues(t, { environment, suggestion, zones }) {
  if (environment) {
    const { name, icon, entries } = environment;
    return { name, icon, entries: resolveEntries(entries, zones) };
  }
  if (Object.hasOwn(ENVIRONMENT_SUGGESTIONS, suggestion)) {
    const { icon, mode } = ENVIRONMENT_SUGGESTIONS[suggestion];
    const entries = zones.map((zone) => buildEntry({ ...zone, mode }));
    return { name: t(`environments.suggestions.${suggestion}.name`), icon, entries };
  }
  return { name: '', icon: 'sofa', entries: zones.map(buildEntry) };
}

export default function EnvironmentEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { installationId, environmentId, suggestion } = route.params;
  const zonesQuery = useZones(installationId);
  const environmentQuery = useEnvironment(installationId, environmentId);
  const zones = zonesQuery.data;
  const environment = environmentQuery.data;
  const title = environmentId ? t('environments.edit') : t('environments.new');

  if (zones && (environment || !environmentId)) {
    return (
      <EnvironmentForm
        title={title}
        installationId={installationId}
        environmentId={environmentId}
        zones={zones}
        defaultValues={buildDefaultValues(t, { environment, suggestion, zones })}
        onClose={navigation.goBack}
      />
    );
  }

  return (
    <Screen title={title} onClose={navigation.goBack}>
      <QueryBoundary query={zones ? environmentQuery : zonesQuery} placeholder={<FormSkeleton />} />
    </Screen>
  );
}

function FormSkeleton() {
  return (
    <>
      <Skeleton height={sizes.field} />
      <IconPickerSkeleton />
      <RowsSkeleton rowCount={1} />
      <RowsSkeleton rowCount={3} />
    </>
  );
}
