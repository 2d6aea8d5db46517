import {expect, type Page, test} from '@playwright/test';

import {
  fillFields,
  findButton,
  findLabel,
  findText,
  goOffline,
  openSecondDevice,
  openVessel,
  pressButton,
  signIn,
} from './support/appActions';
import {
  confirmLock,
  lockYear,
  openCompliance,
  openDcsDetail,
  openPeriodLocks,
} from './support/complianceActions';
import {API_URL} from './support/environment';
import {fileReport} from './support/reportActions';
import {callApi, createFleet, createReport, listReports, type TestUser} from './support/testApi';
import type {PeriodLock} from '../src/api/generated';

/** A fleet whose officer filed one report, with 20 t HFO, at noon on 31 December 2025. */
async function createReportedFleet() {
  const fleet = await createFleet({departureTime: '2025-12-20T12:00:00Z'});
  await createReport(fleet.officer, fleet.voyage, {reportTime: '2025-12-31T12:00:00Z'});
  return fleet;
}

async function openLockConfirmation(page: Page) {
  await openDcsDetail(page, 2025);
  await pressButton(page, 'Review and lock 2025');
  await expect(findText(page, 'What will be frozen')).toBeVisible();
}

function listLocks(admin: TestUser) {
  return callApi<PeriodLock[]>(admin, 'GET', '/locks?year=2025');
}

test('acceptance check 8: Period lock', async ({page, browser}) => {
  const {admin, officer, vessel} = await createReportedFleet();
  await signIn(page, officer);
  await openVessel(page);
  await pressButton(page, /At sea · /);
  await pressButton(page, 'Edit report');
  await fillFields(page, {Distance: '250'});

  const adminPage = await openSecondDevice(browser);
  await signIn(adminPage, admin);
  await openLockConfirmation(adminPage);
  await confirmLock(adminPage, 2025);
  await adminPage.context().close();
  await pressButton(page, 'Save report');

  await expect(findText(page, 'Period locked')).toBeVisible();
  expect(await listReports(admin, vessel)).toMatchObject([{distanceNm: 288}]);
});

test('an officer who opens a locked report sees who locked it and cannot edit it', async ({
  page,
}) => {
  const {admin, officer, vessel} = await createReportedFleet();
  await lockYear(admin, vessel, 2025);
  await signIn(page, officer);
  await openVessel(page);

  await pressButton(page, /At sea · /);

  await expect(findText(page, /^Period locked.* by Ada Lindqvist on /)).toBeVisible();
  await expect(findButton(page, /^(Edit|Delete) report$/)).toBeHidden();
});

test('an admin locks a year from Settings', async ({page}) => {
  const {admin} = await createReportedFleet();
  await signIn(page, admin);
  await openPeriodLocks(page, 2025);

  await pressButton(page, 'Test Carrier No findings');
  await confirmLock(page, 2025);

  await expect(findButton(page, /^Test Carrier Locked by Ada Lindqvist on /)).toBeVisible();
});

test('the confirmation lists the open findings and leads to them', async ({page}) => {
  const {admin, voyage} = await createReportedFleet();
  await createReport(admin, voyage, {reportTime: '2025-12-28T12:00:00Z'});
  await signIn(page, admin);
  await openPeriodLocks(page, 2025);

  await pressButton(page, 'Test Carrier 1 finding');
  await expect(findText(page, 'Gaps between reports')).toBeVisible();
  await pressButton(page, 'Check the findings first');

  await expect(findButton(page, /^72 h without a report/)).toBeVisible();
});

test('the confirmation includes a report that arrived after the DCS screen loaded', async ({
  page,
}) => {
  const {admin, voyage} = await createReportedFleet();
  await signIn(page, admin);
  await openDcsDetail(page, 2025);
  await expect(findText(page, 'No report covers the end of 2025.')).toBeVisible();
  await createReport(admin, voyage, {reportTime: '2026-01-01T12:00:00Z'});

  await pressButton(page, 'Review and lock 2025');

  await expect(findLabel(page, 'HFO 30.00 t')).toBeVisible();
  await expect(findText(page, 'A report covers the end of 2025.')).toBeVisible();
});

