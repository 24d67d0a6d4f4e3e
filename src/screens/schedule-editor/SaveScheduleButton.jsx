import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.jsx';
import ConfirmDialog from '../../components/dialogs/ConfirmDialog.jsx';
import FormError from '../../components/fields/FormError.jsx';
import { useControl } from '../../hooks/useControl.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useSaveSchedule } from '../../hooks/useSchedule.js';
import { useToast } from '../../hooks/useToast.js';

/** Saves the draft, then offers Auto if `record`, which `target` names, is in another mode. */
export default function SaveScheduleButton({ target, record, draft, onAutoSelected }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { showSuccess } = useToast();
  const { sendCommand } = useControl(target);
  const saveMutation = useSaveSchedule(target);
  const [isOfferingAuto, setIsOfferingAuto] = useState(false);
  const hasDraftFailed = saveMutation.isError && saveMutation.variables === draft.slots;
  const { name } = record;
  const mode = record.globalMode ?? record.mode;

  function handleSaved(_schedule, submittedSlots) {
    draft.markSaved(submittedSlots);
    if (record.online === false) {
      showSuccess(t('schedule.savedOffline', { name }));
    } else if (mode === 'auto') {
      showSuccess(t('schedule.saved'));
    } else {
      setIsOfferingAuto(true);
    }
  }

  function closeAutoOffer() {
    setIsOfferingAuto(false);
    showSuccess(t('schedule.saved'));
  }

  function handleAutoConfirm() {
    closeAutoOffer();
    sendCommand({ mode: 'auto' });
    onAutoSelected();
  }

  return (
    <>
      <FormError message={hasDraftFailed ? getErrorMessage(saveMutation.error) : null} />
      <Button
        label={t('schedule.save')}
        disabled={!draft.hasChanges}
        loading={saveMutation.isPending}
        onPress={() => saveMutation.mutate(draft.slots, { onSuccess: handleSaved })}
      />
      <ConfirmDialog
        visible={isOfferingAuto}
        title={t('schedule.auto.title')}
        message={t('schedule.auto.message', { name, mode: t(`modes.${mode}`) })}
        confirmLabel={t('schedule.auto.confirm')}
        cancelLabel={t('schedule.auto.decline')}
        onConfirm={handleAutoConfirm}
        onDismiss={closeAutoOffer}
      />
    </>
  );
}
