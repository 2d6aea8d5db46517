import {expect, type Page} from '@playwright/test';

import {fillFields, findButton, pressButton} from './appActions';

/** The five values of a day at sea, without the two ROB readings. */
export const ROUTINE_REPORT = {
  'Latitude degrees': '37',
  'Longitude degrees': '17',
  Distance: '288',
  'HFO main engine': '20',
  'MDO/MGO auxiliary': '2',
};

export async function saveReport(page: Page): Promise<void> {
  await pressButton(page, 'Save report');
  await expect(findButton(page, 'Save report')).toBeHidden();
}

/** Files a report from Vessel Detail, at the form's default time. */
export async function fileReport(
  page: Page,
  textsByLabel: Record<string, string> = {},
): Promise<void> {
  await pressButton(page, 'Add noon report');
  await fillFields(page, {...ROUTINE_REPORT, ...textsByLabel});
  await saveReport(page);
}

export async function attachPhoto(page: Page, filePath = 'assets/icon.png'): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'From gallery');
  await (await fileChooser).setFiles(filePath);
  await expect(findButton(page, 'Remove photo 1')).toBeVisible();
}
