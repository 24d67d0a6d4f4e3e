import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import BoostBanner from '../../components/controls/BoostBanner.jsx';
import ConfirmationCard from '../../components/controls/ConfirmationCard.jsx';
import SetpointCard from '../../components/controls/SetpointCard.jsx';
import TodayScheduleCard from '../../components/schedule/TodayScheduleCard.jsx';
import { getSetpointRange } from '../../helpers/temperature.js';
import { useScheduleStatus } from '../../hooks/useSchedule.js';
import { spacing } from '../../theme.js';
import ZoneSwitches from './ZoneSwitches.jsx';

export default function ZoneControls({ zone, control }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const target = { targetType: 'zone', targetId: zone.id };
  const scheduleStatus = useScheduleStatus(target);

  return (
    <View style={styles.controls}>
      <SetpointCard
        label={t('zoneDetail.temperature')}
        mode={zone.mode}
        activeMode={scheduleStatus?.slotMode}
        setpointC={zone.setpointC}
        range={getSetpointRange(zone.hotelAll)}
        isQueued={control.isQueued}
        onSetpointChange={(setpointC) => control.sendDebouncedCommand({ setpointC })}
        onModeChange={(mode) => control.sendCommand({ mode })}
      />
      <BoostBanner boost={zone.boost} onCancel={() => control.sendCommand({ boost: null })} />
      <TodayScheduleCard
        status={scheduleStatus}
        mode={zone.mode}
        onPress={() => navigation.navigate('ScheduleEditor', target)}
      />
      <ZoneSwitches zone={zone} onChange={control.sendCommand} />
      {control.hasSentCommand && (
        <ConfirmationCard
          scope={{ installationId: zone.installationId, zoneId: zone.id }}
          control={control}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.gap, paddingBottom: spacing.gap },
});
