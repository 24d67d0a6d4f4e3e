import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import AppDialog from '../../components/dialogs/AppDialog.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import { isValidSerial, normalizeSerial } from '../../helpers/warranty.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useServices } from '../../hooks/useServices.js';
import { colors, radii, spacing } from '../../theme.js';

export default function ScannerDialog({ onScan, onDismiss }) {
  const { t } = useTranslation();
  const { BarcodeScanner } = useServices();
  const [hasInvalidScan, setHasInvalidScan] = useState(false);
  useAnnouncement(hasInvalidScan ? t('warranties.scanner.invalid') : null);

  function handleScan(text) {
    if (isValidSerial(text)) {
      selectionAsync();
      onScan(normalizeSerial(text));
    } else {
      setHasInvalidScan(true);
    }
  }

  function renderViewfinder(camera) {
    return (
      <>
        <View style={styles.viewfinder}>
          {camera}
          <View style={styles.scanArea} />
        </View>
        <AppText color={hasInvalidScan ? colors.warning : colors.textSecondary} style={styles.hint}>
          {hasInvalidScan ? t('warranties.scanner.invalid') : t('warranties.scanner.hint')}
        </AppText>
      </>
    );
  }

  function renderDenied({ canAskAgain, requestPermission }) {
    return (
      <>
        <EmptyState
          icon="camera-off-outline"
          color={colors.warning}
          title={t('warranties.scanner.deniedTitle')}
          message={t('warranties.scanner.deniedMessage')}
          style={styles.denied}
        />
        <Button
          label={canAskAgain ? t('warranties.scanner.allow') : t('warranties.scanner.openSettings')}
          onPress={() => (canAskAgain ? requestPermission() : Linking.openSettings())}
        />
      </>
    );
  }

  return (
    <AppDialog
      visible
      title={t('warranties.scanner.title')}
      actions={
        <Button
          variant="secondary"
          label={t('warranties.scanner.typeInstead')}
          onPress={onDismiss}
        />
      }
      onDismiss={onDismiss}
    >
      <BarcodeScanner
        renderViewfinder={renderViewfinder}
        renderDenied={renderDenied}
        onScan={handleScan}
        style={StyleSheet.absoluteFill}
      />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.option,
    backgroundColor: colors.tabBar,
    overflow: 'hidden',
  },
  scanArea: {
    position: 'absolute',
    width: '80%',
    height: '54%',
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.field,
    pointerEvents: 'none',
  },
  hint: { textAlign: 'center' },
  denied: { paddingBottom: spacing.small },
});
