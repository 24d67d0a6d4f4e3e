import { test as baseTest } from './fixtures.js';
import { seedDemo, seedDemoHistory } from '../../dev/seed/demo.js';
import { createSimulator } from '../../dev/simulator/simulator.js';

export const test = baseTest.extend({
  /** The demo seed, shared by the captures of one Playwright worker, which must not change it. */
  demo: [
    async ({ backend }, provide) => {
      const simulator = createSimulator();
      const demo = await seedDemo({ serverUrl: backend.url, simulator });
      const now = new Date();
      let loadedDayCount = 0;

      async function loadHistory(maxDayCount) {
        if (maxDayCount <= loadedDayCount) {
          return;
        }
        await seedDemoHistory({ simulator, now, maxDayCount });
        loadedDayCount = maxDayCount;
      }

      await provide({ ...demo, loadHistory });
      simulator.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});
