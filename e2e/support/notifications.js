import { expect } from '@playwright/test';

import { waitForSocket } from './socket.js';

/** Notifies `page` that the devices of the only installation of `account` are offline. */
export async function sendOfflineNotification(account, page) {
  const [installation] = (await account.http.get('/installations')).data;
  const devices = await account.listDevices();
  const message = {
    kind: 'device_offline',
    installationId: installation.id,
    installationName: installation.name,
    deviceIds: devices.map((device) => device.id),
    deviceName: devices.length === 1 ? devices[0].name : null,
  };

  await waitForSocket(page);
  await account.http.post('/notifications', { userId: installation.ownerId, message });
  await expect(page.getByRole('alert')).toBeVisible();
}
