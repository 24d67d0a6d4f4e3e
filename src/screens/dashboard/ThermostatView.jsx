import { useNavigation } from '@react-navigation/native';
import round from 'lodash/round.js';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import ConfirmationCard from '../../components/controls/ConfirmationCard.jsx';
import Thermostat from '../../components/dial/Thermostat.jsx';
import PullToRefresh from '../../components/PullToRefresh.jsx';
import TodayScheduleCard from '../../components/schedule/TodayScheduleCard.jsx';
import { summarizeDevices } from '../../helpers/deviceSummary.js';
import { useDevices } from '../../hooks/useDevices.js';
import { useRefresh } from '../../hooks/useRecords.js';
import { spacing } from '../../theme.js';
import InstallationSwitches from './InstallationSwitches.jsx';
import SwitchOffDialog from './SwitchOffDialog.jsx';
import { useInstallationControl } from './useInstallationControl.js';

/** The general thermostat: the dial and modes for every product of the installation. */
export default function ThermostatView({ installationId, header }) {
  const refresh = useRefresh();

  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
    >
      {header}
      <ThermostatControls installationId={installationId} />
      <InstallationSwitches installationId={installationId} />
    </ScrollView>
  );
}

/** Rounds the average, which would otherwise change, and re-render the dial, with every report. */
function selectDialReadings(devices) {
  const { deviceCount, averageTempC } = summarizeDevices(devices);
  return { deviceCount, roomTempC: averageTempC === null ? null : round(averageTempC, 1) };
}

function ThermostatControls({ installationId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { target, scheduleStatus, controlProps, switchOffDialogProps } =
    useInstallationControl(installationId);
  const { data: readings } = useDevices(installationId, selectDialReadings);
  if (!controlProps) {
    return null;
  }

  return (
    <>
      <Thermostat
        {...controlProps}
        roomTempC={readings?.roomTempC}
        detail={readings && t('dashboard.allProducts', { count: readings.deviceCount })}
      />
      <ConfirmationCard installationId={installationId} />
      <TodayScheduleCard
        status={scheduleStatus}
        mode={controlProps.settings.mode}
        onPress={() => navigation.navigate('ScheduleEditor', target)}
      />
      <SwitchOffDialog {...switchOffDialogProps} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingBottom: spacing.gutter },
});
