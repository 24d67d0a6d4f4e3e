export const PDF_INVOICE = {
  name: 'invoice-0142.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.concat([Buffer.from('%PDF-1.7\n'), Buffer.alloc(188_000, '00ff7f80', 'hex')]),
};

/** Presses the row titled `label` and answers the document picker with `file`. */
export async function attachInvoice(page, file, label = 'Attach the invoice') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: label }).click();
  await (await fileChooser).setFiles(file);
}
