import { expectServerToMatchHeaters } from '../support/convergence.js';
import { expectDialTarget } from '../support/dial.js';
import { expect, test } from '../support/fixtures.js';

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
  const initialCommandCount = heater.receivedCommands.length;
  heater.setFaults({ commandDelayMs: 1000 });

  await Promise.all([
    firstPhone.getByRole('button', { name: 'Raise temperature' }).dblclick(),
    secondPhone.getByRole('button', { name: 'Lower temperature' }).click(),
  ]);

  await expect
    .poll(() => heater.receivedCommands.length)
    .toBeGreaterThanOrEqual(initialCommandCount + 2);
  await expectServerToMatchHeaters(account, [heater]);
  await expectDialsToShow([firstPhone, secondPhone], heater.getState().setpointC);
});
