import { DateTime } from 'luxon';

import { runServerTool } from '../backend/python.js';

const WARRANTY_PLANS = [
  { heaterName: 'Floor heating', ageMonths: 15, seller: 'Termoidraulica Lario', isAccepted: true },
  { heaterName: 'Bedside', ageMonths: 14, seller: 'Casa del Calore', isAccepted: true },
  { heaterName: 'Reading corner', ageMonths: 14, seller: 'Casa del Calore' },
];

function acceptWarranty(backend, warranty) {
  const commandArguments = ['-m', 'tepore.warranties', 'accept', warranty.id];
  return runServerTool('python', commandArguments, backend.serverOptions);
}

/**
 * Registers the demo's warranties, and decides them with the operator's command.
 * @returns {Promise<object[]>} The account's warranties, newest first.
 */
export async function seedWarranties({ account, backend, heaters }) {
  for (const { heaterName, ageMonths, seller, isAccepted } of WARRANTY_PLANS) {
    const { data: warranty } = await account.http.postForm('/warranties', {
      serial: heaters[heaterName].identity.serial,
      purchaseDate: DateTime.now().minus({ months: ageMonths }).toISODate(),
      seller,
    });
    if (isAccepted) {
      await acceptWarranty(backend, warranty);
    }
  }
  return (await account.http.get('/warranties')).data;
}
