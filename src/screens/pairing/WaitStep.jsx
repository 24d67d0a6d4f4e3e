import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import Button from '../../components/Button.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';
import { REGISTRATION_TIMEOUT_SECONDS } from '../../hooks/usePairingWizard.js';
import { colors } from '../../theme.js';
import CountdownRing from './CountdownRing.jsx';
import { openWifiSettings } from './systemSettings.js';
import WizardPage from './WizardPage.jsx';

const MAX_RING_SIZE = 224;
const DONE_ROW = { icon: 'check', iconColor: colors.success };
const ACTIVE_ROW = { icon: 'dots-horizontal', iconColor: colors.accent };
const PENDING_ROW = { icon: 'dots-horizontal', iconColor: colors.textSecondary };

export default function WaitStep({ attempt: { ssid, deadline }, registration, onCancel }) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const { hasJoinedNetwork, isAccessPointDown } = registration;

  return (
    <WizardPage
      step="wait"
      title={t('pairing.wait.title')}
      message={t('pairing.wait.message')}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <CountdownRing
        deadline={deadline}
        durationSeconds={REGISTRATION_TIMEOUT_SECONDS}
        size={Math.min(MAX_RING_SIZE, windowHeight / 4)}
      />
      <RowGroup aria-live="polite">
        <ListRow {...DONE_ROW} title={t('pairing.wait.sent')} />
        {hasJoinedNetwork ? (
          <ListRow {...DONE_ROW} title={t('pairing.wait.joined', { ssid })} />
        ) : (
          <ListRow {...ACTIVE_ROW} title={t('pairing.wait.joining', { ssid })} />
        )}
        {hasJoinedNetwork || isAccessPointDown ? (
          <ListRow
            {...ACTIVE_ROW}
            title={t('pairing.wait.registering')}
            subtitle={t('pairing.wait.rejoinHint')}
            onPress={openWifiSettings}
          />
        ) : (
          <ListRow {...PENDING_ROW} title={t('pairing.wait.registering')} />
        )}
      </RowGroup>
    </WizardPage>
  );
}
