import { expect } from '@playwright/test';

import { buildWarranty } from '../../dev/fakes/routes/warranties.js';
import { captureDialog, captureScreen } from '../support/capture.js';
import { attachInvoice, PDF_INVOICE } from '../support/warrantyForm.js';

const INVOICE_FIELDS = { invoiceUri: '/invoice', invoiceContentType: 'application/pdf' };

/** Only an operator can decide a warranty, so the list is answered in the browser. */
async function showDecidedWarranties({ page, demo }) {
  const { id: deviceId, identity } = demo.heaters['Towel rail'];
  const warranties = [
    ...demo.warranties,
    buildWarranty({
      ...INVOICE_FIELDS,
      id: 'accepted',
      status: 'accepted',
      deviceId,
      serial: identity.serial,
    }),
    buildWarranty({
      ...INVOICE_FIELDS,
      id: 'rejected',
      status: 'rejected',
      rejectionReason: 'The invoice shows another serial number.',
    }),
  ];
  await page.route('**/warranties', (route) =>
    route.request().isNavigationRequest() ? route.fallback() : route.fulfill({ json: warranties }),
  );
  await page.reload();
}

function pressButton({ page, t }, key) {
  return page.getByRole('button', { name: t(`warranties.${key}`) }).click();
}

const getFormPath = ({ heaters }) => `/warranty-form?deviceId=${heaters['Bay window'].id}`;

captureScreen('warranties', {
  path: '/warranties',
  prepare: showDecidedWarranties,
  empty: async () => '/warranties',
});

captureScreen('warranty-pending', { path: ({ warranties }) => `/warranties/${warranties[0].id}` });

for (const status of ['accepted', 'rejected']) {
  captureScreen(`warranty-${status}`, {
    path: '/warranties',
    states: [],
    async prepare(context) {
      await showDecidedWarranties(context);
      await pressButton(context, `statuses.${status}.label`);
    },
  });
}

captureScreen('warranty-form', { path: getFormPath, empty: async () => '/warranty-form' });

captureDialog('warranty-form-errors', {
  path: getFormPath,
  async prepare({ page, t }) {
    await attachInvoice(page, PDF_INVOICE, t('warranties.invoice.attach'));
    await pressButton({ page, t }, 'register');
  },
});

captureDialog('warranty-product', {
  path: '/warranty-form',
  prepare: (context) => pressButton(context, 'form.chooseProduct'),
});

captureDialog('warranty-date', {
  path: '/warranty-form',
  prepare: (context) => pressButton(context, 'purchaseDate'),
});

captureDialog('warranty-scanner', {
  path: '/warranty-form',
  prepare: (context) => pressButton(context, 'scanner.title'),
});

captureDialog('warranty-scanner-denied', {
  path: '/warranty-form',
  async prepare({ page, t }) {
    await pressButton({ page, t }, 'scanner.title');
    await page.getByRole('button', { name: 'TP-R' }).click({ delay: 1_000 });
    await expect(page.getByText(t('warranties.scanner.deniedTitle'))).toBeVisible();
  },
});
