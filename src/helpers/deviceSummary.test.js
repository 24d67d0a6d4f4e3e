import { buildDevice } from '../../dev/fakes/records.js';
import { summarizeConfirmations, summarizeDevices } from './deviceSummary.js';

test('the average counts online devices only', () => {
  const devices = [
    buildDevice({ currentTempC: 20 }),
    buildDevice({ currentTempC: 21 }),
    buildDevice({ currentTempC: 5, online: false }),
  ];

  expect(summarizeDevices(devices).averageTempC).toBe(20.5);
});

test('the average is null without an online device', () => {
  expect(summarizeDevices([buildDevice({ online: false })]).averageTempC).toBeNull();
});

test('an offline device does not count as heating, whatever its last power', () => {
  expect(summarizeDevices([buildDevice({ online: false, powerW: 1200 })]).heatingCount).toBe(0);
});

test('unconfirmed devices are counted as waiting or offline', () => {
  const devices = [
    buildDevice(),
    buildDevice({ hasPendingFields: true }),
    buildDevice({ hasPendingFields: true, online: false }),
  ];

  expect(summarizeConfirmations(devices)).toEqual({
    deviceCount: 3,
    confirmedCount: 1,
    waitingCount: 1,
    offlineCount: 1,
  });
});
