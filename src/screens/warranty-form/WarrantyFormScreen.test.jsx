import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend.js';
import { buildDevice } from '../../../dev/fakes/records.js';
import { buildWarranty } from '../../../dev/fakes/routes/warranties.js';
import { pressByRole } from '../../../dev/testing/interactions.js';
import { renderApp } from '../../../dev/testing/render.jsx';
import { advanceTime } from '../../../dev/testing/timers.js';
import { apiClient } from '../../api/client.js';

function openForm(queryString = '') {
  const backend = createFakeBackend({
    devices: [
      buildDevice({ id: 'device-1', name: 'Bay window', serial: 'TP-R-8C3D5N1X' }),
      buildDevice({ id: 'device-2', name: 'Hallway', serial: 'tp-r-2b6f9h3k' }),
      buildDevice({ id: 'device-3', name: 'Attic', serial: 'TP-R-5G1J7L4P' }),
    ],
    warranties: [
      buildWarranty({
        id: 'warranty-1',
        seller: 'Casa Calda',
        invoiceUri: '/warranties/warranty-1/invoice',
        status: 'rejected',
        rejectionReason: 'The date differs from the invoice.',
      }),
      buildWarranty({ id: 'warranty-2', serial: 'TP-R-5G1J7L4P' }),
    ],
  });
  return renderApp({ path: `/warranty-form${queryString}`, backend });
}

async function fillForm() {
  fireEvent.changeText(screen.getByLabelText('Serial number'), ' tp-r-1234 abcd ');
  fireEvent.changeText(screen.getByLabelText('Seller'), 'Casa Calda');
  await pressByRole('button', 'Purchase date');
  fireEvent.changeText(screen.getByTestId('date-time-picker'), '2026-01-01');
  await pressByRole('button', 'Done');
}

async function attachInvoice(services, sizeBytes) {
  services.pickDocument.mockResolvedValue({
    name: 'invoice.pdf',
    sizeBytes,
    formDataValue: '%PDF',
  });
  await pressByRole('button', /Attach the invoice/);
  await pressByRole('button', 'Choose a file');
}

/** Submits the form with an invoice, and returns the axios config of the unanswered request. */
async function startUpload() {
  const { services } = await openForm();
  const postForm = jest.spyOn(apiClient, 'postForm').mockReturnValueOnce(new Promise(() => {}));
  await fillForm();
  await attachInvoice(services, 188_416);
  await pressByRole('button', 'Register warranty');
  const [, , requestConfig] = postForm.mock.lastCall;
  return requestConfig;
}

test('sends the normalized serial and the calendar date', async () => {
  const { backend } = await openForm();

  await fillForm();
  await pressByRole('button', 'Register warranty');

  await screen.findByRole('heading', { name: 'Pending' });
  expect(backend.warranties[0]).toMatchObject({
    serial: 'TP-R-1234ABCD',
    purchaseDate: '2026-01-01',
  });
});

test('names each missing field', async () => {
  await openForm();

  await pressByRole('button', 'Register warranty');

  expect(screen.getByText('Enter or scan the serial number.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the day you bought it.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the shop where you bought it.')).toBeOnTheScreen();
});

test.each([
  ['purchase_date_in_future', 422, 'The purchase date can’t be in the future.'],
  ['warranty_exists', 409, 'TP-R-1234ABCD already has a warranty.'],
  ['invoice_type_unsupported', 415, 'The invoice must be a PDF, JPEG, PNG or HEIC file.'],
])('explains %s and keeps the form', async (code, status, expectedMessage) => {
  const { backend } = await openForm();
  backend.refuseRoute('POST /warranties', status, code, { serial: 'TP-R-1234ABCD' });

  await fillForm();
  await pressByRole('button', 'Register warranty');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Seller')).toHaveDisplayValue('Casa Calda');
});

