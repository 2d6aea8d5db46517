import {expect, type Page, test} from '@playwright/test';

import {findButton, findLabel, findText, pressButton, signIn} from './support/appActions';
import {openCompliance} from './support/complianceActions';
import {API_URL} from './support/environment';
import {createFleet, createReport, HAMBURG} from './support/testApi';
import type {NoonReportInput, VesselInput, VoyageInput} from '../src/api/generated';

/** 321.13 t × 3.114 = 1,000.00 t CO₂. */
const FUEL_FOR_1000_TONNES_CO2: NoonReportInput['fuelConsumptions'] = [
  {fuelType: 'HFO', consumer: 'main_engine', tonnes: 321.13},
];

/** Opens the result of a voyage that emits 1,000 t CO₂, by default from Rotterdam to Santos. */
async function openVoyageResult(
  page: Page,
  year: number,
  voyageOverrides: Partial<VoyageInput> = {},
  vesselOverrides: Partial<VesselInput> = {},
) {
  const times = {departureTime: `${year}-03-01T12:00:00Z`, arrivalTime: `${year}-03-02T12:00:00Z`};
  const {admin, voyage} = await createFleet({...times, ...voyageOverrides}, vesselOverrides);
  await createReport(admin, voyage, {
    reportTime: times.arrivalTime,
    fuelConsumptions: FUEL_FOR_1000_TONNES_CO2,
  });
  await signIn(page, admin);
  await openCompliance(page, year);
}

test('acceptance check 5: ETS, EU to non-EU voyage', async ({page}) => {
  await openVoyageResult(page, 2025);

  await expect(
    findLabel(page, /^In or out of EU · 50\s%: Emitted, t 1,000.00; In scope, t 500.00$/),
  ).toBeVisible();
  await expect(findLabel(page, 'CO₂ in scope 500.00 t')).toBeVisible();
  await expect(findLabel(page, '350.00 t CO₂ taxable')).toBeVisible();
});

test('acceptance check 6: ETS, intra-EU voyage', async ({page}) => {
  await openVoyageResult(page, 2026, {arrivalPort: HAMBURG});

  await expect(findLabel(page, '1,000.00 t CO₂ taxable')).toBeVisible();
});

test('the card adds other gases and deducts the ice class', async ({page}) => {
  await openVoyageResult(page, 2026, {arrivalPort: HAMBURG}, {iceClass: 'ia'});

  await expect(findLabel(page, 'Methane and nitrous oxide +15.77 t CO₂e')).toBeVisible();
  await expect(findLabel(page, 'Ice-class deduction −50.79 t CO₂e')).toBeVisible();
  await expect(findLabel(page, 'Allowances to surrender 964.98')).toBeVisible();
});

test('the detail screen gives the surrender date and opens a voyage from its share', async ({
  page,
}) => {
  await openVoyageResult(page, 2025);

  await pressButton(page, /^EU ETS/);
  await expect(findLabel(page, 'Surrender by 30 September 2026')).toBeVisible();
  await pressButton(page, /^Rotterdam → Santos.* 500.00 t Leaves the EU\/EEA, so half counts/);

  await expect(findButton(page, 'Save voyage')).toBeVisible();
});

test('a voyage with no arrival port makes the result provisional', async ({page}) => {
  await openVoyageResult(page, 2026, {arrivalPort: null, arrivalTime: null});

  await expect(findLabel(page, '500.00 t CO₂ taxable')).toBeVisible();
  await expect(findButton(page, /^Provisional/)).toBeVisible();
});

test('a year before 2024 is not in scope of EU ETS', async ({page}) => {
  await openVoyageResult(page, 2023);

  await expect(findText(page, 'EU ETS covers shipping from 2024')).toBeVisible();
  await expect(findLabel(page, /t CO₂ taxable$/)).toBeHidden();
});

test('a vessel of 4,999 GT is not in scope of EU ETS', async ({page}) => {
  await openVoyageResult(page, 2026, {}, {grossTonnage: 4999});

  await expect(findText(page, 'EU ETS applies to vessels of 5,000 GT or more')).toBeVisible();
  await expect(findLabel(page, /t CO₂ taxable$/)).toBeHidden();
});

test('the detail screen renders only the visible part of 1,500 legs', async ({page}) => {
  await page.route(`${API_URL}/compliance?*year=2025`, async route => {
    const response = await route.fetch();
    const json = await response.json();
    const [leg] = json.ets.voyages;
    json.ets.voyages = Array.from({length: 1500}, (_, index) => ({...leg, voyageId: `${index}`}));
    await route.fulfill({response, json});
  });
  await openVoyageResult(page, 2025);

  await pressButton(page, /^EU ETS/);

  await expect(findText(page, /^1,500$/)).toBeVisible();
  await expect(findText(page, 'so half counts')).toBeVisible();
  expect(await findButton(page, /so half counts/).count()).toBeLessThan(50);
});
