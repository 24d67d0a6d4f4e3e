import partition from 'lodash/partition.js';
import pWaitFor from 'p-wait-for';

import { signUp } from '../client/account.js';
import { seedHistory } from './history.js';
import { HOME_PLAN } from './home.js';
import { HOTEL_PLAN } from './hotel.js';
import { seedInstallation } from './installation.js';
import { seedWarranties } from './warranties.js';

export const DEMO_CREDENTIALS = { email: 'demo@example.com', password: 'tepore-demo' };

const CONNECT_TIMEOUT_MS = 30_000;

/** Creates the demo account. Its `zones`, `heaters` and `environments` are keyed by name. */
export async function seedDemo({ backend, simulator }) {
  const account = await signUp(backend.url, DEMO_CREDENTIALS);
  try {
    const home = await seedInstallation({ account, simulator, plan: HOME_PLAN });
    const hotel = await seedInstallation({ account, simulator, plan: HOTEL_PLAN });
    return {
      account,
      home: home.installation,
      hotel: hotel.installation,
      zones: { ...home.zones, ...hotel.zones },
      heaters: { ...home.heaters, ...hotel.heaters },
      environments: { ...home.environments, ...hotel.environments },
      warranties: await seedWarranties({ account, backend, heaters: home.heaters }),
    };
  } finally {
    account.close();
  }
}

async function sendHistory(heaters, options) {
  heaters.filter((heater) => !heater.isNetworkEnabled).forEach((heater) => heater.connect());
  // The server refuses a heater whose product was removed in the app.
  const listPairedHeaters = () => heaters.filter((heater) => !heater.isRevoked);
  await pWaitFor(() => listPairedHeaters().every((heater) => heater.isOnline), {
    timeout: CONNECT_TIMEOUT_MS,
  });
  await seedHistory(listPairedHeaters(), options);
}

/** Connects `heaters` only for the duration of the upload. */
async function sendOfflineHistory(heaters, options) {
  await sendHistory(heaters, options);
  heaters.forEach((heater) => heater.disconnect());
}

/** Uploads the demo heaters' energy history up to `now`. A repeated sample counts once. */
export async function seedDemoHistory({ simulator, now, maxDayCount = Infinity }) {
  const uploads = [HOME_PLAN, HOTEL_PLAN].flatMap((plan) => {
    const options = { now, dayCount: Math.min(plan.historyDayCount, maxDayCount) };
    const [offlineHeaters, onlineHeaters] = partition(plan.heaters, 'isOffline').map((group) =>
      group.map(({ serial }) => simulator.findHeater(serial)),
    );
    return [sendHistory(onlineHeaters, options), sendOfflineHistory(offlineHeaters, options)];
  });
  await Promise.all(uploads);
}
