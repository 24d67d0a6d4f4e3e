import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import ConfirmationCard from '../../components/controls/ConfirmationCard.jsx';
import Thermostat from '../../components/dial/Thermostat.jsx';
import TodayScheduleCard from '../../components/schedule/TodayScheduleCard.jsx';
import { summarizeDevices } from '../../helpers/deviceSummary.js';
import { useDevices } from '../../hooks/useDevices.js';
import { useScheduleStatus } from '../../hooks/useSchedule.js';
import { spacing } from '../../theme.js';

/** The general thermostat: the dial and modes for every product of the installation. */
export default function ThermostatView({ installation, control }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const target = { targetType: 'installation', targetId: installation.id };
  const scheduleStatus = useScheduleStatus(target);
  const { data: summary } = useDevices(installation.id, summarizeDevices);
  const { globalMode: mode, setpointC, holiday } = installation;

  return (
    <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
      <Thermostat
        settings={{ mode, setpointC, holiday }}
        slotMode={scheduleStatus?.slotMode}
        roomTempC={summary?.averageTempC ?? null}
        detail={summary && t('dashboard.allProducts', { count: summary.deviceCount })}
        isQueued={control.isQueued}
        onSetpointChange={control.changeSetpoint}
        onModeChange={control.changeMode}
      />
      <ConfirmationCard scope={{ installationId: installation.id }} control={control} />
      <TodayScheduleCard
        status={scheduleStatus}
        mode={mode}
        onPress={() => navigation.navigate('ScheduleEditor', target)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingBottom: spacing.gutter },
});
