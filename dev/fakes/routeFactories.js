import { createAccountRoutes } from './routes/account.js';
import { createEnvironmentRoutes } from './routes/environments.js';
import { createHeatingRoutes } from './routes/heating.js';
import { createPairingRoutes } from './routes/pairings.js';
import { createScheduleRoutes } from './routes/schedules.js';
import { createStatisticsRoutes } from './routes/statistics.js';
import { createTimeZoneRoutes } from './routes/timeZones.js';
import { createWarrantyRoutes } from './routes/warranties.js';

/** Each takes the fake backend and returns its feature's route handlers. */
export const routeFactories = [
  createAccountRoutes,
  createEnvironmentRoutes,
  createHeatingRoutes,
  createPairingRoutes,
  createScheduleRoutes,
  createStatisticsRoutes,
  createTimeZoneRoutes,
  createWarrantyRoutes,
];
