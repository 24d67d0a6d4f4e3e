import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../components/dialogs/ConfirmDialog.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import RowGroup from '../../components/lists/RowGroup.jsx';
import { useDeleteDevice } from '../../hooks/useDevices.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useToast } from '../../hooks/useToast.js';

/** Advanced, and the Device Detail screen below it. */
const DEVICE_SCREEN_COUNT = 2;

export default function RemoveDeviceRow({ device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { showSuccess } = useToast();
  const deleteDevice = useDeleteDevice(device.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleOpen() {
    deleteDevice.reset();
    setIsConfirming(true);
  }

  function handleRemoved() {
    showSuccess(t('advanced.remove.done', { name: device.name }));
    navigation.pop(DEVICE_SCREEN_COUNT);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="trash-can-outline"
          title={t('advanced.remove.action')}
          danger
          trailing={null}
          onPress={handleOpen}
        />
      </RowGroup>
      <ConfirmDialog
        visible={isConfirming}
        title={t('advanced.remove.title', { name: device.name })}
        message={t('advanced.remove.message')}
        confirmLabel={t('advanced.remove.confirm')}
        danger
        loading={deleteDevice.isPending}
        error={deleteDevice.error && getErrorMessage(deleteDevice.error)}
        onConfirm={() => deleteDevice.mutate(undefined, { onSuccess: handleRemoved })}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
