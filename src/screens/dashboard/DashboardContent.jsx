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
  const banners = <DashboardBanners installation={installation} />;

  return (
    <View style={styles.columns}>
      {isWide && (
        <View style={styles.column}>
          <ThermostatView installation={installation} control={control} />
        </View>
      )}
      <View style={styles.column}>
        <TopBar views={views} activeView={activeView} onChange={onViewChange} />
        <View style={styles.views}>
          <RetainedView isActive={activeView === 'zones'}>
            <ZonesView
              installation={installation}
              control={isWide ? null : control}
              header={banners}
            />
          </RetainedView>
          <RetainedView isActive={activeView === 'products'}>
            <ProductsView installationId={installation.id} header={banners} />
          </RetainedView>
          <RetainedView isActive={activeView === 'environments'}>
            <EnvironmentsView
              installationId={installation.id}
              header={
                <DashboardBanners
                  installation={installation}
                  offlineHint={t('environments.offlineHint')}
                />
              }
            />
          </RetainedView>
          {!isWide && (
            <RetainedView isActive={activeView === 'thermostat'}>
              <ThermostatView installation={installation} control={control} header={banners} />
            </RetainedView>
          )}
        </View>
      </View>
      <SwitchOffDialog {...switchOffDialogProps} />
    </View>
  );
}

/** Each view scrolls these with its content: pinned, they would fill half of a small phone. */
function DashboardBanners({ installation, offlineHint }) {
  return (
    <>
      <ConnectionBanner hint={offlineHint} />
      <HolidayBanner installation={installation} />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.large },
  column: { flex: 1, gap: spacing.gap },
  views: { flex: 1 },
});
