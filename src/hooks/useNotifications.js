import unionBy from 'lodash/unionBy.js';
import { useEffect, useState } from 'react';

import { useAccount } from './useAccount.js';
import { useServices } from './useServices.js';

/**
 * Collects push messages while notifications are on. `notification` is the oldest one that has not
 * been dismissed.
 */
export function useNotifications() {
  const { push } = useServices();
  const { data: account } = useAccount();
  const [notifications, setNotifications] = useState([]);
  // A message can arrive before the account has loaded; the server sends none while they are off.
  const isEnabled = account?.notificationsEnabled ?? true;

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    return push.onMessage((message) =>
      setNotifications((previous) => unionBy(previous, [message], 'id')),
    );
  }, [push, isEnabled]);

  return {
    notification: notifications[0],
    dismissNotification: () => setNotifications((previous) => previous.slice(1)),
  };
}
