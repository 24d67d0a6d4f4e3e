import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLD_ROOM_LIMIT_C } from '../helpers/deviceSummary.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { colors, durations, radii, sizes, spacing } from '../theme.js';
import IconButton from './IconButton.jsx';
import ListRow from './lists/ListRow.jsx';

const KIND_ICONS = {
  device_offline: { icon: 'wifi-off', iconColor: colors.danger },
  low_temperature: { icon: 'snowflake-alert', iconColor: colors.info },
};

export default function NotificationCard({ notification, onPress, onDismiss }) {
  const { t } = useTranslation();
  const { formatSetpoint } = useFormatters();
  const insets = useSafeAreaInsets();
  const { kind, installationName, deviceIds, deviceName } = notification;
  const title = t(`notifications.title.${kind}`, {
    count: deviceIds.length,
    name: deviceName,
    limit: formatSetpoint(COLD_ROOM_LIMIT_C),
  });
  const hint = t(`notifications.hint.${kind}`);
  useAnnouncement(title);

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.duration(durations.mediumMs)}
      style={[styles.container, { top: insets.top + spacing.small }]}
    >
      <View style={styles.card}>
        <ListRow
          {...KIND_ICONS[kind]}
          title={title}
          subtitle={installationName ? `${installationName} · ${hint}` : hint}
          trailing={null}
          onPress={onPress}
          style={styles.summary}
        />
        <IconButton
          variant="plain"
          icon="close"
          label={t('notifications.dismiss')}
          onPress={onDismiss}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    paddingHorizontal: spacing.small,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.tiny,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 28px ${colors.scrim}`,
  },
  summary: { flex: 1, paddingRight: 0, paddingVertical: spacing.gap },
});
