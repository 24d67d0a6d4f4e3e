import isEqual from 'lodash/isEqual.js';
import { useState } from 'react';

/**
 * The edited slots and their undo history. Until the first edit, the draft follows `savedSlots`.
 * @param {import('../../api/schema').SlotMode[]} savedSlots
 */
export function useScheduleDraft(savedSlots) {
  const [revisions, setRevisions] = useState([]);
  const slots = revisions.at(-1) ?? savedSlots;

  return {
    slots,
    hasChanges: !isEqual(slots, savedSlots),
    canUndo: revisions.length > 0,
    setSlots: (editedSlots) => {
      if (!isEqual(editedSlots, slots)) {
        setRevisions([...revisions, editedSlots]);
      }
    },
    undoEdit: () => setRevisions(revisions.slice(0, -1)),
    discardEdits: () => setRevisions([]),
    // Revisions made while the request was in flight stay in the draft.
    markSaved: (submittedSlots) =>
      setRevisions((current) => current.slice(current.indexOf(submittedSlots) + 1)),
  };
}
