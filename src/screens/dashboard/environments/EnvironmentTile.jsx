import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.jsx';
import Badge from '../../../components/Badge.jsx';
import Card from '../../../components/Card.jsx';
import { ENVIRONMENT_ICONS } from '../../../components/environmentIcons.js';
import Icon from '../../../components/Icon.jsx';
import {
  isEnvironmentActive,
  resolveEntries,
  summarizeEntries,
} from '../../../helpers/environments.js';
import { useApplyEnvironment } from '../../../hooks/useEnvironments.js';
import { useToast } from '../../../hooks/useToast.js';
import { colors, radii, spacing } from '../../../theme.js';
import EnvironmentMenu from './EnvironmentMenu.jsx';

export const TILE_HEIGHT = 168;

/** A tap applies the environment, or calls `onEdit` if all of its zones have been deleted. */
export default function EnvironmentTile({ environment, zones, onEdit }) {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const applyMutation = useApplyEnvironment(environment.id);
  const { name } = environment;
  const icon = ENVIRONMENT_ICONS[environment.icon];
  const entries = resolveEntries(environment.entries, zones);
  const isActive = isEnvironmentActive(environment, zones);

  // Unlike the callbacks of `mutate`, the promise settles even if the user has left this view.
  function handleApply() {
    applyMutation
      .mutateAsync()
      .then(
        () => showSuccess(t('environments.applied', { name, count: entries.length })),
        showError,
      );
  }

  return (
    <View style={styles.tile}>
      <Card
        aria-busy={applyMutation.isPending}
        disabled={applyMutation.isPending}
        glowTint={icon.color}
        style={styles.card}
        onPress={entries.length > 0 ? handleApply : onEdit}
      >
        <Icon name={icon.name} size={32} color={icon.color} />
        <View style={styles.status}>
          {applyMutation.isPending ? (
            <Badge icon="progress-clock" label={t('environments.applying')} color={icon.color} />
          ) : (
            isActive && <Badge icon="check" label={t('environments.active')} color={icon.color} />
          )}
        </View>
        <AppText variant="heading">{name}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {summarizeEntries(entries, t) || t('environments.noEntries')}
        </AppText>
        {isActive && (
          <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: icon.color }]} />
        )}
      </Card>
      <EnvironmentMenu environment={environment} style={styles.menu} onEdit={onEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flexGrow: 1, minHeight: TILE_HEIGHT },
  status: { flexGrow: 1, justifyContent: 'flex-end', minHeight: 40, paddingVertical: 6 },
  outline: { borderWidth: 2, borderRadius: radii.card, pointerEvents: 'none' },
  menu: { position: 'absolute', top: 10, right: spacing.tiny },
});
