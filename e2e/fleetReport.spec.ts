import {expect, type Page, test} from '@playwright/test';

import {
  chooseYear,
  findButton,
  findLabel,
  findText,
  goOffline,
  openTab,
  pressButton,
  signIn,
} from './support/appActions';
import {downloadCsv, openPdfTab} from './support/exportActions';
import {
  callApi,
  createAdmin,
  createMember,
  createReport,
  createVessel,
  createVoyage,
  type Login,
  type TestUser,
} from './support/testApi';
import {DEMO_LOGINS} from '../server/dev/demo-logins';
import type {VesselInput} from '../src/api/generated';

const YEAR = 2025;

async function createReportingVessel(admin: TestUser, input: Partial<VesselInput>, tonnes: number) {
  const vessel = await createVessel(admin, input);
  const voyage = await createVoyage(admin, vessel, {departureTime: `${YEAR}-06-01T12:00:00Z`});
  await createReport(admin, voyage, {
    reportTime: `${YEAR}-06-02T12:00:00Z`,
    fuelConsumptions: [{fuelType: 'HFO', consumer: 'main_engine', tonnes}],
  });
  return {vessel, voyage};
}

/** Alpha emits 31.14 t and is rated A, Bravo emits 311.4 t and is rated E, and Charlie has no reports. */
async function createCompany() {
  const admin = await createAdmin();
  const alpha = await createReportingVessel(admin, {name: 'Alpha'}, 10);
  await createReportingVessel(admin, {name: 'Bravo', imoNumber: '1234567'}, 100);
  await createVessel(admin, {name: 'Charlie', imoNumber: '9000003'});
  return {admin, alpha};
}

async function openFleetReport(page: Page, login: Login) {
  await signIn(page, login);
  await openTab(page, 'Fleet report');
  await chooseYear(page, YEAR);
  await expect(findLabel(page, 'CO₂ emitted 343 t')).toBeVisible();
}

async function expectRowOrder(page: Page, names: string[]) {
  // The list reuses its elements, so their order in the document is not their order on the screen.
  const listNames = () =>
    findButton(page, /; Bulk carrier/).evaluateAll(rows =>
      rows
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map(row => row.ariaLabel?.split(';')[0]),
    );
  await expect.poll(listNames).toEqual(names);
}

test('a viewer reads the totals, the rating distribution and each vessel', async ({page}) => {
  const {admin} = await createCompany();

  await openFleetReport(page, await createMember(admin, 'viewer'));

  await expect(findLabel(page, 'EU ETS taxable 120 t')).toBeVisible();
  await expect(findLabel(page, '1 vessel rated A, 1 vessel rated E')).toBeVisible();
  await expect(
    findButton(page, 'Bravo; Bulk carrier; CO₂ 311 t; ETS taxable 109 t; CII rating E'),
  ).toBeVisible();
  await expect(findButton(page, 'Charlie; Bulk carrier; No data for this year')).toBeVisible();
});

test('the column headers sort the table', async ({page}) => {
  await openFleetReport(page, (await createCompany()).admin);
  await expectRowOrder(page, ['Bravo', 'Alpha', 'Charlie']);

  await pressButton(page, /^Sort by CO₂/);
  await expectRowOrder(page, ['Alpha', 'Bravo', 'Charlie']);

  await pressButton(page, /^Sort by CII/);
  await expectRowOrder(page, ['Bravo', 'Alpha', 'Charlie']);
});

test('a row opens the vessel’s Compliance tab on the same year', async ({page}) => {
  await openFleetReport(page, (await createCompany()).admin);

  await pressButton(page, /^Bravo;/);

  await expect(page.getByRole('tab', {name: 'Compliance', selected: true})).toBeVisible();
  await expect(findButton(page, `Year ${YEAR}`)).toBeVisible();
  await expect(findText(page, '311.40')).toBeVisible();
});

test('a row shows its lock, its findings and a change since the lock', async ({page}) => {
  const {admin, alpha} = await createCompany();
  await createReport(admin, alpha.voyage, {
    reportTime: `${YEAR}-12-31T12:00:00Z`,
    fuelConsumptions: [],
  });
  await callApi(admin, 'PUT', '/locks', {vesselId: alpha.vessel.id, year: YEAR, isLocked: true});
  await createReport(admin, alpha.voyage, {reportTime: `${YEAR + 1}-01-01T12:00:00Z`});

  await openFleetReport(page, admin);

  await expect(
    findButton(page, /^Alpha;.*; Locked; Changed since lock; 2 findings$/),
  ).toBeVisible();
});

test('an archived vessel is listed in a year in which it has data', async ({page}) => {
  const {admin, alpha} = await createCompany();
  await callApi(admin, 'PATCH', `/vessels/${alpha.vessel.id}`, {isArchived: true});

  await openFleetReport(page, admin);

  await expect(findButton(page, /^Alpha; Bulk carrier · Archived; CO₂ 31 t/)).toBeVisible();
});

test('the CSV export lists the vessels in the order of the table', async ({page}) => {
  await openFleetReport(page, (await createCompany()).admin);
  await pressButton(page, 'Export fleet report');

  const {fileName, rows} = await downloadCsv(page, 'CSV summary');

  expect(fileName).toBe(`test-shipping-fleet-report-${YEAR}-draft.csv`);
  expect(rows.filter(row => row.includes('Bulk carrier')).map(String)).toEqual([
    'Bravo,1234567,Bulk carrier,Draft,0,311.4,108.99,E',
    'Alpha,9074729,Bulk carrier,Draft,0,31.14,10.899,A',
    'Charlie,9000003,Bulk carrier,Draft,,,,',
  ]);
});

test('the PDF export works offline from the last synced report', async ({page}) => {
  await openFleetReport(page, (await createCompany()).admin);
  await goOffline(page);
  await expect(findText(page, /^Offline/)).toBeVisible();
  await pressButton(page, 'Export fleet report');

  const pdf = await openPdfTab(page);

  await expect(
    pdf.getByRole('row', {name: 'Bravo 1234567 Bulk carrier Draft 0 311 109 E'}),
  ).toBeVisible();
});

test('an officer has no Fleet report tab', async ({page}) => {
  await signIn(page, DEMO_LOGINS.officer);

  await expect(page.getByRole('tab')).toHaveText(['Fleet', 'Settings']);
});
