import { useForm } from 'react-hook-form';

import { useErrorMessage } from './useErrorMessage.js';

/**
 * Creates a form whose `submitForm` validates the values and passes them to `mutation`.
 *
 * @param {import('@tanstack/react-query').UseMutationResult} mutation
 * @param {object} options
 * @param {object} options.defaultValues
 * @param {Record<string, string>} [options.fieldsByErrorCode] The field that shows each of these
 *   errors. Any other error is returned as `errorMessage`.
 * @param {() => void} [options.onSuccess]
 */
export function useMutationForm(mutation, { defaultValues, fieldsByErrorCode = {}, onSuccess }) {
  const getErrorMessage = useErrorMessage();
  const { control, getValues, handleSubmit, setError, setFocus } = useForm({ defaultValues });

  function showFieldError(error) {
    const fieldName = fieldsByErrorCode[error.code];
    if (fieldName) {
      setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  const submitForm = handleSubmit((values) => {
    // The keyboard's return key stays enabled while the submit button is loading.
    if (!mutation.isPending) {
      mutation.mutate(values, { onSuccess, onError: showFieldError });
    }
  });

  const hasFormError = mutation.isError && !fieldsByErrorCode[mutation.error.code];
  const errorMessage = hasFormError ? getErrorMessage(mutation.error) : null;

  return { control, getValues, setFocus, submitForm, errorMessage };
}
