import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card.jsx';
import DuskScene from '../../components/illustrations/DuskScene.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import { useIsShortWindow } from '../../components/useIsShortWindow.js';
import { ANTIFROST_TARGET_C } from '../../helpers/temperature.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { colors, modeColors, modeIcons, spacing } from '../../theme.js';

const SCENE_HEIGHT = 168;
const SMALL_SCENE_HEIGHT = 104;

export default function HolidayIntroduction({ installationType }) {
  const { t } = useTranslation();
  const { formatSetpoint } = useFormatters();
  const isShortWindow = useIsShortWindow();

  return (
    <Card style={styles.card}>
      <DuskScene
        type={installationType}
        litFraction={0}
        height={isShortWindow ? SMALL_SCENE_HEIGHT : SCENE_HEIGHT}
        groundColor={colors.surface}
      />
      <ListRow
        icon={modeIcons.antifrost}
        iconColor={modeColors.antifrost}
        title={t('holiday.heading', { temperature: formatSetpoint(ANTIFROST_TARGET_C) })}
        subtitle={t('holiday.explanation')}
        style={styles.summary}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { alignItems: 'flex-start', paddingVertical: spacing.card },
});
