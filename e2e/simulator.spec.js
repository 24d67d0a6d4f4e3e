import { expectServerToMatchHeaters } from './support/convergence.js';
import { expect, test } from './support/fixtures.js';

test("a key press on the simulator's control page reaches the server", async ({
  page,
  account,
  installation,
  addHeater,
  simulator,
}) => {
  const heater = await addHeater({ installation });
  await page.goto(simulator.url);

  await page.getByRole('button', { name: 'Raise' }).click();

  await expect.poll(() => account.getDevice(heater.id)).toMatchObject({ setpointC: 20.5 });
});

test('a saved heater returns with its settings', async ({
  account,
  installation,
  addHeater,
  simulator,
}) => {
  const heater = await addHeater({ installation, settings: { setpointC: 23, lock: true } });
  const savedHeater = JSON.stringify(heater);
  simulator.removeHeater(heater.identity.serial);
  await account.waitForDevice(heater.id, (device) => !device.online);

  const restoredHeater = simulator.addHeater(JSON.parse(savedHeater));

  await expectServerToMatchHeaters(account, [restoredHeater]);
  expect(restoredHeater.getState()).toMatchObject({ setpointC: 23, lock: true });
});
