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
  await expect(page.getByRole('status')).toHaveText(
    /Can’t reach Tepore · last updated .*\d\d:\d\d/,
  );
});

test('a change whose ack was lost leaves the list on reconnection after 11 minutes', async ({
  page,
  context,
  installation,
  addHeater,
  openApp,
}) => {
  const heater = await addHeater({ installation });
  const unconfirmedBanner = page.getByText('1 change wasn’t confirmed').filter({ visible: true });
  let dropsAcks = true;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    socket.connectToServer().onMessage((message) => {
      if (!dropsAcks || !message.includes('"ack"')) {
        socket.send(message);
      }
    });
  });
  await page.clock.install();
  await openApp(`/products/${heater.id}`);
  await page.getByRole('radio', { name: 'Eco' }).click();
  await expect.poll(() => heater.getState().mode).toBe('eco');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'You’re offline' }).waitFor();
  await page.clock.fastForward('11:00');
  await expect(unconfirmedBanner).toBeVisible();

  dropsAcks = false;
  await context.setOffline(false);

  await expect(unconfirmedBanner).toBeHidden();
});
