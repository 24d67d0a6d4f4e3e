import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner.jsx';
import Button from '../../components/Button.jsx';
import FormError from '../../components/fields/FormError.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';
import { useIsShortWindow } from '../../components/useIsShortWindow.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.js';
import CaptionedVideo from './CaptionedVideo.jsx';
import { openWifiSettings } from './systemSettings.js';
import WizardPage from './WizardPage.jsx';

/** `device` is the paired heater whose Wi-Fi is being changed, if any. */
export default function PrepareStep({ device, claimRefusal, isScanning, onContinue }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isShortWindow = useIsShortWindow();
  const isWideLayout = useIsWideLayout();
  // Otherwise the video would push the last instruction, joining the Wi-Fi, out of view.
  const isVideoFirst = !isShortWindow && !isWideLayout;

  return (
    <WizardPage
      step="prepare"
      title={t('pairing.prepare.title')}
      message={
        device
          ? t('pairing.prepare.changeWifiMessage', { name: device.name })
          : t('pairing.prepare.message')
      }
      footer={<Button label={t('common.continue')} loading={isScanning} onPress={onContinue} />}
    >
      <FormError message={claimRefusal && getErrorMessage(claimRefusal)} />
      {(device?.lock || device?.hotelMode) && (
        <Banner
          tone="warning"
          icon="lock-outline"
          title={t('pairing.prepare.lockedTitle')}
          message={t('pairing.prepare.lockedMessage')}
        />
      )}
      {isVideoFirst && <CaptionedVideo video="pairingMode" />}
      <RowGroup>
        <ListRow icon="numeric-1-circle" title={t('pairing.prepare.power')} />
        <ListRow
          icon="numeric-2-circle"
          title={t('pairing.prepare.keys')}
          subtitle={t('pairing.prepare.keysHint')}
        />
        <ListRow
          icon="numeric-3-circle"
          title={t('pairing.prepare.join')}
          subtitle={t('pairing.prepare.joinHint')}
          onPress={openWifiSettings}
        />
      </RowGroup>
      {!isVideoFirst && <CaptionedVideo video="pairingMode" />}
    </WizardPage>
  );
}
