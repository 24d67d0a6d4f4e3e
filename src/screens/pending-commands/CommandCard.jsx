import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../components/Badge.jsx';
import Button from '../../components/Button.jsx';
import QueuedBadge from '../../components/controls/QueuedBadge.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';
import { isUnconfirmed } from '../../helpers/commands.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useRecord } from '../../hooks/useRecords.js';
import { colors, spacing } from '../../theme.js';
import { describeCommand } from './describeCommand.js';

const TARGET_ICONS = { device: 'radiator', zone: 'floor-plan', installation: 'home-variant' };

export default function CommandCard({ command, onRetry, onDismiss }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { targetType, targetId } = command.target;
  const { data: record } = useRecord(targetType, targetId);
  const targetName = record === null ? t('changes.removedTarget') : record?.name;
  const creationTime = formatters.formatDateTime(command.createdAt);
  const isFailed = command.status === 'failed';
  const failureLabel = isUnconfirmed(command) ? t('changes.unconfirmed') : t('changes.failed');

  return (
    <RowGroup>
      <ListRow
        icon={TARGET_ICONS[targetType]}
        title={describeCommand(command.payload, t, formatters)}
        subtitle={targetName ? `${targetName} · ${creationTime}` : creationTime}
        value={
          <View>
            {isFailed ? <Badge label={failureLabel} color={colors.danger} /> : <QueuedBadge />}
          </View>
        }
      />
      {command.status !== 'sent' && (
        <View style={styles.actions}>
          <Button variant="text" icon="close" label={t('changes.dismiss')} onPress={onDismiss} />
          {isFailed && record !== null && (
            <Button variant="text" icon="refresh" label={t('common.retry')} onPress={onRetry} />
          )}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.small,
    paddingHorizontal: spacing.small,
  },
});
