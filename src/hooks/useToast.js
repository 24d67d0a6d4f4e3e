import { showError, showSuccess } from '../stores/toast.js';

const toastActions = { showSuccess, showError };

/** Returns `showSuccess(message)` and `showError(error)`. */
export function useToast() {
  return toastActions;
}
