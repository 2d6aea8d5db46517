import {expect, type Page, test} from '@playwright/test';
import {parse} from 'papaparse';

import {
  chooseYear,
  findButton,
  findText,
  goOffline,
  goOnline,
  openTab,
  openVessel,
  pressButton,
  restartOffline,
  signIn,
} from './support/appActions';
import {downloadCsv, openPdfTab} from './support/exportActions';
import {callApi, createFleet, createReport} from './support/testApi';
import {DEMO_LOGINS} from '../server/dev/demo-logins';
import {formatTonnes} from '../src/utils/numberFormat';

const YEAR = 2025;

/** One report of 20 t HFO, which is 62.28 t CO₂. */
async function createReportedYear(name = 'Test Carrier') {
  const fleet = await createFleet({departureTime: `${YEAR}-12-30T12:00:00Z`}, {name});
  await createReport(fleet.admin, fleet.voyage, {reportTime: `${YEAR}-12-31T12:00:00Z`});
  return fleet;
}

async function openExportSheet(page: Page, vesselName = 'Test Carrier', year = YEAR) {
  await openVessel(page, vesselName);
  await openTab(page, 'Compliance');
  await chooseYear(page, year);
  await pressButton(page, 'Export');
  await expect(page.getByRole('heading', {name: `Export ${year}`})).toBeVisible();
}

test('the PDF summary of a draft year shows markup in a vessel name as text', async ({page}) => {
  const {admin} = await createReportedYear('<b>A&B</b>');
  await signIn(page, admin);
  await openExportSheet(page, '<b>A&B</b>');

  const pdf = await openPdfTab(page);

  await expect(pdf.getByRole('heading', {level: 1})).toHaveText('<b>A&B</b>');
  await expect(pdf.getByText('Draft', {exact: true})).toBeVisible();
  await expect(pdf.getByRole('row', {name: 'HFO 20.00 3.114 62.28'})).toBeVisible();
});

test('the PDF summary of a locked year keeps its figures and says that it has changed', async ({
  page,
}) => {
  const {admin, vessel, voyage} = await createReportedYear();
  await callApi(admin, 'PUT', '/locks', {vesselId: vessel.id, year: YEAR, isLocked: true});
  await createReport(admin, voyage, {reportTime: `${YEAR + 1}-01-01T12:00:00Z`});
  await signIn(page, admin);
  await openExportSheet(page);

  const pdf = await openPdfTab(page);

  await expect(pdf.getByText('Locked, changed since lock')).toBeVisible();
  await expect(pdf.getByText('Locked by Ada Lindqvist')).toBeVisible();
  await expect(pdf.getByRole('row', {name: 'HFO 20.00 3.114 62.28'})).toBeVisible();
});

test('the CSV summary keeps an accented name and has a safe file name', async ({page}) => {
  const {officer} = await createReportedYear('M/V Sørøy');
  await signIn(page, officer);
  await openExportSheet(page, 'M/V Sørøy');

  const {fileName, text} = await downloadCsv(page, 'CSV summary');

  expect(fileName).toBe(`m-v-soroy-imo9074729-${YEAR}-summary-draft.csv`);
  expect(text).toMatch(new RegExp(`^\ufeffEmissions summary ${YEAR},M/V Sørøy,`));
  await expect(findButton(page, 'Dismiss')).toBeHidden();
});

test('the CSV log of a full year adds up to the CO₂ on the card', async ({page}) => {
  await signIn(page, DEMO_LOGINS.viewer);
  await openExportSheet(page, 'Baltic Tern', new Date().getUTCFullYear() - 1);

  const {text} = await downloadCsv(page, 'CSV log');

  const rows = parse<Record<string, string>>(text, {header: true}).data;
  const co2Tonnes = rows.reduce((total, row) => total + Number(row['CO₂ in year (t)']), 0);
  expect(rows.length).toBeGreaterThan(360);
  await expect(findText(page, formatTonnes(co2Tonnes))).toBeVisible();
});

test('the CSV log includes a report that was filed after the previous export', async ({page}) => {
  const {admin, voyage} = await createReportedYear();
  await signIn(page, admin);
  await openExportSheet(page);
  await downloadCsv(page, 'CSV log');
  await createReport(admin, voyage, {reportTime: `${YEAR}-12-31T18:00:00Z`});
  await pressButton(page, 'Export');

  const {text} = await downloadCsv(page, 'CSV log');

  expect(text).toContain(`${YEAR}-12-31 18:00:00`);
});

test('both summaries export the last synced result after a restart offline', async ({page}) => {
  const {admin} = await createReportedYear();
  await signIn(page, admin);
  await openExportSheet(page);
  await page.waitForFunction(
    year => Object.keys(localStorage).some(key => new RegExp(`compliance/.+/${year}`).test(key)),
    YEAR,
  );
  await goOffline(page);
  await restartOffline(page);
  await openExportSheet(page);

  const {text} = await downloadCsv(page, 'CSV summary');
  await pressButton(page, 'Export');
  const pdf = await openPdfTab(page);

  expect(text).toContain('CO₂ emitted,62.28,t');
  await expect(pdf.getByRole('row', {name: 'HFO 20.00 3.114 62.28'})).toBeVisible();
});

test('the CSV log asks for a connection offline and exports after reconnecting', async ({page}) => {
  const {admin} = await createReportedYear();
  await signIn(page, admin);
  await openExportSheet(page);
  await downloadCsv(page, 'CSV log');
  await goOffline(page);
  await pressButton(page, 'Export');

  await pressButton(page, /^CSV log.*needs a connection/);
  await expect(page.getByRole('alert').filter({hasText: 'No connection'})).toBeVisible();

  await goOnline(page);
  const {fileName} = await downloadCsv(page, 'CSV log');
  expect(fileName).toBe(`test-carrier-imo9074729-${YEAR}-log-draft.csv`);
});

test('the sheet stays open with a message when the file cannot be written', async ({page}) => {
  const {admin} = await createReportedYear();
  await signIn(page, admin);
  await openExportSheet(page);
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('storage is full');
    };
  });

  await pressButton(page, /^CSV summary/);

  await expect(findText(page, 'The file could not be shared')).toBeVisible();
});
