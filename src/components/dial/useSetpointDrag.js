import { selectionAsync } from 'expo-haptics';
import { useEffect, useState } from 'react';

import { getSetpointForTarget } from '../../helpers/setpointEditing.js';

/**
 * Turns positions on the dial into comfort setpoints. `draftSetpointC` follows a drag and is null
 * otherwise; `onSetpointChange` is called once, on release.
 */
export function useSetpointDrag({ activeMode, unit, range, onSetpointChange }) {
  const [draftSetpointC, setDraftSetpointC] = useState(null);
  const getSetpoint = (targetC) => getSetpointForTarget(targetC, { activeMode, unit, range });

  useEffect(() => {
    if (draftSetpointC !== null) {
      selectionAsync();
    }
  }, [draftSetpointC]);

  return {
    draftSetpointC,
    handleDrag: (targetC) => setDraftSetpointC(targetC === null ? null : getSetpoint(targetC)),
    handleSelect: (targetC) => onSetpointChange(getSetpoint(targetC)),
  };
}
