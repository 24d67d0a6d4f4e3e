import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';

import Button from '../../components/Button.jsx';
import IconIllustration from '../../components/illustrations/IconIllustration.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';
import { useIsShortWindow } from '../../components/useIsShortWindow.js';
import { colors, spacing } from '../../theme.js';
import HelpVideoButton from './HelpVideoButton.jsx';
import { openWifiSettings } from './systemSettings.js';
import WizardPage from './WizardPage.jsx';

const TIP_ROWS = {
  pairingMode: { icon: 'gesture-tap-hold' },
  joinAccessPoint: { icon: 'cellphone-wireless', onPress: openWifiSettings },
  localNetwork: { icon: 'lan', onPress: () => Linking.openSettings() },
  mobileData: { icon: 'signal-off' },
  passwordCase: { icon: 'format-letter-case' },
  routerLabel: { icon: 'tag-text-outline' },
  band: { icon: 'access-point' },
  spelling: { icon: 'format-letter-case' },
  distance: { icon: 'arrow-collapse-horizontal' },
  routerInternet: { icon: 'router-wireless' },
  rejoinNetwork: { icon: 'cellphone-wireless', onPress: openWifiSettings },
  retryThenJoin: { icon: 'refresh' },
  lateRegistration: { icon: 'tray-arrow-down' },
};

// iOS can deny local-network access; Android can route the requests over mobile data instead.
const PLATFORM_TIP = Platform.OS === 'ios' ? 'localNetwork' : 'mobileData';

/** `retryAction` names a function of usePairingWizard. */
const FAILURES = {
  heater_unreachable: {
    icon: 'access-point-off',
    tips: ['pairingMode', 'joinAccessPoint', PLATFORM_TIP],
    video: 'pairingMode',
    retryAction: 'scanNetworks',
  },
  different_heater: {
    icon: 'swap-horizontal',
    tips: ['pairingMode', 'joinAccessPoint'],
    video: 'pairingMode',
    retryAction: 'scanNetworks',
  },
  internet_required: {
    icon: 'web',
    tips: ['rejoinNetwork', 'retryThenJoin'],
    video: 'wifiHelp',
    retryAction: 'restartWizard',
  },
  wrong_password: {
    icon: 'key-alert-outline',
    tips: ['passwordCase', 'routerLabel'],
    video: 'wifiHelp',
    retryAction: 'editCredentials',
  },
  network_not_found: {
    icon: 'wifi-off',
    tips: ['band', 'spelling', 'distance'],
    video: 'wifiHelp',
    retryAction: 'editCredentials',
  },
  registration_timeout: {
    icon: 'timer-alert-outline',
    tips: ['rejoinNetwork', 'routerInternet', 'lateRegistration'],
    video: 'wifiHelp',
    retryAction: 'restartWizard',
  },
};

export default function FailurePage({ wizard, deviceName }) {
  const { t } = useTranslation();
  // In a short window the illustration would push a tip out of view.
  const hasIllustration = !useIsShortWindow();
  const { failure, step, attempt, isScanning } = wizard;
  const { icon, tips, video, retryAction } = FAILURES[failure];

  return (
    <WizardPage
      step={step}
      hasFailed
      title={t(`pairing.failures.${failure}.title`)}
      message={t(`pairing.failures.${failure}.message`, { ssid: attempt?.ssid, name: deviceName })}
      footer={
        <>
          <HelpVideoButton video={video} />
          <Button label={t('common.retry')} loading={isScanning} onPress={wizard[retryAction]} />
        </>
      }
    >
      {hasIllustration && (
        <View style={styles.illustration}>
          <IconIllustration icon={icon} color={colors.danger} />
        </View>
      )}
      <RowGroup>
        {tips.map((tip) => (
          <ListRow
            key={tip}
            {...TIP_ROWS[tip]}
            title={t(`pairing.tips.${tip}`)}
            style={styles.tip}
          />
        ))}
      </RowGroup>
    </WizardPage>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', marginTop: -spacing.gap },
  tip: { paddingVertical: spacing.gap },
});