test('refuses an invoice over 10 MB without uploading it', async () => {
  const { backend, services } = await openForm();
  await fillForm();

  await attachInvoice(services, 10_485_761);
  await pressByRole('button', 'Register warranty');

  expect(screen.getByText('This file is over 10 MB. Choose a smaller one.')).toBeOnTheScreen();
  expect(backend.requests).not.toContainEqual(
    expect.objectContaining({ method: 'POST', path: '/warranties' }),
  );
});

test('shows the progress of the upload', async () => {
  const { onUploadProgress } = await startUpload();

  act(() => onUploadProgress({ progress: 0.4 }));

  expect(await screen.findByText('Uploading… 40%')).toBeOnTheScreen();
});

test('aborts the upload when the form is discarded', async () => {
  const { signal } = await startUpload();

  await pressByRole('button', 'Close');
  await pressByRole('button', 'Discard');

  await waitFor(() => expect(signal.aborted).toBe(true));
});

test('opens one document picker on a double tap', async () => {
  const { services } = await openForm();
  services.pickDocument.mockReturnValue(new Promise(() => {}));
  await pressByRole('button', /Attach the invoice/);
  const menuItem = await screen.findByRole('button', { name: 'Choose a file' });

  fireEvent.press(menuItem);
  await advanceTime(50);
  fireEvent.press(menuItem);
  await advanceTime(50);

  expect(services.pickDocument).toHaveBeenCalledTimes(1);
});

test.each([
  ['Take a photo', 'takePhoto'],
  ['Choose a photo', 'pickPhoto'],
])('"%s" attaches a photo', async (sourceLabel, serviceName) => {
  const { services } = await openForm();
  services[serviceName].mockResolvedValue({ name: null, sizeBytes: 2048, formDataValue: 'JFIF' });

  await pressByRole('button', /Attach the invoice/);
  await pressByRole('button', sourceLabel);

  expect(await screen.findByText('Photo of the invoice')).toBeOnTheScreen();
});

test('a denied camera permission says where to grant it', async () => {
  const { services } = await openForm();
  services.takePhoto.mockRejectedValue({ code: 'camera_denied' });

  await pressByRole('button', /Attach the invoice/);
  await pressByRole('button', 'Take a photo');

  expect(await screen.findByText(/Allow the camera in your phone’s settings/)).toBeOnTheScreen();
});

test('a resubmission shows the reason for the rejection and asks for the invoice again', async () => {
  await openForm('?warrantyId=warranty-1');

  expect(await screen.findByText('The date differs from the invoice.')).toBeOnTheScreen();
  expect(screen.getByText(/attach the invoice again/)).toBeOnTheScreen();
});

test.each([
  ['?deviceId=device-1', 'Serial number', 'TP-R-8C3D5N1X'],
  ['?warrantyId=warranty-1', 'Seller', 'Casa Calda'],
])('the link %s fills in "%s"', async (queryString, label, expectedValue) => {
  await openForm(queryString);

  expect(await screen.findByLabelText(label)).toHaveDisplayValue(expectedValue);
});

test('fills in the serial of the chosen product', async () => {
  await openForm();

  await pressByRole('button', /Choose a product/);
  fireEvent.press(screen.getByText('Bay window'));

  expect(await screen.findByLabelText('Serial number')).toHaveDisplayValue('TP-R-8C3D5N1X');
});

test('does not offer a product that has a warranty', async () => {
  await openForm();

  await pressByRole('button', /Choose a product/);

  expect(screen.getByText('Bay window')).toBeOnTheScreen();
  expect(screen.queryByText('Attic')).not.toBeOnTheScreen();
});

test('recognizes a product whose own serial is in lower case', async () => {
  await openForm('?deviceId=device-2');

  expect(await screen.findByText('Hallway')).toBeOnTheScreen();
});

test('fills in a scanned serial', async () => {
  await openForm();

  await pressByRole('button', 'Scan the barcode');
  await pressByRole('button', 'TP-R-7H2K9Q4M');

  expect(screen.getByLabelText('Serial number')).toHaveDisplayValue('TP-R-7H2K9Q4M');
});
