import {expect, type Page, test} from '@playwright/test';
import {readFile} from 'node:fs/promises';

import {
  chooseTime,
  chooseYear,
  fillFields,
  findButton,
  findLabel,
  findText,
  goOffline,
  openTab,
  openVessel,
  pressButton,
  restartOffline,
  signIn,
} from './support/appActions';
import {confirmLock, openCompliance, openDcsDetail} from './support/complianceActions';
import {fileReport, ROUTINE_REPORT, saveReport} from './support/reportActions';
import {createFleet, createMember, createReport} from './support/testApi';

const VOYAGE = {departureTime: '2026-03-01T12:00:00Z'};
/** The position of the reports that `createReport` stores. */
const POSITION = {'Latitude degrees': '40', 'Longitude degrees': '15'};

const FOUR_REPORTS: {status: string; fields: Record<string, string>}[] = [
  {
    status: 'At sea',
    fields: {
      Distance: '300',
      'Hours steamed': '24',
      Cargo: '50000',
      'HFO main engine': '24',
      'MDO/MGO auxiliary': '2',
    },
  },
  {
    status: 'At anchor',
    fields: {
      Distance: '12',
      'Hours steamed': '2',
      Cargo: '50000',
      'MDO/MGO main engine': '1',
      'MDO/MGO auxiliary': '2',
      'MDO/MGO boiler': '0.5',
    },
  },
  {
    status: 'At berth',
    fields: {
      Distance: '0',
      'Hours steamed': '0',
      Cargo: '0',
      'MDO/MGO auxiliary': '1.5',
      'Shore power': '1200',
    },
  },
  {
    status: 'At sea',
    fields: {Distance: '280', 'Hours steamed': '22', Cargo: '0', 'HFO main engine': '19'},
  },
];

/** The first report is at 02:00 UTC on 1 January, which is still 2025 in the Americas. */
async function fileFourReports(page: Page) {
  for (const [index, {status, fields}] of FOUR_REPORTS.entries()) {
    await pressButton(page, 'Add noon report');
    await chooseTime(page, 'Report time', `2026-01-0${index + 1}T02:00`);
    await page.getByRole('radio', {name: status}).click();
    if ('Shore power' in fields) {
      await pressButton(page, 'Add shore power');
    }
    await fillFields(page, {...POSITION, ...fields});
    await saveReport(page);
  }
}

async function expectFigures(page: Page, labels: string[]) {
  for (const label of labels) {
    await expect(findLabel(page, label).first()).toBeVisible();
  }
}

