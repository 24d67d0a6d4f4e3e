import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ConnectionBanner from '../../components/ConnectionBanner.jsx';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.js';
import { spacing } from '../../theme.js';
import EnvironmentsView from './environments/EnvironmentsView.jsx';
import HolidayBanner from './HolidayBanner.jsx';
import ProductsView from './products/ProductsView.jsx';
import RetainedView from './RetainedView.jsx';
import ThermostatView from './ThermostatView.jsx';
import TopBar from './TopBar.jsx';
import ZonesView from './zones/ZonesView.jsx';

const LIST_VIEWS = ['zones', 'products', 'environments'];
const ALL_VIEWS = [...LIST_VIEWS, 'thermostat'];

/** In the wide layout the general thermostat has its own column, and leaves the top bar. */
export default function DashboardContent({ installationId, requestedView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const views = isWide ? LIST_VIEWS : ALL_VIEWS;
  const activeView = views.includes(requestedView) ? requestedView : views[0];
  const banners = <DashboardBanners installationId={installationId} />;

  return (
    <View style={styles.columns}>
      {isWide && (
        <View style={styles.column}>
          <ThermostatView installationId={installationId} />
        </View>
      )}
      <View style={styles.column}>
        <TopBar
          views={views}
          activeView={activeView}
          onChange={(view) => navigation.setParams({ view })}
        />
        <View style={styles.views}>
          <RetainedView isActive={activeView === 'zones'}>
            <ZonesView installationId={installationId} hasControls={!isWide} header={banners} />
          </RetainedView>
          <RetainedView isActive={activeView === 'products'}>
            <ProductsView installationId={installationId} header={banners} />
          </RetainedView>
          <RetainedView isActive={activeView === 'environments'}>
            <EnvironmentsView
              installationId={installationId}
              header={
                <DashboardBanners
                  installationId={installationId}
                  offlineHint={t('environments.offlineHint')}
                />
              }
            />
          </RetainedView>
          {!isWide && (
            <RetainedView isActive={activeView === 'thermostat'}>
              <ThermostatView installationId={installationId} header={banners} />
            </RetainedView>
          )}
        </View>
      </View>
    </View>
  );
}

/** Each view scrolls these with its content: pinned, they would fill half of a small phone. */
function DashboardBanners({ installationId, offlineHint }) {
  return (
    <>
      <ConnectionBanner hint={offlineHint} />
      <HolidayBanner installationId={installationId} />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.large },
  column: { flex: 1, gap: spacing.gap },
  views: { flex: 1 },
});
