import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Screen from '../../components/Screen.jsx';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { colors, radii, spacing } from '../../theme.js';

const STEPS = ['prepare', 'network', 'send', 'wait', 'finish'];

export default function WizardPage({ step, hasFailed = false, title, message, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceId } = useRoute().params;
  const stepIndex = STEPS.indexOf(step);
  useAnnouncement(title);

  return (
    <Screen
      title={deviceId ? t('pairing.changeWifiTitle') : t('pairing.title')}
      subtitle={t('pairing.stepCounter', { stepNumber: stepIndex + 1, stepCount: STEPS.length })}
      footer={footer}
      onClose={navigation.goBack}
    >
      <View aria-hidden style={styles.segments}>
        {STEPS.map((name, index) => (
          <View
            key={name}
            style={[
              styles.segment,
              index <= stepIndex && styles.reachedSegment,
              index === stepIndex && hasFailed && styles.failedSegment,
            ]}
          />
        ))}
      </View>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        <AppText color={colors.textSecondary}>{message}</AppText>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: spacing.tiny },
  segment: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.raised },
  reachedSegment: { backgroundColor: colors.accent },
  failedSegment: { backgroundColor: colors.danger },
  introduction: { gap: spacing.tiny, padding: spacing.small },
  title: { fontSize: 26, lineHeight: 34 },
});
