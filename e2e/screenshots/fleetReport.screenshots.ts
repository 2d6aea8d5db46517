import {expect, test} from '@playwright/test';

import {calculateFleetTotals} from '../../core/compliance/yearFigures';
import {DEMO_LOGINS} from '../../server/dev/demo-logins';
import type {FleetReport} from '../../src/api/generated';
import {
  chooseYear,
  findButton,
  findText,
  goOffline,
  openTab,
  pressButton,
  signIn,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {API_URL} from '../support/environment';
import {savePdf} from '../support/exportActions';
import {createAdmin} from '../support/testApi';

const LAST_YEAR = new Date().getUTCFullYear() - 1;
const REPORT_URL = `${API_URL}/fleet-report*`;

function repeatVessels(report: FleetReport, vesselCount: number): FleetReport {
  const vessels = Array.from({length: vesselCount}, () => report.vessels)
    .flat()
    .slice(0, vesselCount)
    .map((row, index) => ({
      ...row,
      vesselId: String(index),
      name: `${row.name} ${index}`,
      ...(index === 0 && {
        name: 'Her Majesty’s Exceptionally Long-Named Bulk Carrier Ægir III',
        co2Tonnes: 288_888,
        etsTaxableTonnes: 188_888,
        isLocked: true,
        hasChangedSinceLock: true,
      }),
    }));
  return {...report, vessels, totals: calculateFleetTotals(vessels)};
}

test('fleet report', async ({page}) => {
  await signIn(page, DEMO_LOGINS.viewer);
  await openTab(page, 'Fleet report');
  await chooseYear(page, LAST_YEAR);
  await expect(findText(page, 'CII ratings')).toBeVisible();
  await captureScreen(page, 'fleet-report');
  await captureScreen(page, 'fleet-report-full', {isFullLength: true});
  await pressButton(page, 'Export fleet report');
  await captureScreen(page, 'fleet-report-export');
  await savePdf(page, 'screenshots/fleet-report.pdf');
  await chooseYear(page, LAST_YEAR - 1);
  await pressButton(page, /^Sort by CII/);
  await goOffline(page);
  await captureScreen(page, 'fleet-report-locked-offline');
});

test('fleet report of 500 vessels', async ({page}) => {
  await page.route(REPORT_URL, async route => {
    const response = await route.fetch();
    await route.fulfill({response, json: repeatVessels(await response.json(), 500)});
  });
  await signIn(page, DEMO_LOGINS.admin);
  await openTab(page, 'Fleet report');
  await chooseYear(page, LAST_YEAR);
  await expect(findText(page, 'CII ratings')).toBeVisible();
  await captureScreen(page, 'fleet-report-500');
  expect(await findButton(page, /; CO₂ /).count()).toBeLessThan(50);
  await pressButton(page, 'Export fleet report');
  await savePdf(page, 'screenshots/fleet-report-500.pdf');
});

test('fleet report while empty, loading and after a failure', async ({page}) => {
  await signIn(page, await createAdmin());
  await page.route(REPORT_URL, () => {}, {times: 1});
  await openTab(page, 'Fleet report');
  await captureScreen(page, 'fleet-report-loading');
  await page.route(REPORT_URL, route => route.abort());
  await chooseYear(page, LAST_YEAR);
  await expect(findText(page, 'No connection')).toBeVisible();
  await captureScreen(page, 'fleet-report-error');
  await page.unroute(REPORT_URL);
  await page.reload();
  await openTab(page, 'Fleet report');
  await expect(findText(page, 'No data for this year')).toBeVisible();
  await captureScreen(page, 'fleet-report-empty');
});
