import { signIn } from '../dev/client/account.js';
import { DEMO_CREDENTIALS } from '../dev/seed/demo.js';
import { ensureDemo } from '../dev/seed/restore.js';
import { expectServerToMatchHeaters } from './support/agreement.js';
import { expect, test } from './support/fixtures.js';

test("a key press on the simulator's control page reaches the server", async ({
  page,
  account,
  addHeater,
  simulator,
}) => {
  const heater = await addHeater({ installation: await account.createInstallation() });
  await page.goto(simulator.url);

  await page.getByRole('button', { name: 'Raise' }).click();

  await expect.poll(() => account.getDevice(heater.id)).toMatchObject({ setpointC: 20.5 });
});

test('a saved heater returns with its settings', async ({ account, addHeater, simulator }) => {
  const installation = await account.createInstallation();
  const heater = await addHeater({ installation, settings: { setpointC: 23, lock: true } });
  const savedHeater = JSON.stringify(heater);
  simulator.removeHeater(heater.identity.serial);
  await account.waitForDevice(heater.id, (device) => !device.online);

  const restoredHeater = simulator.addHeater(JSON.parse(savedHeater));

  await expectServerToMatchHeaters(account, [restoredHeater]);
  expect(restoredHeater.getState()).toMatchObject({ setpointC: 23, lock: true });
});

test('lost demo heaters are recreated from the database', async ({ backend, simulator }) => {
  const options = { serverUrl: backend.url, simulator, progress: { pendingStep: null } };
  await ensureDemo(options);
  [...simulator.heaters].forEach((heater) => simulator.removeHeater(heater.identity.serial));

  await ensureDemo(options);

  const demoAccount = await signIn(backend.url, DEMO_CREDENTIALS);
  await expectServerToMatchHeaters(demoAccount, simulator.heaters);
  expect(await demoAccount.listDevices()).toHaveLength(34);
  expect(simulator.findHeater('TP-R-24A10417').getState().setpointC).toBe(22);
});
