import { createCollectionRoutes, insertRecord } from '../collections.js';
import { buildInstallation, buildZone } from '../records.js';

export function createHeatingRoutes(backend) {
  return {
    ...createCollectionRoutes(backend, 'installations'),
    ...createCollectionRoutes(backend, 'zones'),
    ...createCollectionRoutes(backend, 'devices'),
    'POST /installations': ({ body }) =>
      insertRecord(backend.installations, buildInstallation(body)),
    'POST /zones': ({ body }) => insertRecord(backend.zones, buildZone(body)),
    'POST /zones/batch': ({ body: { names, ...fields } }) =>
      names.map((name) => insertRecord(backend.zones, buildZone({ ...fields, name }))),
  };
}
