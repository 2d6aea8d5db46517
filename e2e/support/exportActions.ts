// Actions on an open export sheet.
import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {parse} from 'papaparse';

export async function downloadCsv(page: Page, formatTitle: 'CSV summary' | 'CSV log') {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', {name: formatTitle}).click();
  const download = await downloadEvent;
  const text = await readFile(await download.path(), 'utf8');
  return {fileName: download.suggestedFilename(), text, rows: parse<string[]>(text).data};
}

/** Returns the tab in which the preview shows the HTML that a phone prints. */
export async function openPdfTab(page: Page): Promise<Page> {
  const popupEvent = page.waitForEvent('popup');
  await page.getByRole('button', {name: 'PDF summary'}).click();
  const tab = await popupEvent;
  await tab.getByRole('heading', {level: 1}).waitFor();
  await tab.waitForLoadState();
  return tab;
}

/** Prints a copy of the HTML, because the preview's own tab is busy with its print dialog. */
export async function savePdf(page: Page, path: string): Promise<void> {
  const tab = await openPdfTab(page);
  const copy = await page.context().newPage();
  await copy.setContent(await tab.content());
  await copy.pdf({path, preferCSSPageSize: true});
  await Promise.all([tab.close(), copy.close()]);
}
