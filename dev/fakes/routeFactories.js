import { createHeatingRoutes } from './routes/heating.js';

/** Each takes the fake backend and returns its feature's route handlers. */
export const routeFactories = [createHeatingRoutes];
