import keyBy from 'lodash/keyBy.js';
import pMap from 'p-map';

import { buildTemplateSlots } from '../../src/helpers/scheduleTemplates.js';
import { INSTALL_CONCURRENCY, installHeater } from '../client/installHeater.js';

/**
 * An installation as data. Zones come before their sub-zones, and are referred to by name.
 *
 * @typedef {object} InstallationPlan
 * @property {object} installation The body of `POST /installations`.
 * @property {object} settings
 * @property {string} schedule The name of a schedule template.
 * @property {number} historyDayCount
 * @property {{name: string, parent?: string, settings?: object, schedule?: string}[]} zones
 * @property {{zone: string, serial: string, settings?: object, isOffline?: boolean}[]} heaters
 * @property {{name: string, icon: string, entries: {zone: string}[]}[]} environments
 */

async function createZones({ account, plan, installation }) {
  const zones = {};
  for (const { name, parent } of plan.zones) {
    zones[name] = await account.createZone({ installation, parent: zones[parent], name });
  }
  return zones;
}

async function installHeaters({ account, simulator, plan, installation, zones }) {
  function installPlannedHeater({ name, zone, model, serial, ratedPowerW, tempC }) {
    // A heater saved with an earlier database would keep its settings.
    simulator.removeHeater(serial);
    const heaterOptions = { name, zone: zones[zone], model, serial, ratedPowerW, tempC };
    return installHeater({ account, simulator, installation, ...heaterOptions });
  }

  const heaters = await pMap(plan.heaters, installPlannedHeater, {
    concurrency: INSTALL_CONCURRENCY,
  });
  return keyBy(heaters, 'name');
}

/** Goes from the installation down, because a command overwrites the levels below its target. */
async function applySettings({ account, plan, installation, zones, heaters }) {
  await account.applySettings({ installationId: installation.id }, plan.settings);
  for (const { name, settings } of plan.zones) {
    if (settings) {
      await account.applySettings({ zoneId: zones[name].id }, settings);
    }
  }
  for (const { name, settings } of plan.heaters) {
    if (settings) {
      await account.applySettings({ deviceId: heaters[name].id }, settings);
    }
  }
}

async function saveSchedules({ account, plan, installation, zones }) {
  const saveTemplate = (targetType, { id }, template) =>
    account.saveSchedule({ targetType, targetId: id }, buildTemplateSlots(template));

  await saveTemplate('installation', installation, plan.schedule);
  for (const { name, schedule } of plan.zones) {
    if (schedule) {
      await saveTemplate('zone', zones[name], schedule);
    }
  }
}

async function createEnvironments({ account, plan, installation, zones }) {
  const environments = {};
  for (const { name, icon, entries } of plan.environments) {
    const response = await account.http.post('/environments', {
      installationId: installation.id,
      name,
      icon,
      entries: entries.map(({ zone, ...entry }) => ({ zoneId: zones[zone].id, ...entry })),
    });
    environments[name] = response.data;
  }
  return environments;
}

async function disconnectOfflineHeaters({ account, plan, heaters }) {
  for (const { name } of plan.heaters.filter((heater) => heater.isOffline)) {
    await account.waitForDevice(heaters[name].id, (device) => !device.hasPendingFields);
    heaters[name].disconnect();
  }
}

/**
 * Builds `plan` through the public API and the two sockets.
 *
 * @param {{account: object, simulator: object, plan: InstallationPlan}} options
 * @returns What was created; zones, heaters and environments are keyed by name.
 */
export async function seedInstallation({ account, simulator, plan }) {
  const installation = await account.createInstallation(plan.installation);
  const zones = await createZones({ account, plan, installation });
  const heaters = await installHeaters({ account, simulator, plan, installation, zones });
  const context = { account, plan, installation, zones, heaters };

  await saveSchedules(context);
  await applySettings(context);
  const environments = await createEnvironments(context);
  await disconnectOfflineHeaters(context);
  return { installation, zones, heaters, environments };
}
