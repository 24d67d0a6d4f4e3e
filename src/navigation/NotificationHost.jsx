import { StackActions, useNavigation } from '@react-navigation/native';

import NotificationCard from '../components/NotificationCard.jsx';
import { useNotifications } from '../hooks/useNotifications.js';

const DEVICE_FILTERS = { device_offline: 'offline', low_temperature: 'cold' };

/** Shows each alert above the screens until it is opened or closed. */
export default function NotificationHost() {
  const navigation = useNavigation();
  const { notification, dismissNotification } = useNotifications();

  if (!notification) {
    return null;
  }

  function handlePress() {
    const { kind, installationId, deviceIds } = notification;
    dismissNotification();
    if (deviceIds.length === 1) {
      navigation.dispatch(StackActions.push('DeviceDetail', { deviceId: deviceIds[0] }));
    } else {
      const params = { filter: DEVICE_FILTERS[kind], ...(installationId && { installationId }) };
      navigation.dispatch(StackActions.push('DeviceList', params));
    }
  }

  return (
    <NotificationCard
      key={notification.id}
      notification={notification}
      onPress={handlePress}
      onDismiss={dismissNotification}
    />
  );
}
