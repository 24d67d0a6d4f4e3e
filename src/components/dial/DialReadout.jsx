import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, fontScales, typography } from '../../theme.js';
import AppText from '../AppText.jsx';
import QueuedBadge from '../controls/QueuedBadge.jsx';
import TemperatureFigure from '../controls/TemperatureFigure.jsx';

// The ring has a fixed size, which limits how far the text inside it can grow.
const LINE_PROPS = {
  maxFontSizeMultiplier: fontScales.compact,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
};

/** The text inside the ring. The Queued badge replaces `detail`. */
export default function DialReadout({ heading, targetC, detail, color, isQueued, disabled }) {
  const { t } = useTranslation();

  return (
    <View style={styles.readout}>
      <View style={styles.line}>
        <AppText variant="link" color={disabled ? colors.textSecondary : color} {...LINE_PROPS}>
          {heading}
        </AppText>
      </View>
      <View aria-hidden style={styles.figure}>
        {targetC === null ? (
          <AppText variant="figure" color={colors.textSecondary} allowFontScaling={false}>
            {t('modes.off')}
          </AppText>
        ) : (
          <TemperatureFigure
            variant="dial"
            temperatureC={targetC}
            color={disabled ? colors.textDisabled : colors.text}
            allowFontScaling={false}
          />
        )}
      </View>
      <View style={styles.line}>
        {isQueued ? (
          <QueuedBadge />
        ) : (
          <AppText color={colors.textSecondary} {...LINE_PROPS}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center', paddingBottom: 10 },
  line: { height: 24, maxWidth: 168, alignItems: 'center', justifyContent: 'center' },
  figure: { height: typography.dial.lineHeight, marginVertical: -2, justifyContent: 'center' },
});
