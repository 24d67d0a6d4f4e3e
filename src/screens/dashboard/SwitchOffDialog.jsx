import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import AppDialog from '../../components/dialogs/AppDialog.jsx';
import { ANTIFROST_TARGET_C } from '../../helpers/temperature.js';
import { useDeviceCount } from '../../hooks/useDevices.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { colors, modeIcons, spacing } from '../../theme.js';

export default function SwitchOffDialog({ installationId, visible, onSelectMode, onDismiss }) {
  const { t } = useTranslation();
  const { formatSetpoint } = useFormatters();
  const { data: deviceCount = 0 } = useDeviceCount(installationId);

  return (
    <AppDialog
      visible={visible}
      title={t('switchOff.title', { count: deviceCount })}
      onDismiss={onDismiss}
    >
      <AppText color={colors.textSecondary} style={styles.message}>
        {t('switchOff.message', { temperature: formatSetpoint(ANTIFROST_TARGET_C) })}
      </AppText>
      <Button
        icon={modeIcons.antifrost}
        label={t('switchOff.useAntifrost')}
        onPress={() => onSelectMode('antifrost')}
      />
      <Button
        variant="secondary"
        icon={modeIcons.off}
        label={t('switchOff.confirm')}
        onPress={() => onSelectMode('off')}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onDismiss} />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.tiny, paddingBottom: spacing.small },
});
