import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import ConfirmationCard from '../../components/controls/ConfirmationCard.jsx';
import Thermostat from '../../components/dial/Thermostat.jsx';
import PullToRefresh from '../../components/PullToRefresh.jsx';
import TodayScheduleCard from '../../components/schedule/TodayScheduleCard.jsx';
import { summarizeDevices } from '../../helpers/deviceSummary.js';
import { useDevices } from '../../hooks/useDevices.js';
import { useRefresh } from '../../hooks/useRecords.js';
import { useScheduleStatus } from '../../hooks/useSchedule.js';
import { spacing } from '../../theme.js';
import InstallationSwitches from './InstallationSwitches.jsx';

/** The general thermostat: the dial and modes for every product of the installation. */
export default function ThermostatView({ installation, control, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refresh = useRefresh();
  const { target, settings } = control;
  const scheduleStatus = useScheduleStatus(target);
  const { data: summary } = useDevices(installation.id, summarizeDevices);

  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
    >
      {header}
      <Thermostat
        settings={settings}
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
        mode={settings.mode}
        onPress={() => navigation.navigate('ScheduleEditor', target)}
      />
      <InstallationSwitches installationId={installation.id} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingBottom: spacing.gutter },
});
