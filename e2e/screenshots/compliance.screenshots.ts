import {expect, type Page, test} from '@playwright/test';

import {DEMO_LOGINS} from '../../server/dev/demo-logins';
import {
  chooseYear,
  findButton,
  findText,
  goOffline,
  pressButton,
  signIn,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {openCompliance} from '../support/complianceActions';
import {API_URL} from '../support/environment';
import {createFleet, createReport} from '../support/testApi';

const LAST_YEAR = new Date().getUTCFullYear() - 1;
const FULL_LENGTH = {isFullLength: true};
const LONG_NAME = 'Kronprinsesse Ingrid Alexandra of Kristiansund and Ålesund V';

async function captureDetail(page: Page, cardTitle: RegExp, name: string) {
  await pressButton(page, cardTitle);
  await captureScreen(page, name, FULL_LENGTH);
  await pressButton(page, 'Back');
}

test('results of a full year', async ({page}) => {
  await signIn(page, DEMO_LOGINS.admin);
  await openCompliance(page, LAST_YEAR, 'Aurora Bay');
  await captureScreen(page, 'compliance');
  await pressButton(page, /^March: /);
  await captureScreen(page, 'compliance-full', FULL_LENGTH);
  await captureDetail(page, /^EU ETS/, 'ets-detail');
  await captureDetail(page, /^Carbon intensity/, 'cii-detail');
  await pressButton(page, /^IMO DCS/);
  await captureScreen(page, 'dcs-detail');
  await captureScreen(page, 'dcs-detail-full', FULL_LENGTH);
  await pressButton(page, /^December: /);
  await expect(findText(page, 'Split at New Year.')).toBeVisible();
  await captureScreen(page, 'month-reports');
});

test('results of other vessels, for a viewer', async ({page}) => {
  await signIn(page, DEMO_LOGINS.viewer);
  for (const [vesselName, year, name] of [
    ['Baltic Tern', LAST_YEAR - 1, 'locked'],
    ['Fjord Spirit', LAST_YEAR, 'lng'],
    ['Halden Trader', LAST_YEAR, 'corrective-plan'],
    ['Polar Surveyor', LAST_YEAR, 'reference-missing'],
    ['Skagen Lass', LAST_YEAR, 'not-in-scope'],
    ['Nordkapp Star', LAST_YEAR + 1, 'current-year'],
    ['Vega Dawn', LAST_YEAR, 'no-data'],
  ] as const) {
    await openCompliance(page, year, vesselName);
    await captureScreen(page, `compliance-${name}`, FULL_LENGTH);
    await pressButton(page, 'Back');
  }
});

test('loading and offline results', async ({page}) => {
  await signIn(page, DEMO_LOGINS.officer);
  await openCompliance(page, LAST_YEAR, 'Aurora Bay');
  const complianceUrl = `${API_URL}/compliance?*`;
  let releaseRequest = () => {};
  const release = new Promise<void>(resolve => (releaseRequest = resolve));
  await page.route(complianceUrl, route => release.then(() => route.abort()));
  await chooseYear(page, LAST_YEAR - 1);
  await captureScreen(page, 'compliance-loading');
  await goOffline(page);
  releaseRequest();
  await expect(findText(page, 'No connection')).toBeVisible();
  await captureScreen(page, 'compliance-error');
  await chooseYear(page, LAST_YEAR);
  await captureScreen(page, 'compliance-offline');
  await pressButton(page, /^IMO DCS/);
  await captureScreen(page, 'dcs-detail-offline');
});

test('results of an incomplete log', async ({page}) => {
  const {admin, voyage} = await createFleet(
    {departureTime: '2023-12-01T06:00:00Z', arrivalPort: null},
    {name: LONG_NAME},
  );
  const idleReport = {status: 'at_anchor', distanceNm: 0, hoursSteamed: 0} as const;
  await createReport(admin, voyage, {...idleReport, reportTime: '2023-12-02T12:00:00Z'});
  for (const month of [1, 2, 3, 4, 6, 7, 8]) {
    for (const day of [10, 20]) {
      await createReport(admin, voyage, {
        reportTime: `2025-0${month}-${day}T12:00:00Z`,
        distanceNm: month === 3 ? 4 : 180 + month * 6,
        hoursSteamed: month === 8 ? 2 : 24,
      });
    }
  }
  await signIn(page, admin);
  await openCompliance(page, 2023, 'Kronprinsesse');
  await captureScreen(page, 'compliance-before-2024', FULL_LENGTH);
  await chooseYear(page, 2025);
  await expect(findButton(page, /^Provisional/)).toBeVisible();
  await captureScreen(page, 'compliance-provisional', FULL_LENGTH);
  await pressButton(page, /^IMO DCS/);
  await pressButton(page, /^Gaps between reports/);
  await captureScreen(page, 'dcs-detail-grouped', FULL_LENGTH);
});
