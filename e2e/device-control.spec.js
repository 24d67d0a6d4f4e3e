import { expect, recordCommands, test } from './support/deviceFixtures.js';
import { expectDialTarget } from './support/dial.js';

const getIncreaseButton = (page) => page.getByRole('button', { name: 'Raise temperature' });

test('acceptance 5: two taps on + set the heater to 21 °C', async ({
  page,
  addZoneHeater,
  openApp,
}) => {
  const heater = await addZoneHeater();
  const getCommands = recordCommands(heater);
  await openApp(`/products/${heater.id}`);

  await getIncreaseButton(page).dblclick();

  await expectDialTarget(page, '21.0 °C');
  await expect.poll(getCommands).toContainEqual({ setpointC: 21 });
  await expect(page.getByText('Heating to', { exact: true })).toBeVisible();
});

test('acceptance 6: + leaves a setpoint of 30 °C unchanged', async ({
  page,
  addZoneHeater,
  openApp,
}) => {
  const heater = await addZoneHeater({ settings: { setpointC: 30 } });
  const getCommands = recordCommands(heater);
  await openApp(`/products/${heater.id}`);
  await expect(getIncreaseButton(page)).toBeDisabled();

  await getIncreaseButton(page).click({ force: true });

  await expectDialTarget(page, '30.0 °C');
  // Commands arrive in order, so one that + had sent would precede this one.
  await page.getByRole('radio', { name: 'Eco' }).click();
  await expect.poll(getCommands).toEqual([{ mode: 'eco' }]);
});

test('a second phone shows a change without a refresh', async ({
  page,
  addZoneHeater,
  openApp,
  openSecondApp,
}) => {
  const heater = await addZoneHeater();
  await openApp(`/products/${heater.id}`);
  const secondPage = await openSecondApp(`/products/${heater.id}`);
  await expectDialTarget(secondPage, '20.0 °C');

  await page.getByRole('radio', { name: 'Eco' }).click();

  await expectDialTarget(secondPage, '16.5 °C');
});

test('a key press on the heater appears live', async ({ page, addZoneHeater, openApp }) => {
  const heater = await addZoneHeater();
  await openApp(`/products/${heater.id}`);
  await expectDialTarget(page, '20.0 °C');

  heater.pressKey('minus');

  await expectDialTarget(page, '19.5 °C');
  await expect(page.getByText('Individual', { exact: true })).toBeVisible();
});

test("Follow zone restores the zone's mode and setpoint", async ({
  page,
  addZoneHeater,
  openApp,
}) => {
  const heater = await addZoneHeater({ settings: { mode: 'eco', setpointC: 24 } });
  await openApp(`/products/${heater.id}`);

  await page.getByRole('button', { name: 'Follow zone' }).click();

  await expect.poll(() => heater.getState()).toMatchObject({ mode: 'comfort', setpointC: 20 });
  await expectDialTarget(page, '20.0 °C');
  await expect(page.getByText('Individual', { exact: true })).toBeHidden();
});
