import { SCREEN_COLORS } from '../../src/helpers/screenColor.js';

/** @type {import('./installation.js').InstallationPlan} */
export const HOME_PLAN = {
  installation: { name: 'Casa Aurora', type: 'home', pricePerKWh: 0.28, currency: 'EUR' },
  settings: { mode: 'comfort', setpointC: 21 },
  schedule: 'workday',
  historyDayCount: 396,
  zones: [
    { name: 'Ground floor' },
    { name: 'Living room', parent: 'Ground floor' },
    { name: 'Kitchen', parent: 'Ground floor', settings: { mode: 'eco' } },
    { name: 'Upstairs', settings: { mode: 'auto' } },
    { name: 'Bathroom', parent: 'Upstairs', schedule: 'home' },
    { name: 'Bedroom', parent: 'Upstairs', settings: { setpointC: 20 } },
    { name: 'Wine cellar', settings: { mode: 'antifrost' } },
  ],
  heaters: [
    {
      name: 'Bay window',
      zone: 'Living room',
      serial: 'TP-R-24A10417',
      tempC: 19.6,
      settings: { setpointC: 22, screenColor: SCREEN_COLORS.skyBlue, openWindowDetection: true },
    },
    {
      name: 'Floor heating',
      zone: 'Living room',
      model: 'thermostat_ct',
      serial: 'TP-C-24A20863',
      tempC: 20.4,
      settings: { lock: true, floorProbe: true, screenColor: SCREEN_COLORS.amber },
    },
    {
      name: 'Reading corner',
      zone: 'Bedroom',
      serial: 'TP-R-24A10452',
      ratedPowerW: 1000,
      tempC: 20.1,
      settings: { screenColor: SCREEN_COLORS.coral },
    },
    {
      name: 'Breakfast table',
      zone: 'Kitchen',
      serial: 'TP-R-24A10588',
      ratedPowerW: 1000,
      tempC: 20.2,
      settings: { screenColor: SCREEN_COLORS.amber },
    },
    {
      name: 'Towel rail',
      zone: 'Bathroom',
      model: 'towel_rail',
      serial: 'TP-T-24B30129',
      tempC: 20.3,
      settings: { screenColor: SCREEN_COLORS.mint, earlyStart: true },
    },
    {
      name: 'Washbasin',
      zone: 'Bathroom',
      serial: 'TP-R-24B10731',
      ratedPowerW: 750,
      tempC: 18.9,
      isOffline: true,
    },
    {
      name: 'Bedside',
      zone: 'Bedroom',
      serial: 'TP-R-24B10746',
      tempC: 19.2,
      settings: { screenColor: SCREEN_COLORS.lavender, brightnessPct: 20, earlyStart: true },
    },
    {
      name: 'Frost guard',
      zone: 'Wine cellar',
      serial: 'TP-R-23K10094',
      ratedPowerW: 500,
      tempC: 11.4,
    },
  ],
  environments: [
    {
      name: 'Evening in',
      icon: 'sofa',
      entries: [
        { zone: 'Ground floor', mode: 'comfort', setpointC: 21 },
        { zone: 'Living room', mode: 'comfort', setpointC: 21 },
        { zone: 'Kitchen', mode: 'eco', setpointC: 21 },
      ],
    },
    {
      name: 'Away',
      icon: 'suitcase',
      entries: [
        { zone: 'Ground floor', mode: 'antifrost', setpointC: 21 },
        { zone: 'Upstairs', mode: 'antifrost', setpointC: 21 },
        { zone: 'Wine cellar', mode: 'antifrost', setpointC: 21 },
      ],
    },
    {
      name: 'Night',
      icon: 'moon',
      entries: [
        { zone: 'Ground floor', mode: 'eco', setpointC: 21 },
        { zone: 'Upstairs', mode: 'eco', setpointC: 21 },
        { zone: 'Bedroom', mode: 'comfort', setpointC: 18.5 },
      ],
    },
    {
      name: 'Home office',
      icon: 'laptop',
      entries: [
        { zone: 'Living room', mode: 'comfort', setpointC: 21.5 },
        { zone: 'Kitchen', mode: 'eco', setpointC: 21 },
        { zone: 'Upstairs', mode: 'eco', setpointC: 21 },
      ],
    },
  ],
};
