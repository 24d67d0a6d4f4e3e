import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';

import AppText from '../../components/AppText.jsx';
import { useResumeTime } from '../../hooks/useResumeTime.js';
import { colors, fontScales, spacing } from '../../theme.js';
import { formatTimer } from './formatTimer.js';

/** Counts down to `deadline`, in epoch milliseconds. */
export default function CountdownRing({ deadline, durationSeconds, size }) {
  const { t } = useTranslation();
  // The timer counts animation frames, which stop in the background, so a resume restarts it.
  const resumeTime = useResumeTime();

  return (
    <View style={styles.container}>
      <CountdownCircleTimer
        key={resumeTime}
        isPlaying
        duration={durationSeconds}
        initialRemainingTime={Math.max(0, (deadline - resumeTime) / 1000)}
        updateInterval={0.25}
        rotation="counterclockwise"
        size={size}
        strokeWidth={12}
        colors={colors.accent}
        trailColor={colors.raised}
      >
        {({ remainingTime }) => (
          <View accessible role="timer" style={styles.reading}>
            <AppText
              variant="dial"
              allowFontScaling={false}
              style={[styles.digits, { fontSize: size / 4, lineHeight: size / 3.5 }]}
            >
              {formatTimer(remainingTime)}
            </AppText>
            <AppText
              variant="caption"
              color={colors.textSecondary}
              maxFontSizeMultiplier={fontScales.compact}
            >
              {t('pairing.wait.remaining')}
            </AppText>
          </View>
        )}
      </CountdownCircleTimer>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingTop: spacing.small, paddingBottom: spacing.gap },
  reading: { alignItems: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
