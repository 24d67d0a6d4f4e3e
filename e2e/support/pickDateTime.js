import { expect } from '@playwright/test';

/**
 * Sets a DateTimeField.
 *
 * @param {import('@playwright/test').Page} page
 * @param {string} label The field's label.
 * @param {string} value `YYYY-MM-DD` or `HH:mm`.
 */
export async function pickDateTime(page, label, value) {
  const picker = page.getByTestId('date-time-picker');
  await page.getByRole('button', { name: label }).click();
  await picker.fill(value);
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await expect(picker).toBeHidden();
}
