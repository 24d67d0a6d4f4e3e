import { createTranslator } from './translate.js';

export const PDF_INVOICE = {
  name: 'invoice-0142.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.concat([Buffer.from('%PDF-1.7\n'), Buffer.alloc(188_000, '00ff7f80', 'hex')]),
};

/** Opens the document picker and answers it with `file`. `t` translates into the app's language. */
export async function attachInvoice(page, file, t = createTranslator('en')) {
  await page.getByRole('button', { name: t('warranties.invoice.attach') }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('warranties.invoice.sources.files') }).click();
  await (await fileChooser).setFiles(file);
}
