import {expect, test} from '@playwright/test';

import {DEMO_LOGINS} from '../../server/dev/demo-logins';
import {
  fillFields,
  findText,
  goOffline,
  goOnline,
  openTab,
  openVessel,
  pressButton,
  signIn,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {attachPhoto, fileReport, ROUTINE_REPORT, saveReport} from '../support/reportActions';
import {callApi, createFleet, createReport, getPastTime} from '../support/testApi';

test('voyages and reports of the demo fleet', async ({page}) => {
  await signIn(page, DEMO_LOGINS.admin);
  await openVessel(page, 'Aurora Bay');
  await captureScreen(page, 'reports');
  await pressButton(page, /At sea · /);
  await captureScreen(page, 'report-detail', {isFullLength: true});
  await pressButton(page, 'Delete report');
  await captureScreen(page, 'report-delete-confirmation');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Back');
  await openTab(page, 'Voyages');
  await captureScreen(page, 'voyages');
  await pressButton(page, 'Close voyage');
  await captureScreen(page, 'voyage-form-closing', {isFullLength: true});
  await pressButton(page, 'Close');
  await pressButton(page, 'New voyage');
  await pressButton(page, 'Save voyage');
  await captureScreen(page, 'voyage-form-earlier-open', {isFullLength: true});
});

test('report form, queue and photos', async ({page}) => {
  const {admin, officer, voyage} = await createFleet({}, {name: 'Aurora Bay'});
  for (const [dayCount, tonnes] of [
    [7, 902],
    [6, 882],
    [4, 857],
    [3, 837],
  ]) {
    const remainingOnBoard = [
      {fuelType: 'HFO', tonnes},
      {fuelType: 'MDO_MGO', tonnes: 118.4},
    ];
    await createReport(officer, voyage, {reportTime: getPastTime(dayCount), remainingOnBoard});
  }
  await signIn(page, officer);
  await openVessel(page, 'Aurora Bay');
  await pressButton(page, 'Add noon report');
  await fillFields(page, {Distance: '900', 'Latitude degrees': '95', 'HFO main engine': '1,200'});
  await pressButton(page, 'Save report');
  await captureScreen(page, 'report-form-errors');
  await fillFields(page, {
    ...ROUTINE_REPORT,
    'Latitude minutes': '14.5',
    'Longitude degrees': '017',
    'Longitude minutes': '48.0',
    'MDO/MGO auxiliary': '',
    'MDO/MGO remaining on board': '116.4',
    'HFO remaining on board': '812',
  });
  await attachPhoto(page);
  await page.context().grantPermissions([]);
  await pressButton(page, 'Take photo');
  await captureScreen(page, 'report-form-full', {isFullLength: true});
  await fillFields(page, {'MDO/MGO auxiliary': '2', Cargo: '74200'});
  await captureScreen(page, 'report-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Finish your draft report');
  await captureScreen(page, 'report-form-draft');

  await goOffline(page);
  await saveReport(page);
  await fileReport(page);
  await captureScreen(page, 'reports-pending');
  await createReport(admin, voyage, {reportTime: getPastTime(2)});
  await pressButton(page, 'View unsent items');
  await captureScreen(page, 'sync-waiting');
  await goOnline(page);
  await expect(findText(page, 'Send again')).toBeVisible();
  await captureScreen(page, 'sync-failed');
  await pressButton(page, 'Back');
  await pressButton(page, /Not sent/);
  await captureScreen(page, 'report-detail-failed', {isFullLength: true});
  await pressButton(page, 'Open photo 1');
  await captureScreen(page, 'photo-viewer');
});

test('locked records', async ({page}) => {
  const {admin, officer, vessel, voyage} = await createFleet({
    departureTime: '2025-03-01T06:00:00Z',
    arrivalTime: '2025-03-20T06:00:00Z',
  });
  await createReport(officer, voyage, {reportTime: '2025-03-02T12:00:00Z'});
  await callApi(admin, 'PUT', '/locks', {vesselId: vessel.id, year: 2025, isLocked: true});
  await signIn(page, officer);
  await openVessel(page);
  await pressButton(page, /At sea · /);
  await captureScreen(page, 'report-detail-locked');
  await pressButton(page, 'Back');
  await pressButton(page, /^Current voyage/);
  await captureScreen(page, 'voyage-locked');
});