test('a report that arrives during the confirmation prevents the lock until it is reviewed', async ({
  page,
}) => {
  const {admin, voyage} = await createReportedFleet();
  await signIn(page, admin);
  await openLockConfirmation(page);
  await createReport(admin, voyage, {reportTime: '2025-12-30T12:00:00Z'});

  await pressButton(page, 'Lock 2025');

  await expect(findText(page, 'The figures have just changed')).toBeVisible();
  await expect(findLabel(page, 'HFO 40.00 t')).toBeVisible();
  expect(await listLocks(admin)).toMatchObject([{isLocked: false}]);
  await confirmLock(page, 2025);
});

test('the confirmation warns of unsent records on this phone', async ({page}) => {
  const {admin} = await createReportedFleet();
  await signIn(page, admin);
  await page.route(`${API_URL}/noon-reports`, route => route.abort());
  await openVessel(page);
  await fileReport(page);
  await pressButton(page, 'Back');

  await openLockConfirmation(page);

  await expect(findText(page, 'This phone has 1 unsent report or voyage')).toBeVisible();
});

test('the confirmation shows no cached figures offline', async ({page}) => {
  const {admin} = await createReportedFleet();
  await signIn(page, admin);
  await openDcsDetail(page, 2025);
  await goOffline(page);

  await pressButton(page, 'Review and lock 2025');

  await expect(findText(page, 'No connection')).toBeVisible();
  await expect(findButton(page, 'Lock 2025')).toBeHidden();
});

test('unlocking needs a reason, which the audit log keeps', async ({page}) => {
  const {admin, vessel} = await createReportedFleet();
  await lockYear(admin, vessel, 2025);
  await signIn(page, admin);
  await openPeriodLocks(page, 2025);
  await pressButton(page, /^Test Carrier/);

  await fillFields(page, {Reason: '  '});
  await pressButton(page, 'Unlock 2025');
  await expect(findText(page, 'Say why you are unlocking the year')).toBeVisible();
  await fillFields(page, {Reason: 'The verifier found a typo'});
  await pressButton(page, 'Unlock 2025');

  await expect(findText(page, '0 of 1 vessel locked')).toBeVisible();
  const auditPage = await callApi(admin, 'GET', `/audit?vessel=${vessel.id}&limit=1`);
  expect(JSON.stringify(auditPage)).toContain('The verifier found a typo');
});

test('a report across New Year marks the locked year as changed and keeps its figures', async ({
  page,
}) => {
  const {admin, officer, vessel} = await createReportedFleet();
  await lockYear(admin, vessel, 2025);
  await signIn(page, officer);
  await openCompliance(page, 2025);
  await expect(findText(page, /^Locked by Ada Lindqvist on /)).toBeVisible();
  await expect(findText(page, 'Changed since lock')).toBeHidden();

  await fileReport(page);

  await expect(findText(page, 'Changed since lock')).toBeVisible();
  await expect(findLabel(page, '62.28 t CO₂')).toBeVisible();
});

test('the list renders only the visible part of 500 vessels, and searches all of them', async ({
  page,
}) => {
  const {admin} = await createReportedFleet();
  await page.route(`${API_URL}/locks?*`, async route => {
    const response = await route.fetch();
    const [lock] = await response.json();
    const json = Array.from({length: 500}, (_, index) => ({
      ...lock,
      vesselId: `${index}`,
      vesselName: `Tern ${index + 1}`,
    }));
    await route.fulfill({response, json});
  });
  await signIn(page, admin);

  await openPeriodLocks(page, 2025);

  await expect(findButton(page, /^Tern 1 /)).toBeVisible();
  expect(await findButton(page, /^Tern/).count()).toBeLessThan(50);
  await fillFields(page, {'Vessel name': 'tern 500'});
  await expect(findButton(page, /^Tern 500 /)).toBeVisible();
});
