import { randomUUID } from 'node:crypto';

import { findById } from '../../../src/helpers/collections.js';
import { buildInstallation, buildZone } from '../records.js';

export function createCollectionRoutes(backend, collectionName) {
  return {
    [`GET /${collectionName}`]: () => backend[collectionName],
    [`PATCH /${collectionName}/:id`]: ({ params, body }) =>
      Object.assign(findById(backend[collectionName], params.id), body),
    [`DELETE /${collectionName}/:id`]: ({ params }) => {
      backend[collectionName] = backend[collectionName].filter(({ id }) => id !== params.id);
    },
  };
}

export function createHeatingRoutes(backend) {
  function insertRecord(collectionName, fields) {
    const record = { ...fields, id: randomUUID() };
    backend[collectionName].push(record);
    return record;
  }

  return {
    ...createCollectionRoutes(backend, 'installations'),
    ...createCollectionRoutes(backend, 'zones'),
    ...createCollectionRoutes(backend, 'devices'),
    'POST /installations': ({ body }) => insertRecord('installations', buildInstallation(body)),
    'POST /zones': ({ body }) => insertRecord('zones', buildZone(body)),
    'POST /zones/batch': ({ body: { names, ...fields } }) =>
      names.map((name) => insertRecord('zones', buildZone({ ...fields, name }))),
  };
}
