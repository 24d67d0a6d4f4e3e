import { expect, test } from './support/fixtures.js';

test('acceptance 9: a change in airplane mode is queued, then sent on reconnection', async ({
  page,
  context,
  account,
  addHeater,
  openApp,
}) => {
  const heater = await addHeater({ installation: await account.createInstallation() });
  await openApp(`/products/${heater.id}`);
  await page.getByRole('slider', { name: 'Temperature' }).waitFor();
  await context.setOffline(true);
  await page.getByRole('status').getByText('You’re offline').waitFor();

  await page.getByRole('button', { name: 'Raise temperature' }).click();

  await expect(page.getByText('Queued')).toBeVisible();
  expect(heater.getState().setpointC).toBe(20);

  await context.setOffline(false);

  await expect.poll(() => heater.getState().setpointC).toBe(20.5);
  await expect(page.getByText('Queued')).toBeHidden();
});

test('without the server the app starts in the last known state, marked "last updated"', async ({
  page,
  backend,
  account,
  addHeater,
  openApp,
}) => {
  const installation = await account.createInstallation();
  await addHeater({ installation, name: 'Bay window' });
  await openApp(`/installations/${installation.id}?view=products`);
  await page.waitForFunction(() =>
    ['installations', 'zones', 'devices'].every((resource) =>
      localStorage.getItem('tepore.queries.0')?.includes(`"queryKey":["${resource}"]`),
    ),
  );
  await page.route(`${backend.url}/**`, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());

  await page.reload();

  await expect(page.getByRole('button', { name: 'Bay window' })).toBeVisible();
  await expect(page.getByRole('status')).toHaveText(/Can’t reach Tepore · last updated \d\d:\d\d/);
});
