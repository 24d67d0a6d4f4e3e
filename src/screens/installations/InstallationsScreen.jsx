import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import IconButton from '../../components/IconButton.jsx';
import DuskScene from '../../components/illustrations/DuskScene.jsx';
import QueryBoundary from '../../components/QueryBoundary.jsx';
import Screen from '../../components/Screen.jsx';
import { useIsLargeText } from '../../components/useIsLargeText.js';
import { useInstallations } from '../../hooks/useInstallations.js';
import { useRefresh } from '../../hooks/useRecords.js';
import { spacing } from '../../theme.js';
import InstallationCard, { InstallationCardSkeleton } from './InstallationCard.jsx';
import UnassignedDevicesRow from './UnassignedDevicesRow.jsx';

const HEADER_HEIGHT = 68;
const SCENE_HEIGHT_RATIO = 0.38;
const LARGE_TEXT_SCENE_HEIGHT = 220;

export default function InstallationsScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const sceneHeight = isLargeText ? LARGE_TEXT_SCENE_HEIGHT : windowHeight * SCENE_HEIGHT_RATIO;
  const refresh = useRefresh();
  const isEmpty = useInstallations().data?.length === 0;
  const handleCreate = () => navigation.navigate('InstallationForm');

  return (
    <Screen
      title={t('installations.title')}
      largeTitle
      backdrop={isEmpty && <DuskScene height={insets.top + sceneHeight} />}
      actions={
        !isEmpty && (
          <IconButton
            icon="plus"
            variant="accent"
            label={t('installations.create')}
            onPress={handleCreate}
          />
        )
      }
      onRefresh={refresh}
    >
      {isEmpty ? (
        <NoInstallations sceneHeight={sceneHeight} onCreate={handleCreate} />
      ) : (
        <InstallationList
          onOpen={(installationId) => navigation.navigate('Dashboard', { installationId })}
        />
      )}
      <UnassignedDevicesRow
        onPress={() => navigation.navigate('DeviceList', { filter: 'unassigned' })}
      />
    </Screen>
  );
}

function NoInstallations({ sceneHeight, onCreate }) {
  const { t } = useTranslation();

  return (
    <>
      <View style={[styles.sceneOverlay, { minHeight: sceneHeight - HEADER_HEIGHT }]}>
        <ConnectionBanner />
      </View>
      <EmptyState
        title={t('installations.emptyTitle')}
        message={t('installations.emptyMessage')}
        actionLabel={t('installations.create')}
        actionIcon="plus"
        onAction={onCreate}
        style={styles.emptyState}
      />
    </>
  );
}

function InstallationList({ onOpen }) {
  const query = useInstallations();
  const placeholder = (
    <>
      <InstallationCardSkeleton />
      <InstallationCardSkeleton />
    </>
  );

  return (
    <>
      <ConnectionBanner />
      <QueryBoundary query={query} placeholder={placeholder}>
        {(installations) =>
          installations.map((installation) => (
            <InstallationCard
              key={installation.id}
              installation={installation}
              onPress={() => onOpen(installation.id)}
            />
          ))
        }
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  sceneOverlay: { gap: spacing.gap },
  emptyState: { flexGrow: 0, paddingTop: spacing.large },
});
