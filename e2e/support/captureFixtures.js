import { seedDemo, seedDemoHistory } from '../../dev/seed/demo.js';
import { createSimulator } from '../../dev/simulator/simulator.js';
import { test as baseTest, expect } from './fixtures.js';

/** A heater that has been offline for 10 minutes raises a notification, which would cover a capture. */
async function resetOfflineDurations(heaters) {
  for (const heater of heaters.filter(({ isNetworkEnabled }) => !isNetworkEnabled)) {
    heater.connect();
    await expect.poll(() => heater.isOnline).toBe(true);
    heater.disconnect();
  }
}

export const test = baseTest.extend({
  /** Seeds the demo on first use. A worker's captures share it, so none may change it. */
  loadDemo: [
    async ({ backend }, provide) => {
      const simulator = createSimulator();
      const now = new Date();
      let demo;
      let loadedDayCount = 0;

      await provide(async (historyDayCount) => {
        demo ??= await seedDemo({ backend, simulator });
        if (historyDayCount > loadedDayCount) {
          await seedDemoHistory({ simulator, now, maxDayCount: historyDayCount });
          loadedDayCount = historyDayCount;
        }
        await resetOfflineDurations(simulator.heaters);
        return demo;
      });
      simulator.stop();
    },
    { scope: 'worker' },
  ],
});
