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

/** `onConfirm` receives the week of the chosen template. */
export default function TemplateDialog({ onConfirm, onDismiss }) {
  const { t } = useTranslation();

  return (
    <AppDialog
      visible
      title={t('schedule.templates.title')}
      actions={<Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      {TEMPLATE_NAMES.map((templateName) => {
        const slots = buildTemplateSlots(templateName);
        return (
          <Card key={templateName} style={styles.template} onPress={() => onConfirm(slots)}>
            <AppText variant="row">{t(`schedule.templates.${templateName}.name`)}</AppText>
            <AppText variant="caption" color={colors.textSecondary}>
              {t(`schedule.templates.${templateName}.description`)}
            </AppText>
            <ScheduleBar daySlots={getDaySlots(slots, 0)} style={styles.bar} />
          </Card>
        );
      })}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  template: { paddingTop: spacing.gap, borderRadius: radii.option },
  bar: { marginTop: spacing.small },
});
