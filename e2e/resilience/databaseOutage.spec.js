import { test as baseTest, expect } from '../support/fixtures.js';
import { startTcpProxy } from '../support/tcpProxy.js';

const test = baseTest.extend({
  /** Routes the server's MySQL connections through a proxy that the test can stop. */
  databaseProxy: async ({ backend }, provide) => {
    const url = new URL(backend.databaseUrl);
    const proxy = await startTcpProxy({ host: url.hostname, port: Number(url.port || 3306) });
    url.host = `127.0.0.1:${proxy.port}`;
    await backend.api.restart({ DATABASE_URL: url.href });
    await provide(proxy);
    await backend.api.restart();
    proxy.stop();
  },
});

test('the app reports a MySQL outage, stays signed in and sends a tap afterwards', async ({
  databaseProxy,
  page,
  account,
  installation,
  addHeater,
  openApp,
}) => {
  const heater = await addHeater({ installation });
  await openApp(`/products/${heater.id}`);
  const raiseButton = page.getByRole('button', { name: 'Raise temperature' });
  const outageBanner = page.getByText('Can’t reach Tepore').filter({ visible: true });
  await raiseButton.click();
  await account.waitForDevice(heater.id, (device) => device.targetC === 20.5);

  databaseProxy.stop();
  await raiseButton.click();
  await expect(outageBanner).toBeVisible();
  await page.reload();
  await expect(outageBanner).toBeVisible();
  await databaseProxy.start();

  await expect(outageBanner).toBeHidden();
  await expect.poll(() => heater.getState().setpointC).toBe(21);
  await expect(raiseButton).toBeEnabled();
});

test('the server recovers from a MySQL outage and keeps a key press made during it', async ({
  databaseProxy,
  backend,
  account,
  installation,
  addHeater,
}) => {
  const heater = await addHeater({ installation });
  const getHealthStatus = async () => (await fetch(`${backend.url}/health`)).status;

  databaseProxy.stop();
  heater.pressKey('plus');
  expect(await getHealthStatus()).toBe(503);
  await expect.poll(() => backend.outputLines.join('\n')).toContain('Retrying');
  await databaseProxy.start();

  await expect.poll(getHealthStatus).toBe(200);
  await expect
    .poll(() => account.getDevice(heater.id))
    .toMatchObject({ online: true, setpointC: 20.5 });
});