for (const timezoneId of ['UTC', 'America/Los_Angeles']) {
  test.describe(`with the device in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('four typed reports give the figures of the DCS card and detail', async ({page}) => {
      const {officer} = await createFleet({departureTime: '2025-12-31T02:00:00Z'});
      await signIn(page, officer);
      await openVessel(page);
      await fileFourReports(page);
      await openTab(page, 'Compliance');
      await chooseYear(page, 2026);

      await expectFigures(page, [
        '156.34 t CO₂',
        'Fuel 50.00 t',
        'Distance 592 nm',
        'Under way 46.0 h',
        'HFO: Fuel, t 43.00; CO₂, t 133.90',
        'MDO/MGO: Fuel, t 7.00; CO₂, t 22.44',
      ]);
      await pressButton(page, /^IMO DCS/);
      await expectFigures(page, [
        'CO₂ 156.34 t',
        'January: 50.00 t fuel, 4 reports',
        'Together: Not under way 5.00; In total 7.00',
        'Distance under way 580 nm',
        'Laden distance 312 nm',
        'Transport work 15,600,000 t·nm',
        'Shore power 1,200 kWh',
      ]);
      await expect(findText(page, '43.00 t × 3.114 (factor version 1)')).toBeVisible();
      await expect(findText(page, 'due 31 March 2027')).toBeVisible();
    });
  });
}

test('an admin corrects a finding, locks the year and exports it', async ({page}) => {
  const {admin, voyage} = await createFleet(VOYAGE);
  for (const [day, tonnes] of [
    [2, 500],
    [3, 475],
  ]) {
    await createReport(admin, voyage, {
      reportTime: `2026-03-0${day}T12:00:00Z`,
      remainingOnBoard: [{fuelType: 'HFO', tonnes}],
    });
  }
  await signIn(page, admin);
  await openCompliance(page, 2026);

  await pressButton(page, '1 thing to check before you lock');
  await pressButton(page, /^HFO is 5.00 t out of balance/);
  await pressButton(page, 'Edit report');
  await fillFields(page, {'HFO main engine': '25'});
  await saveReport(page);
  await pressButton(page, 'Back');
  await expect(findText(page, 'The filed reports have no findings.')).toBeVisible();
  await expect(findText(page, 'out of balance')).toBeHidden();

  await pressButton(page, 'Review and lock 2026');
  await expect(findLabel(page, 'HFO 45.00 t')).toBeVisible();
  await confirmLock(page, 2026);
  await expect(findButton(page, 'Unlock 2026')).toBeVisible();

  await pressButton(page, 'Export');
  const download = page.waitForEvent('download');
  await pressButton(page, /^CSV summary/);
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain('140.13');
  expect(csv).toContain('Ada Lindqvist');
  expect(csv).not.toContain('Draft');
});

test('a gap opens a new report at the missing time, which closes the gap', async ({page}) => {
  const {officer, voyage} = await createFleet(VOYAGE);
  await createReport(officer, voyage, {reportTime: '2026-03-02T12:00:00Z'});
  await createReport(officer, voyage, {reportTime: '2026-03-04T12:00:00Z'});
  await signIn(page, officer);
  await openDcsDetail(page, 2026);

  await pressButton(page, /^48 h without a report/);
  await expect(findButton(page, /^Report time: .*3 Mar 2026, 12:00/)).toBeVisible();
  await fillFields(page, {...ROUTINE_REPORT, ...POSITION});
  await saveReport(page);

  await expect(findText(page, 'The filed reports have no findings.')).toBeVisible();
});

test('a viewer opens the report after a gap and is offered no lock', async ({page}) => {
  const {admin, voyage} = await createFleet(VOYAGE);
  await createReport(admin, voyage, {reportTime: '2026-03-02T12:00:00Z'});
  await createReport(admin, voyage, {reportTime: '2026-03-04T12:00:00Z'});
  await signIn(page, await createMember(admin, 'viewer'));
  await openDcsDetail(page, 2026);
  await expect(findText(page, 'Days reported')).toBeVisible();
  await expect(findButton(page, /lock/i)).toBeHidden();

  await pressButton(page, /^48 h without a report/);

  await expect(page.getByRole('heading', {name: '4 Mar 2026, 12:00 UTC'})).toBeVisible();
});

test('many findings are grouped by kind and shown ten at a time', async ({page}) => {
  const {admin, voyage} = await createFleet(VOYAGE);
  for (let day = 10; day < 22; day++) {
    await createReport(admin, voyage, {reportTime: `2026-03-${day}T12:00:00Z`, hoursSteamed: 2});
  }
  await signIn(page, admin);
  await openDcsDetail(page, 2026);

  await pressButton(page, 'Implausible speeds 12 findings');
  await expect(findButton(page, /^Implausible speed of 144 knots/)).toHaveCount(10);
  await pressButton(page, 'Show 2 more');
  await expect(findButton(page, /^Implausible speed of 144 knots/)).toHaveCount(12);
});

test('a month opens its own reports', async ({page}) => {
  const {admin, voyage} = await createFleet(VOYAGE);
  await createReport(admin, voyage, {reportTime: '2026-03-31T23:30:00Z'});
  await createReport(admin, voyage, {reportTime: '2026-04-01T23:30:00Z'});
  await signIn(page, admin);
  await openDcsDetail(page, 2026);

  await pressButton(page, 'March: 20.00 t fuel, 1 report');
  await expect(findButton(page, /At sea · /)).toHaveCount(1);
  await pressButton(page, /At sea · /);

  await expect(page.getByRole('heading', {name: '31 Mar 2026, 23:30 UTC'})).toBeVisible();
});

test('December lists the January report that is split into it', async ({page}) => {
  const {admin, voyage} = await createFleet({departureTime: '2025-12-30T06:00:00Z'});
  await createReport(admin, voyage, {reportTime: '2025-12-31T06:00:00Z'});
  await createReport(admin, voyage, {reportTime: '2026-01-01T06:00:00Z'});
  await signIn(page, admin);
  await openDcsDetail(page, 2025);
  await expect(findText(page, '75 % counts in 2025')).toBeVisible();

  await pressButton(page, /^December: 35.00 t fuel/);

  await expect(findButton(page, /At sea · /)).toHaveCount(2);
  await expect(findText(page, '75 % of the report of 1 Jan 2026, 06:00 UTC')).toBeVisible();
});

test('a vessel of 4,999 GT is not in scope of DCS', async ({page}) => {
  const {admin, voyage} = await createFleet(VOYAGE, {grossTonnage: 4999});
  await createReport(admin, voyage, {reportTime: '2026-03-02T12:00:00Z'});
  await signIn(page, admin);
  await openCompliance(page, 2026);

  await expect(findButton(page, 'IMO DCS Not in scope')).toBeVisible();
});

test('a year with no reports shows no figures and no export', async ({page}) => {
  const {admin} = await createFleet(VOYAGE);
  await signIn(page, admin);
  await openCompliance(page, new Date().getUTCFullYear());

  await expect(findText(page, 'No data for this year')).toBeVisible();
  await expect(findButton(page, /^(IMO DCS|Export)/)).toBeHidden();
});

test('an offline result keeps its figures and names the unsent report', async ({page}) => {
  const {officer, voyage} = await createFleet(VOYAGE);
  await createReport(officer, voyage, {reportTime: '2026-03-02T12:00:00Z'});
  await signIn(page, officer);
  await openCompliance(page, 2026);
  await goOffline(page);
  await fileReport(page);

  await restartOffline(page);
  await openCompliance(page, 2026);

  await expect(findLabel(page, '62.28 t CO₂')).toBeVisible();
  await expect(findText(page, '1 unsent report or voyage is not counted yet.')).toBeVisible();
});
