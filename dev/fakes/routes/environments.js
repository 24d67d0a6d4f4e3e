import { findById } from '../../../src/helpers/collections.js';
import { createCollectionRoutes, insertRecord } from '../collections.js';

/** @returns {import('../../../src/api/schema').Environment} */
export function buildEnvironment(fields) {
  return {
    id: 'environment-1',
    installationId: 'installation-1',
    name: 'Night',
    icon: 'moon',
    entries: [{ zoneId: 'zone-1', mode: 'eco', setpointC: 20 }],
    ...fields,
  };
}

export function createEnvironmentRoutes(backend) {
  backend.environments ??= [];

  return {
    ...createCollectionRoutes(backend, 'environments'),
    'POST /environments': ({ body }) => insertRecord(backend.environments, body),
    'POST /environments/:id/apply': ({ params }) => {
      for (const { zoneId, ...settings } of findById(backend.environments, params.id).entries) {
        Object.assign(findById(backend.zones, zoneId), settings);
      }
    },
  };
}
