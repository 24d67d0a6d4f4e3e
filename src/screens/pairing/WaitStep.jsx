import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.jsx';
import IconTile from '../../components/IconTile.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';
import { useIsShortWindow } from '../../components/useIsShortWindow.js';
import { REGISTRATION_TIMEOUT_SECONDS } from '../../hooks/usePairingWizard.js';
import { colors } from '../../theme.js';
import CountdownRing from './CountdownRing.jsx';
import { openWifiSettings } from './systemSettings.js';
import WizardPage from './WizardPage.jsx';

const RING_SIZE = 216;
const SMALL_RING_SIZE = 160;

// These icons carry the status, so they are `leading`, which ListRow keeps with large text.
const DONE_ROW = { leading: <IconTile icon="check" color={colors.success} /> };
const ACTIVE_ROW = { leading: <IconTile icon="dots-horizontal" /> };
const PENDING_ROW = { leading: <IconTile icon="dots-horizontal" color={colors.textSecondary} /> };

export default function WaitStep({ attempt: { ssid, deadline }, registration, onCancel }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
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
        size={isShortWindow ? SMALL_RING_SIZE : RING_SIZE}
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
