import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import IconButton from '../../components/IconButton.jsx';
import { useIsLargeText } from '../../components/useIsLargeText.js';
import { getDaySlots } from '../../helpers/schedule.js';
import { paintBlock } from '../../helpers/scheduleEditing.js';
import { colors, spacing } from '../../theme.js';
import BlockDialog from './BlockDialog.jsx';
import CopyDayDialog from './CopyDayDialog.jsx';
import DayGrid from './DayGrid.jsx';
import DayStepper from './DayStepper.jsx';

/** The selected day of `draft`, enlarged. */
export default function DayCard({ draft, dayIndex, paintMode, onSelectDay }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const day = t(`schedule.days.${dayIndex}`);
  const [openDialog, setOpenDialog] = useState(null);

  function handlePaint(range) {
    draft.editSlots((slots) => paintBlock(slots, { ...range, mode: paintMode }, [dayIndex]));
  }

  function handleDialogConfirm(editedSlots) {
    draft.editSlots(() => editedSlots);
    setOpenDialog(null);
  }

  const copyButtonProps = {
    label: t('schedule.copy.action'),
    onPress: () => setOpenDialog('copy'),
  };
  const dialogProps = {
    slots: draft.slots,
    dayIndex,
    onConfirm: handleDialogConfirm,
    onDismiss: () => setOpenDialog(null),
  };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <DayStepper dayIndex={dayIndex} onChange={onSelectDay} />
        {isLargeText ? (
          <IconButton variant="plain" icon="content-copy" {...copyButtonProps} />
        ) : (
          <Button variant="text" {...copyButtonProps} />
        )}
        <IconButton
          variant="plain"
          icon="clock-plus-outline"
          label={t('schedule.block.title')}
          onPress={() => setOpenDialog('block')}
        />
      </View>
      <DayGrid
        label={t('schedule.gridLabel', { day })}
        daySlots={getDaySlots(draft.slots, dayIndex)}
        paintMode={paintMode}
        onPaint={handlePaint}
      />
      <AppText variant="fieldLabel" color={colors.textSecondary} style={styles.hint}>
        {t('schedule.paintHint')}
      </AppText>
      {openDialog === 'copy' && <CopyDayDialog {...dialogProps} />}
      {openDialog === 'block' && <BlockDialog {...dialogProps} initialMode={paintMode} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2, paddingBottom: spacing.small },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.gap,
    marginBottom: -spacing.tiny,
  },
  hint: { marginTop: spacing.small, textAlign: 'center' },
});
