import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.jsx';
import ConfirmDialog from '../../components/dialogs/ConfirmDialog.jsx';
import FormError from '../../components/fields/FormError.jsx';
import { useControl } from '../../hooks/useControl.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useSaveSchedule } from '../../hooks/useSchedule.js';
import { useToast } from '../../hooks/useToast.js';

/** Saves the draft, then offers Auto to a target that is in another mode. */
export default function SaveScheduleButton({ target, targetName, targetMode, draft }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { showSuccess } = useToast();
  const { sendCommand } = useControl(target);
  const saving = useSaveSchedule(target);
  const [isOfferingAuto, setIsOfferingAuto] = useState(false);
  const hasDraftFailed = saving.isError && saving.variables === draft.slots;

  function handleSaved(_schedule, submittedSlots) {
    draft.markSaved(submittedSlots);
    if (targetMode === 'auto') {
      showSuccess(t('schedule.saved'));
    } else {
      setIsOfferingAuto(true);
    }
  }

  function handleAutoConfirm() {
    sendCommand({ mode: 'auto' });
    setIsOfferingAuto(false);
  }

  return (
    <>
      <FormError message={hasDraftFailed ? getErrorMessage(saving.error) : null} />
      <Button
        label={t('schedule.save')}
        disabled={!draft.hasChanges}
        loading={saving.isPending}
        onPress={() => saving.mutate(draft.slots, { onSuccess: handleSaved })}
      />
      <ConfirmDialog
        visible={isOfferingAuto}
        title={t('schedule.auto.title')}
        message={t('schedule.auto.message', { name: targetName, mode: t(`modes.${targetMode}`) })}
        confirmLabel={t('schedule.auto.confirm')}
        cancelLabel={t('schedule.auto.decline')}
        onConfirm={handleAutoConfirm}
        onDismiss={() => setIsOfferingAuto(false)}
      />
    </>
  );
}
