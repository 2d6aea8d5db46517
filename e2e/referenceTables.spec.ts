import {expect, type Page, test} from '@playwright/test';

import {
  answerDialog,
  chooseOption,
  chooseYear,
  fillFields,
  findButton,
  findLabel,
  findText,
  openTab,
  openVessel,
  pressButton,
} from './support/appActions';
import {openSettings} from './support/settingsActions';
import {callApi, createFleet, createReport, type TestUser} from './support/testApi';
import type {CiiReference, CiiReferenceRow} from '../src/api/generated';

/** Signs in the admin of a bulk carrier whose 2025 has 20 t HFO and the rating A. */
async function openTable(page: Page, name: RegExp, {isLocked = false} = {}) {
  const {admin, vessel, voyage} = await createFleet({departureTime: '2025-06-01T00:00:00Z'});
  await createReport(admin, voyage, {reportTime: '2025-06-02T00:00:00Z'});
  if (isLocked) {
    await callApi(admin, 'PUT', '/locks', {vesselId: vessel.id, year: 2025, isLocked});
  }
  await openSettings(page, admin, name);
  return admin;
}

async function openResultsFromTable(page: Page) {
  await pressButton(page, 'Back');
  await openTab(page, 'Fleet');
  await openVessel(page);
  await openTab(page, 'Compliance');
  await chooseYear(page, 2025);
}

async function getRows(admin: TestUser, shipType?: string) {
  const {rows} = await callApi<CiiReference>(admin, 'GET', '/cii-reference');
  return rows.filter(row => !shipType || row.shipType === shipType);
}

async function updateTankerRow(admin: TestUser, changes: Partial<CiiReferenceRow>) {
  const rows = (await getRows(admin)).map(row =>
    row.shipType === 'tanker' ? {...row, ...changes} : row,
  );
  await callApi(admin, 'PUT', '/cii-reference', {rows});
}

async function openFirstRow(page: Page, name: string) {
  await page.getByRole('group', {name, exact: true}).getByRole('button').first().click();
}

async function saveForm(page: Page, textsByLabel: Record<string, string> = {}) {
  await fillFields(page, textsByLabel);
  await pressButton(page, /^Save /);
}

async function expectVersion(page: Page, version: number) {
  await expect(findText(page, `Version ${version} · in use`)).toBeVisible();
}

test.describe('emission factors', () => {
  test('a changed factor shows in the results at once', async ({page}) => {
    await openTable(page, /^Emission factors/);

    await pressButton(page, /^HFO/);
    await saveForm(page, {'CO₂ factor': '3,200'});
    await openResultsFromTable(page);

    await expect(findLabel(page, '64.00 t CO₂')).toBeVisible();
  });

  test('an added fuel does not replace the fuel whose identifier its name gives', async ({
    page,
  }) => {
    await openTable(page, /^Emission factors/);

    await pressButton(page, 'Add fuel');
    await saveForm(page, {'Fuel name': 'HFO 生物', 'CO₂ factor': '2.2'});

    await expect(findButton(page, /^HFO 生物 Added fuel .* 2\.200$/)).toBeVisible();
    await expect(findButton(page, /^HFO IMO default .* 3\.114$/)).toBeVisible();
  });

  test('a fuel name that is in use gets an error under its field', async ({page}) => {
    await openTable(page, /^Emission factors/);

    await pressButton(page, 'Add fuel');
    await saveForm(page, {'Fuel name': ' methanol', 'CO₂ factor': '1'});

    await expect(page.getByRole('alert')).toHaveText('Another fuel has this name');
  });

  test('restoring the IMO defaults adds a version and keeps the earlier ones', async ({page}) => {
    await openTable(page, /^Emission factors/);
    await pressButton(page, /^HFO/);
    await saveForm(page, {'CO₂ factor': '3.2'});

    await pressButton(page, 'Restore IMO defaults');
    await answerDialog(page, 'Restore');
    await pressButton(page, /^HFO IMO default .* 3\.114$/);

    await expectVersion(page, 3);
    await expect(findText(page, '3.200')).toBeVisible();
  });

  test('a factor that a locked year used is read-only and names the year', async ({page}) => {
    await openTable(page, /^Emission factors/, {isLocked: true});

    await pressButton(page, /^HFO/);

    await expect(findText(page, 'The locked year 2025 used these factors')).toBeVisible();
    await expect(findButton(page, 'Save fuel')).toBeHidden();
  });
});

