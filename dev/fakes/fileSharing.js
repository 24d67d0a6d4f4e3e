/** Stands in for `shareFile` in the browser preview, which has no share sheet. */
export async function downloadFile({ fileName, mimeType, content }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
