import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures.js';
import { pickDateTime } from './support/pickDateTime.js';
import { attachInvoice, PDF_INVOICE } from './support/warrantyForm.js';

// West of UTC, a calendar date that is parsed as an instant shows as the previous day.
test.use({ timezoneId: 'Pacific/Honolulu' });

test.beforeEach(async ({ page, openApp }) => {
  await openApp('/warranties');
  await page.getByRole('button', { name: 'Register warranty' }).click();
  await page.getByLabel('Serial number').fill(' tp-r-4f7k 2m9q ');
  await pickDateTime(page, 'Purchase date', '2026-01-01');
  await page.getByLabel('Seller').fill('Casa Calda');
});

test('a registered warranty is listed as pending, with its calendar date', async ({ page }) => {
  await page.getByRole('button', { name: 'Register warranty' }).click();
  await expect(page.getByRole('heading', { name: 'Pending' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'TP-R-4F7K2M9Q' })).toContainText(
    /Casa Calda · 1 Jan 2026.*Pending/,
  );
});

test('an uploaded invoice downloads byte for byte', async ({ page }) => {
  await attachInvoice(page, PDF_INVOICE);
  await page.getByRole('button', { name: 'Register warranty' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save or share' }).click();

  const downloadedBytes = await readFile(await (await download).path());
  expect(downloadedBytes.equals(PDF_INVOICE.buffer)).toBe(true);
});

test('a text file named .pdf is refused and the form is kept', async ({ page }) => {
  await attachInvoice(page, { ...PDF_INVOICE, buffer: Buffer.from('plain text') });
  await page.getByRole('button', { name: 'Register warranty' }).click();

  await expect(page.getByRole('alert')).toContainText('must be a PDF, JPEG, PNG or HEIC');
  await expect(page.getByLabel('Seller')).toHaveValue('Casa Calda');
});
