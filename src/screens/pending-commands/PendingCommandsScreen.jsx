import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Screen from '../../components/Screen.jsx';
import { usePendingCommands } from '../../hooks/usePendingCommands.js';
import { colors, spacing } from '../../theme.js';
import CommandCard from './CommandCard.jsx';

export default function PendingCommandsScreen({ navigation }) {
  const { t } = useTranslation();
  const { commands, retryCommand, removeCommand } = usePendingCommands();

  return (
    <Screen title={t('changes.title')} onBack={navigation.goBack}>
      {commands.length === 0 ? (
        <EmptyState
          icon="check-all"
          color={colors.success}
          title={t('changes.emptyTitle')}
          message={t('changes.emptyMessage')}
          actionLabel={t('common.done')}
          onAction={navigation.goBack}
        />
      ) : (
        <AppText color={colors.textSecondary} style={styles.explanation}>
          {t('changes.explanation')}
        </AppText>
      )}
      {commands.map((command) => (
        <CommandCard
          key={command.id}
          command={command}
          onRetry={() => retryCommand(command)}
          onDismiss={() => removeCommand(command.id)}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.small, paddingBottom: spacing.tiny },
});
