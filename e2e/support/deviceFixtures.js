import { test as baseTest } from './fixtures.js';

export { expect } from './fixtures.js';

export const test = baseTest.extend({
  /** A zone of `installation`, in Comfort at 20 °C. */
  zone: async ({ account, installation }, provide) => {
    await provide(await account.createZone({ installation, name: 'Living room' }));
  },

  /** Like `addHeater`, always into `zone`. */
  addZoneHeater: async ({ installation, zone, addHeater }, provide) => {
    await provide((options) => addHeater({ installation, zone, ...options }));
  },
});

/** Returns a function that lists the `set` of each command that `heater` receives from now on. */
export function recordCommands(heater) {
  const startIndex = heater.receivedCommands.length;
  return () => heater.receivedCommands.slice(startIndex).map(({ set }) => set);
}
