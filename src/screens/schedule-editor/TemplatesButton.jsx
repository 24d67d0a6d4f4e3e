import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import AppDialog from '../../components/dialogs/AppDialog.jsx';
import ScheduleBar from '../../components/schedule/ScheduleBar.jsx';
import { getDaySlots } from '../../helpers/schedule.js';
import { buildTemplateSlots, TEMPLATE_NAMES } from '../../helpers/scheduleTemplates.js';
import { colors, radii, spacing } from '../../theme.js';

/** `onSelect` receives the week of the chosen template. */
export default function TemplatesButton({ onSelect }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  function handleSelect(slots) {
    onSelect(slots);
    closeDialog();
  }

  return (
    <>
      <Button
        variant="text"
        label={t('schedule.templates.action')}
        onPress={() => setIsOpen(true)}
      />
      <AppDialog
        visible={isOpen}
        title={t('schedule.templates.title')}
        actions={<Button variant="secondary" label={t('common.cancel')} onPress={closeDialog} />}
        onDismiss={closeDialog}
      >
        {TEMPLATE_NAMES.map((templateName) => (
          <TemplateCard key={templateName} templateName={templateName} onSelect={handleSelect} />
        ))}
      </AppDialog>
    </>
  );
}

function TemplateCard({ templateName, onSelect }) {
  const { t } = useTranslation();
  const slots = buildTemplateSlots(templateName);

  return (
    <Card style={styles.template} onPress={() => onSelect(slots)}>
      <AppText variant="row">{t(`schedule.templates.${templateName}.name`)}</AppText>
      <AppText variant="caption" color={colors.textSecondary}>
        {t(`schedule.templates.${templateName}.description`)}
      </AppText>
      <ScheduleBar daySlots={getDaySlots(slots, 0)} style={styles.bar} />
    </Card>
  );
}

const styles = StyleSheet.create({
  template: { paddingTop: spacing.gap, borderRadius: radii.option },
  bar: { marginTop: spacing.small },
});
