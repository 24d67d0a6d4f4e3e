import { randomUUID } from 'node:crypto';

import { findById } from '../../src/helpers/collections.js';

/** Appends `fields` to `records` under a new id, and returns the new record. */
export function insertRecord(records, fields) {
  const record = { ...fields, id: randomUUID() };
  records.push(record);
  return record;
}

/** Creates the routes that list, update and delete the records in `backend[collectionName]`. */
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
