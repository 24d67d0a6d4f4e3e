import { randomUUID } from 'node:crypto';

/** @returns {import('../../../src/api/schema').Warranty} */
export function buildWarranty(fields) {
  return {
    id: 'warranty-1',
    deviceId: null,
    serial: 'TP-R-4F7K2M9Q',
    purchaseDate: '2026-01-04',
    seller: 'Casa Calda',
    invoiceUri: null,
    invoiceContentType: null,
    status: 'pending',
    rejectionReason: null,
    createdAt: '2026-01-05T09:00:00Z',
    decidedAt: null,
    ...fields,
  };
}

export function createWarrantyRoutes(backend) {
  backend.warranties ??= [];

  return {
    'GET /warranties': () => backend.warranties,
    'POST /warranties': ({ body }) => {
      const [serial, purchaseDate, seller] = ['serial', 'purchaseDate', 'seller'].flatMap((name) =>
        body.getAll(name),
      );
      const warranty = buildWarranty({ id: randomUUID(), serial, purchaseDate, seller });
      backend.warranties.unshift(warranty);
      return warranty;
    },
  };
}
