import pickBy from 'lodash/pickBy.js';

import { useMutationForm } from '../../hooks/useMutationForm.js';

const FIELDS_BY_ERROR_CODE = {
  zone_name_taken: 'name',
  zone_cycle: 'parentZoneId',
  zone_too_deep: 'parentZoneId',
};

/**
 * Runs the form of a zone dialog, which closes once `mutation` has succeeded.
 * @returns `control` for the fields, and `dialogProps` for a ConfirmDialog.
 */
export function useZoneForm(mutation, { defaultValues, onSaved, onDismiss }) {
  const { control, submitForm, errorMessage } = useMutationForm(mutation, {
    defaultValues,
    fieldsByErrorCode: pickBy(FIELDS_BY_ERROR_CODE, (fieldName) => fieldName in defaultValues),
    onSuccess: (result) => {
      onDismiss();
      onSaved?.(result);
    },
  });

  return {
    control,
    dialogProps: {
      visible: true,
      loading: mutation.isPending,
      error: errorMessage,
      onConfirm: submitForm,
      onDismiss,
    },
  };
}
