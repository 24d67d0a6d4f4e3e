import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.js';
import { spacing } from '../../theme.js';
import EnvironmentsView from './environments/EnvironmentsView.jsx';
import HolidayBanner from './HolidayBanner.jsx';
import ProductsView from './products/ProductsView.jsx';
import RetainedView from './RetainedView.jsx';
import SwitchOffDialog from './SwitchOffDialog.jsx';
import ThermostatView from './ThermostatView.jsx';
import TopBar from './TopBar.jsx';
import { useInstallationControl } from './useInstallationControl.js';
import ZonesView from './zones/ZonesView.jsx';

const LIST_VIEWS = ['zones', 'products', 'environments'];

/** In the wide layout the general thermostat has its own column, and leaves the top bar. */
export default function DashboardContent({ installation, requestedView, onViewChange }) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const { control, switchOffDialogProps } = useInstallationControl(installation);
  const views = isWide ? LIST_VIEWS : [...LIST_VIEWS, 'thermostat'];
  const activeView = views.includes(requestedView) ? requestedView : views[0];
  const thermostat = <ThermostatView installation={installation} control={control} />;

  return (
    <View style={styles.columns}>
      {isWide && <View style={styles.column}>{thermostat}</View>}
      <View style={styles.column}>
        <TopBar views={views} activeView={activeView} onChange={onViewChange} />
        <ConnectionBanner
          hint={activeView === 'environments' ? t('environments.offlineHint') : null}
        />
        <HolidayBanner installation={installation} />
        <View style={styles.views}>
          <RetainedView isActive={activeView === 'zones'}>
            <ZonesView installation={installation} control={isWide ? null : control} />
          </RetainedView>
          <RetainedView isActive={activeView === 'products'}>
            <ProductsView installationId={installation.id} />
          </RetainedView>
          <RetainedView isActive={activeView === 'environments'}>
            <EnvironmentsView installationId={installation.id} />
          </RetainedView>
          {!isWide && (
            <RetainedView isActive={activeView === 'thermostat'}>{thermostat}</RetainedView>
          )}
        </View>
      </View>
      <SwitchOffDialog {...switchOffDialogProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.large },
  column: { flex: 1, gap: spacing.gap },
  views: { flex: 1 },
});
