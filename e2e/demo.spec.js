import { signIn } from '../dev/client/account.js';
import { DEMO_CREDENTIALS, seedDemoHistory } from '../dev/seed/demo.js';
import { ensureDemo } from '../dev/seed/restore.js';
import { expectServerToMatchHeaters } from './support/convergence.js';
import { test as baseTest, expect } from './support/fixtures.js';

const BAY_WINDOW_SERIAL = 'TP-R-24A10417';

const test = baseTest.extend({
  demoAccount: async ({ backend, simulator }, provide) => {
    await ensureDemo({ backend, simulator, progress: { pendingStep: null } });
    const account = await signIn(backend.url, DEMO_CREDENTIALS);
    await provide(account);
    await account.deleteAccount();
  },
});

test('lost demo heaters are recreated from the database', async ({
  demoAccount,
  backend,
  simulator,
}) => {
  [...simulator.heaters].forEach((heater) => simulator.removeHeater(heater.identity.serial));

  await ensureDemo({ backend, simulator, progress: { pendingStep: null } });

  await expectServerToMatchHeaters(demoAccount, simulator.heaters);
  expect(await demoAccount.listDevices()).toHaveLength(34);
  expect(simulator.findHeater(BAY_WINDOW_SERIAL).getState().setpointC).toBe(22);
});

test('the history upload skips a product that was removed', async ({ demoAccount, simulator }) => {
  const removedHeater = simulator.findHeater(BAY_WINDOW_SERIAL);
  const { installationId } = await demoAccount.getDevice(removedHeater.id);
  await demoAccount.http.delete(`/devices/${removedHeater.id}`);
  await expect.poll(() => removedHeater.isOnline).toBe(false);

  await seedDemoHistory({ simulator, now: new Date('2025-01-13T23:00Z'), maxDayCount: 1 });

  const { data: statistics } = await demoAccount.http.get('/stats', {
    params: {
      targetType: 'installation',
      targetId: installationId,
      period: 'day',
      date: '2025-01-13',
    },
  });
  expect(statistics.buckets.filter(({ kWh }) => kWh !== null)).toHaveLength(24);
});
