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
 * @param {import('../services/documentPicker.js').PickedFile | null} fields.invoice
 * @param {object} options
 * @param {(progress: number) => void} options.onProgress Receives the uploaded fraction, from 0 to 1.
 * @param {AbortSignal} options.signal
 * @returns {Promise<import('./schema').Warranty>}
 */
export async function createWarranty(
  { serial, purchaseDate, seller, invoice },
  { onProgress, signal },
) {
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
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    signal,
  });
  return response.data;
}

/** `responseType` applies to error responses too, whose JSON body holds the error code. */
function parseInvoiceResponse(body, headers) {
  return headers.hasContentType('application/json')
    ? JSON.parse(new TextDecoder().decode(body))
    : new Uint8Array(body);
}

/**
 * @param {string} warrantyId
 * @returns {Promise<Uint8Array>}
 */
export async function fetchInvoice(warrantyId) {
  const response = await apiClient.get(`/warranties/${warrantyId}/invoice`, {
    responseType: 'arraybuffer',
    transformResponse: parseInvoiceResponse,
    timeout: INVOICE_TIMEOUT_MS,
  });
  return response.data;
}
