const MINUTE_MS = 60_000;
const WEEK_MINUTES = 7 * 24 * 60;

const getInstantAfter = (minuteCount) =>
  new Date(Date.now() + minuteCount * MINUTE_MS).toISOString();

/**
 * Returns a capture's `setUp` that creates one zone with one heater, runs `change`, and opens the
 * result of `getPath`. Both receive `{account, addHeater, installation, zone, heater}`.
 */
export function setUpRoom({ heaterOptions, change, getPath }) {
  return async ({ account, addHeater }) => {
    const installation = await account.createInstallation({ name: 'Casa Aurora' });
    const zone = await account.createZone({ installation, name: 'Living room' });
    const heater = await addHeater({
      installation,
      zone,
      name: 'Bay window',
      tempC: 19.6,
      ...heaterOptions,
    });
    const context = { account, addHeater, installation, zone, heater };
    await change?.(context);
    return getPath(context);
  };
}

export function startBoost({ account, zone }) {
  const boost = { setpointC: 24, endsAt: getInstantAfter(85) };
  return account.applySettings({ zoneId: zone.id }, { boost });
}

export function startHoliday({ account, installation }) {
  const holiday = { startsAt: getInstantAfter(-1), endsAt: getInstantAfter(WEEK_MINUTES) };
  return account.applySettings({ installationId: installation.id }, { holiday });
}

/** Switches the network off, and waits for the offline banner. */
export async function disconnectPhone({ page, t }) {
  await page.context().setOffline(true);
  await page.getByRole('status').getByText(t('connection.offline')).waitFor();
}
