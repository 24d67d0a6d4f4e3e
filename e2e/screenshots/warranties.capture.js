import { expect } from '@playwright/test';

import { buildWarranty } from '../../dev/fakes/routes/warranties.js';
import { captureDialog, captureScreen, clickByRole } from '../support/capture.js';
import { attachInvoice, PDF_INVOICE } from '../support/warrantyForm.js';

const PHONE_SIZES = ['phone', 'small-de'];
const REJECTED_WARRANTY = buildWarranty({
  invoiceUri: '/invoice',
  invoiceContentType: 'application/pdf',
  status: 'rejected',
  rejectionReason: 'The invoice shows another serial number.',
});

/** The demo has no rejected warranty, so the list is answered in the browser. */
async function addRejectedWarranty({ page, demo }) {
  const json = [...demo.warranties, REJECTED_WARRANTY];
  await page.route('**/warranties', (route) =>
    route.request().isNavigationRequest() ? route.fallback() : route.fulfill({ json }),
  );
  await page.reload();
}

async function openRejectedWarranty(context) {
  await addRejectedWarranty(context);
  await clickByRole('button', 'warranties.statuses.rejected.label')(context);
}

const getFormPath = ({ heaters }) => `/warranty-form?deviceId=${heaters['Bay window'].id}`;

captureScreen('warranties', {
  path: '/warranties',
  prepare: addRejectedWarranty,
  empty: async () => '/warranties',
});

captureScreen('warranty-pending', { path: ({ warranties }) => `/warranties/${warranties[0].id}` });

captureScreen('warranty-accepted', {
  path: ({ warranties }) => `/warranties/${warranties[1].id}`,
  sizes: ['phone'],
  states: [],
});

captureScreen('warranty-rejected', {
  path: '/warranties',
  sizes: PHONE_SIZES,
  states: [],
  prepare: openRejectedWarranty,
});

captureDialog('warranty-resubmission', {
  path: '/warranties',
  sizes: PHONE_SIZES,
  async prepare(context) {
    await openRejectedWarranty(context);
    await clickByRole('button', 'warranties.detail.resubmit')(context);
  },
});

captureDialog('warranty-missing', { setUp: () => '/warranties/deleted', sizes: ['phone'] });

captureDialog('error-boundary', {
  setUp: () => '/',
  sizes: ['phone'],
  async prepare({ page, t }) {
    // An invalid date makes the list throw while it renders.
    const json = [buildWarranty({ purchaseDate: 'invalid' })];
    await page.route('**/warranties', (route) => route.fulfill({ json }));
    await clickByRole('tab', 'tabs.Warranties')({ page, t });
    await page.getByText(t('errorBoundary.message')).waitFor();
  },
});

captureScreen('warranty-form', {
  path: getFormPath,
  states: ['loading', 'offline'],
  empty: async () => '/warranty-form',
});

captureDialog('warranty-form-errors', {
  path: getFormPath,
  sizes: PHONE_SIZES,
  async prepare({ page, t }) {
    await attachInvoice(page, PDF_INVOICE, t);
    await clickByRole('button', 'warranties.register')({ page, t });
  },
});

captureDialog('warranty-invoice-too-large', {
  setUp: () => '/warranty-form',
  sizes: ['phone'],
  prepare: ({ page, t }) =>
    attachInvoice(page, { ...PDF_INVOICE, buffer: Buffer.alloc(11_000_000) }, t),
});

captureDialog('warranty-product', {
  path: '/warranty-form',
  sizes: PHONE_SIZES,
  prepare: clickByRole('button', 'warranties.form.chooseProduct'),
});

captureDialog('warranty-date', {
  path: '/warranty-form',
  sizes: PHONE_SIZES,
  prepare: clickByRole('button', 'warranties.purchaseDate'),
});

captureDialog('warranty-invoice', {
  path: '/warranty-form',
  sizes: PHONE_SIZES,
  prepare: clickByRole('button', 'warranties.invoice.attach'),
});

captureDialog('warranty-scanner', {
  path: '/warranty-form',
  prepare: clickByRole('button', 'warranties.scanner.title'),
});

captureDialog('warranty-scanner-denied', {
  path: '/warranty-form',
  sizes: PHONE_SIZES,
  async prepare({ page, t }) {
    await clickByRole('button', 'warranties.scanner.title')({ page, t });
    await page.getByRole('button', { name: 'TP-R' }).click({ delay: 1_000 });
    await expect(page.getByText(t('warranties.scanner.deniedTitle'))).toBeVisible();
  },
});
