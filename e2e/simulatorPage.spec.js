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
