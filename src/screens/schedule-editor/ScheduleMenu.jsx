import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import MenuDialog from '../../components/dialogs/MenuDialog.jsx';
import IconButton from '../../components/IconButton.jsx';
import RemoveScheduleDialog from './RemoveScheduleDialog.jsx';
import TemplateDialog from './TemplateDialog.jsx';

/** The actions that replace the whole week. */
export default function ScheduleMenu({ target, targetName, draft, isRemovable }) {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  const templateItem = {
    icon: 'view-agenda-outline',
    label: t('schedule.templates.title'),
    onPress: () => setOpenDialog('template'),
  };
  const removeItem = {
    icon: 'calendar-remove-outline',
    label: t('schedule.remove.action'),
    danger: true,
    onPress: () => setOpenDialog('remove'),
  };

  function handleTemplateConfirm(slots) {
    draft.editSlots(() => slots);
    closeDialog();
  }

  function handleRemoved() {
    draft.discardEdits();
    closeDialog();
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setOpenDialog('menu')}
      />
      <MenuDialog
        visible={openDialog === 'menu'}
        title={t('schedule.title')}
        items={isRemovable ? [templateItem, removeItem] : [templateItem]}
        onDismiss={closeDialog}
      />
      {openDialog === 'template' && (
        <TemplateDialog onConfirm={handleTemplateConfirm} onDismiss={closeDialog} />
      )}
      {openDialog === 'remove' && (
        <RemoveScheduleDialog
          target={target}
          targetName={targetName}
          onRemoved={handleRemoved}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
