import {expect, type Page, test} from '@playwright/test';

import {findButton, findLabel, findText, pressButton, signIn} from './support/appActions';
import {openCompliance} from './support/complianceActions';
import {callApi, createFleet, createReport} from './support/testApi';
import type {NoonReportInput, VesselInput} from '../src/api/generated';

/** For the default 82,000 dwt bulk carrier, an attained CII of 3.7343. */
const REPORT: Partial<NoonReportInput> = {
  reportTime: '2026-03-02T12:00:00Z',
  distanceNm: 600,
  fuelConsumptions: [{fuelType: 'HFO', consumer: 'main_engine', tonnes: 59}],
};

async function createLog(reports: Partial<NoonReportInput>[], vessel: Partial<VesselInput> = {}) {
  const {admin, voyage} = await createFleet({departureTime: '2025-03-01T12:00:00Z'}, vessel);
  for (const overrides of reports) {
    await createReport(admin, voyage, {...REPORT, ...overrides});
  }
  return admin;
}

async function openResult(page: Page, ...logArguments: Parameters<typeof createLog>) {
  await signIn(page, await createLog(...logArguments));
  await openCompliance(page, 2026);
}

test('acceptance check 7: CII rating', async ({page}) => {
  // 60 t × 3.114 × 10⁶ ÷ (100,000 dwt × 300 nm) = 6.228, which the default table rates E.
  const admin = await createLog(
    [{distanceNm: 300, fuelConsumptions: [{fuelType: 'HFO', consumer: 'main_engine', tonnes: 60}]}],
    {deadweightTonnes: 100_000},
  );
  const row = {
    shipType: 'bulk',
    capacityBasis: 'dwt',
    minCapacity: 0,
    coefficientA: 6.228,
    exponentC: 0,
    ratingBoundaries: [0.86, 0.94, 1.06, 1.18],
    reductionPercentByYear: {2026: 0},
  };
  await callApi(admin, 'PUT', '/cii-reference', {rows: [row]});
  await signIn(page, admin);
  await openCompliance(page, 2026);

  await expect(findLabel(page, 'Attained 6.23')).toBeVisible();
  await expect(findLabel(page, 'Required 6.23')).toBeVisible();
  await expect(findLabel(page, 'CII rating C')).toBeVisible();
});

test('touching a month of the chart shows its values', async ({page}) => {
  await openResult(page, [{}, {reportTime: '2026-05-02T12:00:00Z', distanceNm: 6}]);

  await findButton(page, /^May: /).tap();

  await expect(findText(page, 'May: 373.43')).toBeVisible();
  await expect(findText(page, '183.73 t CO₂ · 6 nm')).toBeVisible();
});

test('the detail screen shows the calculation', async ({page}) => {
  await openResult(page, [{}]);

  await pressButton(page, /^Carbon intensity/);

  await expect(findLabel(page, 'Attained 3.7343')).toBeVisible();
  await expect(findText(page, '183.73 t CO₂ × 1,000,000 ÷ (82,000 dwt × 600 nm)')).toBeVisible();
  await expect(findLabel(page, 'Required in 2026 3.7088')).toBeVisible();
  await expect(findText(page, 'MEPC.355(78) are not applied')).toBeVisible();
});

test('the detail screen rates earlier years and the years to 2030', async ({page}) => {
  await openResult(page, [{reportTime: '2025-03-02T12:00:00Z', distanceNm: 700}, {}]);

  await pressButton(page, /^Carbon intensity/);

  // 2026, then 2025, then 2027 to 2030.
  await expect(findLabel(page, /^CII rating/)).toHaveText(['C', 'A', 'C', 'D', 'D', 'D']);
});

test('rating E asks for a corrective action plan', async ({page}) => {
  await openResult(page, [{distanceNm: 300}]);

  await expect(findLabel(page, 'CII rating E')).toBeVisible();
  await expect(findText(page, 'Corrective action plan required')).toBeVisible();
});

test('a ship type with no reference row gets no rating', async ({page}) => {
  await openResult(page, [{}], {shipType: 'other'});

  await expect(findText(page, 'Reference data missing')).toBeVisible();
  await expect(findLabel(page, 'No CII rating')).toBeVisible();
});

test('a year with no distance gets no attained CII', async ({page}) => {
  await openResult(page, [{status: 'at_anchor', distanceNm: 0, hoursSteamed: 0}]);

  await expect(findText(page, 'No distance sailed')).toBeVisible();
  await expect(findLabel(page, 'Attained —')).toBeVisible();
});

test('the rating of a vessel of 4,999 GT is indicative', async ({page}) => {
  await openResult(page, [{}], {grossTonnage: 4999});

  await expect(findLabel(page, 'CII rating C')).toBeVisible();
  await expect(findText(page, 'Indicative')).toBeVisible();
});
