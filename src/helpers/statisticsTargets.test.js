import { buildDevice, buildInstallation, buildZone } from '../../dev/fakes/records.js';
import { listTargets } from './statisticsTargets.js';

test('lists installations, then zones with their devices, then unassigned devices', () => {
  const targets = listTargets({
    installations: [
      buildInstallation(),
      buildInstallation({ id: 'installation-2', name: 'Hotel' }),
    ],
    zones: [buildZone()],
    devices: [
      buildDevice({ name: 'Spare', installationId: null, zoneId: null }),
      buildDevice({ name: 'Landing', zoneId: null }),
      buildDevice({ name: 'Bay window' }),
    ],
  });

  expect(targets.map(({ record, parentNames }) => [record.name, ...parentNames])).toEqual([
    ['Casa Aurora'],
    ['Hotel'],
    ['Living room', 'Casa Aurora'],
    ['Bay window', 'Living room', 'Casa Aurora'],
    ['Landing', 'Casa Aurora'],
    ['Spare'],
  ]);
});
