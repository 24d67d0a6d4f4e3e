import { apiClient } from './client.js';

// A 10 MB invoice needs more than the default timeout on a mobile connection.
const INVOICE_TIMEOUT_MS = 180_000;

/** @returns {Promise<import('./schema').Warranty[]>} Newest first. */
export async function fetchWarranties() {
  return (await apiClient.get('/warranties')).data;
}

/**
 * @param {object} fields
 * @param {string} fields.serial
 * @param {string} fields.purchaseDate `YYYY-MM-DD`.
 * @param {string} fields.seller
 * @param {import('../services/documentPicker.js').PickedDocument | null} fields.invoice
 * @param {(progress: number) => void} onProgress Receives the uploaded fraction, from 0 to 1.
 * @returns {Promise<import('./schema').Warranty>}
 */
export async function createWarranty({ serial, purchaseDate, seller, invoice }, onProgress) {
  const formData = new FormData();
  formData.append('serial', serial);
  formData.append('purchaseDate', purchaseDate);
  formData.append('seller', seller);
  formData.append('utcOffsetMinutes', String(-new Date().getTimezoneOffset()));
  if (invoice) {
    formData.append('invoice', invoice.formDataValue);
  }

  const response = await apiClient.postForm('/warranties', formData, {
    timeout: invoice ? INVOICE_TIMEOUT_MS : undefined,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(1, progress)),
  });
  return response.data;
}

/**
 * @param {string} warrantyId
 * @returns {Promise<Uint8Array>}
 */
export async function fetchInvoice(warrantyId) {
  const response = await apiClient.get(`/warranties/${warrantyId}/invoice`, {
    responseType: 'arraybuffer',
    timeout: INVOICE_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}
