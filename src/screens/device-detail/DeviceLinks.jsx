import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import IconTile from '../../components/IconTile.jsx';
import { spacing } from '../../theme.js';

export default function DeviceLinks({ target }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.links}>
      <LinkCard
        icon="tune"
        label={t('advanced.title')}
        onPress={() => navigation.navigate('Advanced', { deviceId: target.targetId })}
      />
      <LinkCard
        icon="chart-bar"
        label={t('tabs.Statistics')}
        onPress={() => navigation.navigate('TargetStatistics', target)}
      />
    </View>
  );
}

function LinkCard({ icon, label, onPress }) {
  return (
    <Card onPress={onPress} style={styles.link}>
      <IconTile icon={icon} />
      <AppText variant="row">{label}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  link: {
    flexGrow: 1,
    minWidth: '48%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
  },
});