test.describe('CII rows', () => {
  test('a changed row shows in the results at once', async ({page}) => {
    await openTable(page, /^CII reference/);

    await openFirstRow(page, 'Bulk carrier');
    await saveForm(page, {'Coefficient a': '2000'});
    await openResultsFromTable(page);

    await expect(page.getByRole('img', {name: 'CII rating E'})).toBeVisible();
  });

  test('boundaries that do not ascend get an error until either is corrected', async ({page}) => {
    await openTable(page, /^CII reference/);
    await openFirstRow(page, 'Bulk carrier');

    await saveForm(page, {'B up to (d2)': '1.1'});
    await expect(page.getByRole('alert')).toHaveText('Must be higher than the boundary before it');

    await fillFields(page, {'B up to (d2)': '1'});
    await expect(page.getByRole('alert')).toBeHidden();
  });

  test('a new basis applies to all rows of the type and keeps large coefficients', async ({
    page,
  }) => {
    const admin = await openTable(page, /^CII reference/);
    const initialRows = await getRows(admin, 'lng');

    await pressButton(page, /14,779\s×\s10¹⁰/);
    await page.getByRole('radio', {name: 'Gross tonnage'}).click();
    await expect(findText(page, 'also changes its 2 other rows to GT')).toBeVisible();
    await saveForm(page);

    await expectVersion(page, 2);
    expect(await getRows(admin, 'lng')).toEqual(
      initialRows.map(row => ({...row, capacityBasis: 'gt'})),
    );
  });

  test('a row can be added and removed', async ({page}) => {
    const admin = await openTable(page, /^CII reference/);

    await pressButton(page, 'Add row');
    await chooseOption(page, 'Ship type', 'Other');
    await fillFields(page, {'Coefficient a': '588', 'Exponent c': '0,3885', 'A up to (d1)': '.8'});
    await saveForm(page, {'B up to (d2)': '0.9', 'C up to (d3)': '1.1', 'D up to (d4)': '1.2'});
    await expectVersion(page, 2);
    expect(await getRows(admin, 'other')).toMatchObject([{exponentC: 0.3885}]);

    await openFirstRow(page, 'Other');
    await pressButton(page, 'Remove row');
    await answerDialog(page, 'Remove');
    await expect(findText(page, 'These are the IMO defaults')).toBeVisible();
  });

  test('a save keeps a concurrent change to another row', async ({page}) => {
    const admin = await openTable(page, /^CII reference/);
    await openFirstRow(page, 'Bulk carrier');

    await updateTankerRow(admin, {coefficientA: 6000});
    await saveForm(page, {'Coefficient a': '2000'});

    await expect(findButton(page, /a\s=\s2,000/)).toBeVisible();
    await expect(findButton(page, /a\s=\s6,000/)).toBeVisible();
  });

  test('a concurrent change to the same row is shown before it can be saved', async ({page}) => {
    const admin = await openTable(page, /^CII reference/);
    await openFirstRow(page, 'Tanker');
    await fillFields(page, {'Exponent c': '0.6'});

    await updateTankerRow(admin, {coefficientA: 6000});
    await saveForm(page);
    await expect(findText(page, 'Changed by someone else')).toBeVisible();
    await expect(findLabel(page, 'Coefficient a')).toHaveValue('6000');
    await saveForm(page);

    await expect(findButton(page, /a\s=\s6,000 · c\s=\s0\.6 /)).toBeVisible();
  });

  test('an earlier version stays readable after the IMO defaults are restored', async ({page}) => {
    await openTable(page, /^CII reference/);
    await openFirstRow(page, 'Bulk carrier');
    await saveForm(page, {'Coefficient a': '2000'});
    await pressButton(page, 'Restore IMO defaults');
    await answerDialog(page, 'Restore');
    await expect(findText(page, 'These are the IMO defaults')).toBeVisible();

    await pressButton(page, 'Versions');
    await page.getByRole('radio', {name: 'Version 2'}).click();

    await expect(findText(page, /a\s=\s2,000/)).toBeVisible();
    await expect(findButton(page, 'Add row')).toBeHidden();
  });
});

test.describe('CII reduction factors', () => {
  test('a year can be added to all rows and removed', async ({page}) => {
    await openTable(page, /^CII reference/);

    await pressButton(page, 'Add year');
    await saveForm(page, {Year: '2031', Reduction: '24,125'});
    await pressButton(page, /^2031: 24\.125\s%$/);
    await pressButton(page, 'Remove year');
    await answerDialog(page, 'Remove');

    await expect(findText(page, 'These are the IMO defaults')).toBeVisible();
  });

  test('factors that differ between rows are replaced only after a confirmation', async ({
    page,
  }) => {
    const admin = await openTable(page, /^Emission factors/);
    await updateTankerRow(admin, {reductionPercentByYear: {2025: 15, 2026: 20}});
    await pressButton(page, 'Back');
    await pressButton(page, /^CII reference/);

    await pressButton(page, '2025: Varies');
    await saveForm(page, {Reduction: '10'});
    await answerDialog(page, 'Replace all');

    await expect(findButton(page, /^2025: 10\s%$/)).toBeVisible();
    await expect(findButton(page, '2026: Varies')).toBeVisible();
  });
});
