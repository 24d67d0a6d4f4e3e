import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';
import { colors } from '../../theme.js';
import SuccessCard from './SuccessCard.jsx';
import WizardPage from './WizardPage.jsx';

export default function WifiChangedStep({ device, ssid, onDone }) {
  const { t } = useTranslation();

  return (
    <WizardPage
      step="finish"
      title={t('pairing.wifiChanged.title')}
      message={t('pairing.wifiChanged.message')}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <SuccessCard device={device} title={device.name} subtitle={device.serial} />
      <RowGroup>
        <ListRow
          icon="wifi"
          iconColor={colors.success}
          title={t('pairing.wait.joined', { ssid })}
        />
        <ListRow
          icon="history"
          iconColor={colors.success}
          title={t('pairing.wifiChanged.historyKept')}
        />
      </RowGroup>
    </WizardPage>
  );
}
