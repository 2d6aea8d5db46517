import {expect, test} from '@playwright/test';

import {DEMO_LOGINS} from '../../server/dev/demo-logins';
import type {CiiReference} from '../../src/api/generated';
import {fillFields, findText, goOffline, pressButton} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {openSettings} from '../support/settingsActions';
import {callApi, createAdmin} from '../support/testApi';

test('emission factors of the demo fleet', async ({page}) => {
  await openSettings(page, DEMO_LOGINS.admin, /^Emission factors/);
  await captureScreen(page, 'factors');
  await pressButton(page, /^HFO/);
  await captureScreen(page, 'factor-locked');
  await pressButton(page, 'Close');
  await goOffline(page);
  await pressButton(page, 'Add fuel');
  await fillFields(page, {'CO₂ factor': '31.14'});
  await pressButton(page, 'Save fuel');
  await captureScreen(page, 'factor-form-errors-offline');
});

test('changed emission factors', async ({page}) => {
  const admin = await createAdmin();
  await callApi(admin, 'PUT', '/factors', {
    factors: [
      {fuelType: 'HFO', name: 'Heavy fuel oil, ISO 8217 grades RME–RMK', co2Factor: 3.1144},
      {fuelType: 'B30', name: 'Biofuel B30', co2Factor: 2.2},
    ],
  });
  await openSettings(page, admin, /^Emission factors/);
  await captureScreen(page, 'factors-changed', {isFullLength: true});
  await pressButton(page, /^Heavy fuel oil/);
  await captureScreen(page, 'factor-form', {isFullLength: true});
});

test('default CII table and row form', async ({page}) => {
  await openSettings(page, DEMO_LOGINS.admin, /^CII reference/);
  await expect(findText(page, 'Reduction factors')).toBeVisible();
  await captureScreen(page, 'cii-reference');
  await findText(page, /9\.827/).evaluate(element => element.scrollIntoView({block: 'center'}));
  await captureScreen(page, 'cii-reference-rows');
  await pressButton(page, /14,779/);
  await page.getByRole('radio', {name: 'Gross tonnage'}).click();
  await fillFields(page, {'C up to (d3)': '0.9'});
  await pressButton(page, 'Save row');
  await captureScreen(page, 'cii-row-form-errors', {isFullLength: true});
});

test('changed CII table and its versions', async ({page}) => {
  const admin = await createAdmin();
  const {
    rows: [row, ...otherRows],
  } = await callApi<CiiReference>(admin, 'GET', '/cii-reference');
  const reductionPercentByYear = {...row?.reductionPercentByYear, 2026: 15};
  const rows = [{...row, coefficientA: 4800, reductionPercentByYear}, ...otherRows];
  await callApi(admin, 'PUT', '/cii-reference', {rows});
  await openSettings(page, admin, /^CII reference/);
  await captureScreen(page, 'cii-reference-changed');
  await pressButton(page, '2026: Varies');
  await captureScreen(page, 'cii-reduction-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Versions');
  await captureScreen(page, 'cii-reference-versions');
  await page.getByRole('radio', {name: 'Version 1'}).click();
  await captureScreen(page, 'cii-reference-earlier');
});

test('empty CII table', async ({page}) => {
  const admin = await createAdmin();
  await callApi(admin, 'PUT', '/cii-reference', {rows: []});
  await openSettings(page, admin, /^CII reference/);
  await captureScreen(page, 'cii-reference-empty');
  await pressButton(page, 'Add row');
  await captureScreen(page, 'cii-row-form-new');
});
