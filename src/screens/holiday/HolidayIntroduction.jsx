import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import IconTile from '../../components/IconTile.jsx';
import DuskScene from '../../components/illustrations/DuskScene.jsx';
import { ANTIFROST_TARGET_C } from '../../helpers/temperature.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { colors, modeColors, modeIcons, spacing } from '../../theme.js';

const SCENE_HEIGHT = 168;

export default function HolidayIntroduction({ installationType }) {
  const { t } = useTranslation();
  const { formatSetpoint } = useFormatters();

  return (
    <Card style={styles.card}>
      <DuskScene
        type={installationType}
        litFraction={0}
        height={SCENE_HEIGHT}
        groundColor={colors.surface}
      />
      <View style={styles.summary}>
        <IconTile icon={modeIcons.antifrost} color={modeColors.antifrost} />
        <View style={styles.texts}>
          <AppText variant="row">
            {t('holiday.heading', { temperature: formatSetpoint(ANTIFROST_TARGET_C) })}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {t('holiday.explanation')}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { flexDirection: 'row', gap: spacing.gap, padding: spacing.card },
  texts: { flex: 1, gap: 2 },
});
