import {expect, test} from '@playwright/test';

import type {CiiReference} from '../../src/api/generated';
import {findText, goOffline, openTab, openVessel, pressButton, signIn} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {API_URL} from '../support/environment';
import {callApi, createFleet, createReport} from '../support/testApi';

async function createAuditedCompany() {
  const {admin, officer, vessel, voyage} = await createFleet(
    {departureTime: '2025-06-01T12:00:00Z'},
    {name: 'Her Majesty’s Exceptionally Long-Named Bulk Carrier Ægir III'},
  );
  const {id, version} = await createReport(officer, voyage, {reportTime: '2025-06-02T12:00:00Z'});
  const duplicate = await createReport(officer, voyage, {reportTime: '2025-06-02T12:05:00Z'});
  const {rows} = await callApi<CiiReference>(admin, 'GET', '/cii-reference');
  const period = {vesselId: vessel.id, year: 2025};
  await callApi(admin, 'PUT', '/cii-reference', {
    rows: rows
      .slice(1)
      .map(row => ({...row, reductionPercentByYear: {...row.reductionPercentByYear, 2031: 24}})),
  });
  await callApi(admin, 'DELETE', `/noon-reports/${duplicate.id}`);
  await callApi(admin, 'PUT', '/locks', {...period, isLocked: true});
  await callApi(admin, 'PUT', '/locks', {...period, isLocked: false, reason: 'Late delivery note'});
  await callApi(admin, 'PATCH', `/noon-reports/${id}`, {
    version,
    distanceNm: 290,
    longitude: 15,
    remarks: 'Corrected from the deck log',
    fuelConsumptions: [{fuelType: 'HFO', consumer: 'main_engine', tonnes: 25}],
    remainingOnBoard: [{fuelType: 'MDO_MGO', tonnes: 118.4}],
  });
  return admin;
}

test('audit log', async ({page}) => {
  await signIn(page, await createAuditedCompany());
  await openTab(page, 'Settings');
  await pressButton(page, /^Audit log/);
  await expect(findText(page, 'unlocked 2025')).toBeVisible();
  await captureScreen(page, 'audit-log');
  await pressButton(page, /edited the noon report/);
  await pressButton(page, /deleted the noon report/);
  await captureScreen(page, 'audit-log-expanded', {isFullLength: true});
  await pressButton(page, 'Filter by vessel');
  await captureScreen(page, 'audit-log-filter');
  await page.route(`${API_URL}/audit*`, () => {});
  await page.getByRole('radio', {name: 'Her Majesty'}).click();
  await captureScreen(page, 'audit-log-loading');
});

test('history of a report, and both views offline', async ({page}) => {
  await signIn(page, await createAuditedCompany());
  await openVessel(page, 'Her Majesty');
  await pressButton(page, /At sea · 12:00 UTC/);
  await expect(findText(page, 'Edited by Ada Lindqvist')).toBeVisible();
  await captureScreen(page, 'report-history', {isFullLength: true});
  await goOffline(page);
  await pressButton(page, 'Back');
  await pressButton(page, /At sea · 12:00 UTC/);
  await expect(findText(page, 'This history may be incomplete.')).toBeVisible();
  await captureScreen(page, 'report-history-offline', {isFullLength: true});
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await pressButton(page, /^Audit log/);
  await expect(findText(page, 'No connection')).toBeVisible();
  await captureScreen(page, 'audit-log-offline');
});
