import { useNavigation } from '@react-navigation/native';
import chunk from 'lodash/chunk.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import Button from '../../../components/Button.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import PullToRefresh from '../../../components/PullToRefresh.jsx';
import QueryBoundary from '../../../components/QueryBoundary.jsx';
import Skeleton from '../../../components/Skeleton.jsx';
import { useIsLargeText } from '../../../components/useIsLargeText.js';
import { useEnvironments } from '../../../hooks/useEnvironments.js';
import { useRefresh } from '../../../hooks/useRecords.js';
import { useZones } from '../../../hooks/useZones.js';
import { spacing } from '../../../theme.js';
import EnvironmentTile, { TILE_HEIGHT } from './EnvironmentTile.jsx';
import NewEnvironmentDialog from './NewEnvironmentDialog.jsx';

/** `header` scrolls with the view. */
export default function EnvironmentsView({ installationId, header }) {
  const navigation = useNavigation();
  const zonesQuery = useZones(installationId);
  const environmentsQuery = useEnvironments(installationId);
  const refresh = useRefresh();
  const [isCreating, setIsCreating] = useState(false);
  const openEditor = (params) =>
    navigation.navigate('EnvironmentEditor', { installationId, ...params });

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      showsVerticalScrollIndicator={false}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
    >
      {header}
      <QueryBoundary
        query={zonesQuery.data ? environmentsQuery : zonesQuery}
        placeholder={<GridSkeleton />}
      >
        {(environments) =>
          environments.length > 0 ? (
            <EnvironmentGrid
              environments={environments}
              zones={zonesQuery.data}
              onCreate={() => setIsCreating(true)}
              onEdit={(environmentId) => openEditor({ environmentId })}
            />
          ) : (
            <NoEnvironments
              hasZones={zonesQuery.data.length > 0}
              onCreate={() => setIsCreating(true)}
              onOpenZones={() => navigation.setParams({ view: 'zones' })}
            />
          )
        }
      </QueryBoundary>
      <NewEnvironmentDialog
        visible={isCreating}
        onSelect={(suggestion) => openEditor(suggestion && { suggestion })}
        onDismiss={() => setIsCreating(false)}
      />
    </ScrollView>
  );
}

function EnvironmentGrid({ environments, zones, onCreate, onEdit }) {
  const { t } = useTranslation();
  const columnCount = useIsLargeText() ? 1 : 2;

  return (
    <>
      {chunk(environments, columnCount).map((rowEnvironments, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowEnvironments.map((environment) => (
            <EnvironmentTile
              key={environment.id}
              environment={environment}
              zones={zones}
              onEdit={() => onEdit(environment.id)}
            />
          ))}
          {rowEnvironments.length < columnCount && <View style={styles.cell} />}
        </View>
      ))}
      <Button variant="secondary" icon="plus" label={t('environments.new')} onPress={onCreate} />
    </>
  );
}

function NoEnvironments({ hasZones, onCreate, onOpenZones }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="creation"
      title={hasZones ? t('environments.empty.title') : t('environments.noZones.title')}
      message={t('environments.empty.message')}
      actionIcon={hasZones ? 'plus' : 'floor-plan'}
      actionLabel={hasZones ? t('environments.new') : t('environments.noZones.action')}
      onAction={hasZones ? onCreate : onOpenZones}
    />
  );
}

function GridSkeleton() {
  return [0, 1].map((rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      <Skeleton height={TILE_HEIGHT} style={styles.cell} />
      <Skeleton height={TILE_HEIGHT} style={styles.cell} />
    </View>
  ));
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gap, paddingBottom: spacing.gutter },
  row: { flexDirection: 'row', gap: spacing.gap },
  cell: { flex: 1 },
});
