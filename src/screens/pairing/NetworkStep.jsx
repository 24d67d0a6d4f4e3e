import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner.jsx';
import Button from '../../components/Button.jsx';
import UnsavedChangesGuard from '../../components/dialogs/UnsavedChangesGuard.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { colors } from '../../theme.js';
import CredentialFields from './CredentialFields.jsx';
import HelpVideoButton from './HelpVideoButton.jsx';
import NetworkRow from './NetworkRow.jsx';
import WizardPage from './WizardPage.jsx';

export default function NetworkStep({ form, networks, isScanning, onRescan, onSubmit }) {
  const { t } = useTranslation();
  const { ssid, password, isManual } = useWatch({ control: form.control });
  const [isListExpanded, setIsListExpanded] = useState(false);
  const selectedNetwork = isManual ? undefined : networks.find((network) => network.ssid === ssid);
  const isUnsupported = selectedNetwork?.isSupported === false;
  const canContinue = !isListExpanded && (isManual || selectedNetwork?.isSupported === true);
  // The list collapses to the selection, so the fields fit above the keyboard however long it is.
  const hasFields = canContinue && (isManual || selectedNetwork.secured);
  const visibleNetworks = networks.filter((network) => !hasFields || network === selectedNetwork);
  const submitForm = form.handleSubmit(onSubmit);

  function selectNetwork(network) {
    setIsListExpanded(false);
    if (network !== selectedNetwork) {
      form.reset({ ssid: network.ssid, password: '', isManual: false });
    }
  }

  function selectManualEntry() {
    setIsListExpanded(false);
    if (!isManual) {
      form.reset({ ssid: '', password: '', isManual: true });
    }
  }

  return (
    <WizardPage
      step="network"
      title={t('pairing.network.title')}
      message={t(`pairing.network.messages.${getMessageKey({ hasFields, isManual, networks })}`)}
      footer={
        <>
          {isUnsupported && <UnsupportedBandNotice />}
          <Button
            label={t('common.continue')}
            disabled={!canContinue || isScanning}
            onPress={submitForm}
          />
        </>
      }
    >
      <RowGroup>
        {visibleNetworks.map((network) => (
          <NetworkRow
            key={network.ssid}
            network={network}
            isSelected={!isListExpanded && network === selectedNetwork}
            onPress={() => selectNetwork(network)}
          />
        ))}
        {hasFields ? (
          <ListRow
            icon="format-list-bulleted"
            iconColor={colors.textSecondary}
            title={t('pairing.network.showAll')}
            onPress={() => setIsListExpanded(true)}
          />
        ) : (
          <ListRow
            icon="plus"
            iconColor={colors.textSecondary}
            title={t('pairing.network.other')}
            onPress={selectManualEntry}
          />
        )}
      </RowGroup>
      {hasFields ? (
        <CredentialFields form={form} isManual={isManual} onSubmit={submitForm} />
      ) : (
        <Button
          variant="text"
          icon="refresh"
          label={t('pairing.network.rescan')}
          loading={isScanning}
          onPress={onRescan}
        />
      )}
      <UnsavedChangesGuard hasChanges={password !== '' || (isManual && ssid !== '')} />
    </WizardPage>
  );
}

function getMessageKey({ hasFields, isManual, networks }) {
  if (hasFields) {
    return isManual ? 'manual' : 'password';
  }
  return networks.length > 0 ? 'list' : 'empty';
}

function UnsupportedBandNotice() {
  const { t } = useTranslation();
  const title = t('pairing.network.unsupportedTitle');
  useAnnouncement(title);

  return (
    <>
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title={title}
        message={t('pairing.network.unsupportedMessage')}
      />
      <HelpVideoButton video="wifiHelp" />
    </>
  );
}
