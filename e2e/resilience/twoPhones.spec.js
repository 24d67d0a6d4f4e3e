import { expectServerToMatchHeaters } from '../support/convergence.js';
import { expect, recordCommands, test } from '../support/deviceFixtures.js';
import { expectDialTarget } from '../support/dial.js';

async function expectDialsToShow(pages, setpointC) {
  for (const page of pages) {
    await expectDialTarget(page, `${setpointC.toFixed(1)} °C`);
  }
}

test("two phones that change one heater at once both end on the heater's value", async ({
  account,
  installation,
  addHeater,
  openApp,
  openSecondApp,
}) => {
  const heater = await addHeater({ installation, tempC: 17 });
  const firstPhone = await openApp(`/products/${heater.id}`);
  const secondPhone = await openSecondApp(`/products/${heater.id}`);
  await expectDialsToShow([firstPhone, secondPhone], 20);
  const getCommands = recordCommands(heater);
  heater.setFaults({ commandDelayMs: 1000 });

  await Promise.all([
    firstPhone.getByRole('button', { name: 'Raise temperature' }).click(),
    secondPhone.getByRole('button', { name: 'Lower temperature' }).click(),
  ]);

  await expect.poll(getCommands).toHaveLength(2);
  await expectServerToMatchHeaters(account, [heater]);
  await expectDialsToShow([firstPhone, secondPhone], heater.getState().setpointC);
});
