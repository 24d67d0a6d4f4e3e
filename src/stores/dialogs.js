import { create } from 'zustand';

/** `dialogIds` lists the visible dialogs, from the bottom one to the top one. */
export const useDialogsStore = create(() => ({ dialogIds: [] }));

/** Puts `dialogId` on top. Returns the function that removes it. */
export function registerDialog(dialogId) {
  useDialogsStore.setState(({ dialogIds }) => ({ dialogIds: [...dialogIds, dialogId] }));
  return () =>
    useDialogsStore.setState(({ dialogIds }) => ({
      dialogIds: dialogIds.filter((id) => id !== dialogId),
    }));
}
