import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import ConfirmationCard from '../../components/controls/ConfirmationCard.jsx';
import GroupSwitches from '../../components/controls/GroupSwitches.jsx';
import RunningHolidayBanner from '../../components/controls/RunningHolidayBanner.jsx';
import SetpointCard from '../../components/controls/SetpointCard.jsx';
import TodayScheduleCard from '../../components/schedule/TodayScheduleCard.jsx';
import { useControl } from '../../hooks/useControl.js';
import { useInstallation } from '../../hooks/useInstallations.js';
import { useScheduleStatus } from '../../hooks/useSchedule.js';
import { useZoneSettings, useZoneSummary } from '../../hooks/useZones.js';
import { spacing } from '../../theme.js';
import ZoneBoostControl from './ZoneBoostControl.jsx';
import ZoneExceptionBanners from './ZoneExceptionBanners.jsx';

export default function ZoneControls({ zone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const target = { targetType: 'zone', targetId: zone.id };
  const { isQueued, hasSentCommand, sendCommand, sendDebouncedCommand } = useControl(target);
  const scheduleStatus = useScheduleStatus(target);
  const summary = useZoneSummary(zone);
  const { data: installation } = useInstallation(zone.installationId);
  const settings = useZoneSettings(zone, summary, installation?.holiday);

  return (
    <View style={styles.controls}>
      <ConnectionBanner />
      <SetpointCard
        label={t('zoneDetail.temperature')}
        settings={settings}
        slotMode={scheduleStatus?.slotMode}
        isQueued={isQueued}
        onSetpointChange={(setpointC) => sendDebouncedCommand({ setpointC })}
        onModeChange={(mode) => sendCommand({ mode })}
      />
      <RunningHolidayBanner
        holiday={settings.holiday}
        installationId={zone.installationId}
        timeZone={scheduleStatus?.timeZone}
      />
      <ZoneExceptionBanners zone={zone} summary={summary} onChange={sendCommand} />
      {summary.deviceCount > 0 && (
        <ZoneBoostControl
          settings={settings}
          scheduleStatus={scheduleStatus}
          roomTempC={summary.averageTempC}
          onChange={(boost) => sendCommand({ boost })}
        />
      )}
      <TodayScheduleCard
        status={scheduleStatus}
        mode={zone.mode}
        onPress={() => navigation.navigate('ScheduleEditor', target)}
      />
      <GroupSwitches
        target={target}
        settings={{ lock: zone.lockAll, hotelMode: zone.hotelAll }}
        summary={summary}
        onChange={sendCommand}
      />
      {hasSentCommand && <ConfirmationCard installationId={zone.installationId} zoneId={zone.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.gap, paddingBottom: spacing.gap },
});
