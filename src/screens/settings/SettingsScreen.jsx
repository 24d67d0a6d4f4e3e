import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText.jsx';
import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';
import SectionLabel from '../../components/lists/SectionLabel.jsx';
import Screen from '../../components/Screen.jsx';
import { colors, spacing } from '../../theme.js';
import AccountCard from './AccountCard.jsx';
import DeleteDataRow from './DeleteDataRow.jsx';
import LanguageRow from './LanguageRow.jsx';
import NotificationsRow from './NotificationsRow.jsx';
import SignOutRow from './SignOutRow.jsx';
import UnitRow from './UnitRow.jsx';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <Screen largeTitle title={t('tabs.Settings')}>
      <ConnectionBanner />
      <AccountCard onPress={() => navigation.navigate('ChangePassword')} />

      <SectionLabel>{t('settings.preferences')}</SectionLabel>
      <RowGroup>
        <LanguageRow />
        <UnitRow />
      </RowGroup>

      <SectionLabel>{t('settings.notifications')}</SectionLabel>
      <RowGroup>
        <NotificationsRow />
      </RowGroup>

      <SectionLabel>{t('settings.account')}</SectionLabel>
      <RowGroup>
        <SignOutRow />
        <DeleteDataRow />
      </RowGroup>

      <AppText variant="caption" color={colors.textSecondary} style={styles.version}>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: spacing.small, textAlign: 'center' },
});
