import {expect, test} from '@playwright/test';

import {DEMO_LOGINS} from '../../server/dev/demo-logins';
import {
  chooseYear,
  fillFields,
  findText,
  goOffline,
  openTab,
  pressButton,
  signIn,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {lockYear, openCompliance, openPeriodLocks} from '../support/complianceActions';
import {createFleet, createReport} from '../support/testApi';

const LAST_YEAR = new Date().getUTCFullYear() - 1;

test('period locks of the demo fleet', async ({page}) => {
  await signIn(page, DEMO_LOGINS.admin);
  await openPeriodLocks(page, LAST_YEAR);
  await captureScreen(page, 'period-locks');
  await pressButton(page, /^Aurora Bay/);
  await expect(findText(page, 'What will be frozen')).toBeVisible();
  await captureScreen(page, 'lock-confirmation', {isFullLength: true});
  await pressButton(page, 'Close');

  await chooseYear(page, LAST_YEAR + 1);
  await pressButton(page, /^Baltic Tern/);
  await expect(findText(page, 'has not ended')).toBeVisible();
  await captureScreen(page, 'lock-confirmation-current-year');
  await pressButton(page, 'Close');

  await chooseYear(page, LAST_YEAR - 1);
  await captureScreen(page, 'period-locks-locked');
  await pressButton(page, /^Aurora Bay/);
  await pressButton(page, `Unlock ${LAST_YEAR - 1}`);
  await captureScreen(page, 'unlock-form');
  await pressButton(page, 'Close');

  await goOffline(page);
  await pressButton(page, /^Aurora Bay/);
  await captureScreen(page, 'lock-form-offline');
  await pressButton(page, 'Close');
  await fillFields(page, {'Vessel name': 'Zephyr'});
  await captureScreen(page, 'period-locks-no-match');
});

test('a year that changed since its lock', async ({page}) => {
  const {admin, vessel, voyage} = await createFleet({departureTime: '2025-12-30T12:00:00Z'});
  await createReport(admin, voyage, {reportTime: '2025-12-31T12:00:00Z'});
  await lockYear(admin, vessel, 2025);
  await createReport(admin, voyage, {reportTime: '2026-01-01T12:00:00Z'});
  await signIn(page, admin);
  await openPeriodLocks(page, 2025);
  await captureScreen(page, 'period-locks-changed');
  await pressButton(page, 'Back');
  await openTab(page, 'Fleet');
  await openCompliance(page, 2025);
  await captureScreen(page, 'compliance-changed-since-lock');
});
