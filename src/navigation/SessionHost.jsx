import { useLiveConnection } from '../hooks/useLiveConnection.js';
import { usePreferenceSync } from '../hooks/usePreferenceSync.js';
import NotificationHost from './NotificationHost.jsx';

/** Runs what a signed-in account needs on every screen. */
export default function SessionHost() {
  useLiveConnection();
  usePreferenceSync();
  return <NotificationHost />;
}
