import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useLiveConnection } from '../hooks/useLiveConnection.js';
import { usePreferenceSync } from '../hooks/usePreferenceSync.js';
import { openDeferredLink } from './linking.js';
import NotificationHost from './NotificationHost.jsx';

/** Runs what a signed-in account needs on every screen. */
export default function SessionHost() {
  const navigation = useNavigation();
  useEffect(() => openDeferredLink(navigation), [navigation]);
  useLiveConnection();
  usePreferenceSync();
  return <NotificationHost />;
}
