import {expect, type Page, test} from '@playwright/test';

import {DEMO_LOGINS} from '../../server/dev/demo-logins';
import {
  chooseYear,
  findText,
  goOffline,
  openTab,
  openVessel,
  pressButton,
  signIn,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {API_URL} from '../support/environment';
import {savePdf} from '../support/exportActions';
import {callApi, createFleet, createReport, type Login} from '../support/testApi';

const LAST_YEAR = new Date().getUTCFullYear() - 1;

async function openExportSheet(page: Page, login: Login, vesselName: string, year = LAST_YEAR) {
  await signIn(page, login);
  await page.getByRole('searchbox').fill(vesselName);
  await openVessel(page, vesselName);
  await openTab(page, 'Compliance');
  await chooseYear(page, year);
  await pressButton(page, 'Export');
}

test('export of a draft year with four fuels', async ({page}) => {
  await openExportSheet(page, DEMO_LOGINS.admin, 'Baltic Tern');
  await captureScreen(page, 'export-draft');
  await savePdf(page, 'screenshots/export-four-fuels.pdf');
  await goOffline(page);
  await pressButton(page, 'Export');
  await pressButton(page, /^CSV log/);
  await expect(findText(page, 'No connection')).toBeVisible();
  await captureScreen(page, 'export-offline');
});

test('export of a locked year', async ({page}) => {
  await openExportSheet(page, DEMO_LOGINS.viewer, 'Fjord Spirit', LAST_YEAR - 1);
  await savePdf(page, 'screenshots/export-locked.pdf');
  await page.route(`${API_URL}/compliance/log*`, () => {});
  await pressButton(page, 'Export');
  await pressButton(page, /^CSV log/);
  await captureScreen(page, 'export-locked-busy');
});

test('export of a vessel that is not in scope', async ({page}) => {
  await openExportSheet(page, DEMO_LOGINS.officer, 'Skagen Lass');
  await savePdf(page, 'screenshots/export-not-in-scope.pdf');
});

test('export of a changed year with many findings and a long name', async ({page}) => {
  const {admin, vessel, voyage} = await createFleet(
    {departureTime: `${LAST_YEAR}-11-30T12:00:00Z`, arrivalPort: null},
    {name: 'Her Majesty’s Exceptionally Long-Named <b>A&B</b> Carrier Ægir III'},
  );
  for (let day = 1; day <= 31; day += 2) {
    await createReport(admin, voyage, {
      reportTime: new Date(Date.UTC(LAST_YEAR, 11, day, 12)).toISOString(),
      distanceNm: 150,
      remainingOnBoard: [{fuelType: 'HFO', tonnes: 900 - day}],
      bunkerings: [{fuelType: 'HFO', tonnes: 50}],
    });
  }
  await callApi(admin, 'PUT', '/locks', {vesselId: vessel.id, year: LAST_YEAR, isLocked: true});
  await createReport(admin, voyage, {reportTime: `${LAST_YEAR + 1}-01-01T00:00:00Z`});
  await openExportSheet(page, admin, 'Her Majesty');
  await captureScreen(page, 'export-changed');
  await savePdf(page, 'screenshots/export-many-findings.pdf');
});
