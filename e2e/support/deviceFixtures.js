import { test as baseTest } from './fixtures.js';

export { expect } from './fixtures.js';

export const test = baseTest.extend({
  /** Like `addHeater`, always into the same zone, which is in Comfort at 20 °C. */
  addZoneHeater: async ({ account, installation, addHeater }, provide) => {
    const zone = await account.createZone({ installation, name: 'Living room' });
    await provide((options) => addHeater({ installation, zone, ...options }));
  },
});

/** Returns a function that lists the `set` of each command that `heater` receives from now on. */
export function recordCommands(heater) {
  const startIndex = heater.receivedCommands.length;
  return () => heater.receivedCommands.slice(startIndex).map(({ set }) => set);
}
