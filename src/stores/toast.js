import { create } from 'zustand';

/** `toast` is `{message}`, `{error}` or null. `toastCount` identifies the latest one. */
export const useToastStore = create(() => ({ toast: null, toastCount: 0 }));

function showToast(toast) {
  useToastStore.setState(({ toastCount }) => ({ toast, toastCount: toastCount + 1 }));
}

/** @param {string} message Translated text. */
export function showSuccess(message) {
  showToast({ message });
}

/** @param {{code?: string, params?: object, message?: string}} error Translated by its `code`. */
export function showError(error) {
  showToast({ error });
}

export function dismissToast() {
  useToastStore.setState({ toast: null });
}
