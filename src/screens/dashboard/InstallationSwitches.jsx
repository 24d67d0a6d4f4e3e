import GroupSwitches from '../../components/controls/GroupSwitches.jsx';
import { summarizeDevices } from '../../helpers/deviceSummary.js';
import { useControl } from '../../hooks/useControl.js';
import { useDevices } from '../../hooks/useDevices.js';

/** An installation stores neither flag: a switch is on while all of its devices have that setting. */
export default function InstallationSwitches({ installationId }) {
  const target = { targetType: 'installation', targetId: installationId };
  const { sendCommand } = useControl(target);
  const { data: summary } = useDevices(installationId, summarizeDevices);
  if (!summary?.deviceCount) {
    return null;
  }

  return (
    <GroupSwitches
      target={target}
      settings={{
        lock: summary.lockedCount === summary.deviceCount,
        hotelMode: summary.hotelModeCount === summary.deviceCount,
      }}
      summary={summary}
      onChange={sendCommand}
    />
  );
}
