import isEqual from 'lodash/isEqual.js';
import { useState } from 'react';

/**
 * The edited slots and their undo history. Until the first edit, the draft follows `savedSlots`.
 * @param {import('../../api/schema').SlotMode[]} savedSlots
 */
export function useScheduleDraft(savedSlots) {
  const [revisions, setRevisions] = useState([]);
  const slots = revisions.at(-1) ?? savedSlots;

  // Takes a function, because the UI thread can report a second stroke before the first has rendered.
  function editSlots(getEditedSlots) {
    setRevisions((current) => {
      const latestSlots = current.at(-1) ?? savedSlots;
      const editedSlots = getEditedSlots(latestSlots);
      return isEqual(editedSlots, latestSlots) ? current : [...current, editedSlots];
    });
  }

  return {
    slots,
    hasChanges: !isEqual(slots, savedSlots),
    canUndo: revisions.length > 0,
    editSlots,
    undoEdit: () => setRevisions(revisions.slice(0, -1)),
    discardEdits: () => setRevisions([]),
    // Revisions made while the request was in flight stay in the draft.
    markSaved: (submittedSlots) =>
      setRevisions((current) => current.slice(current.indexOf(submittedSlots) + 1)),
  };
}
