import {expect, test} from '@playwright/test';

import {DEMO_LOGINS} from '../../server/dev/demo-logins';
import {
  fillFields,
  findButton,
  findText,
  goOffline,
  openSignInPage,
  openTab,
  openVessel,
  pressButton,
  signIn,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {API_URL, PREVIEW_URL} from '../support/environment';
import {createAdmin, createFleet, createUser} from '../support/testApi';

test('sign-in', async ({page}) => {
  await page.goto(PREVIEW_URL);
  await expect(findButton(page, 'Continue with your account')).toBeVisible();
  await captureScreen(page, 'sign-in');
  const popup = await openSignInPage(page);
  await fillFields(popup, {Email: 'nobody@example.test', Password: 'incorrect-password'});
  await pressButton(popup, 'Sign in');
  await captureScreen(popup, 'sign-in-page-error');
  await popup.getByRole('link', {name: 'Create an account'}).click();
  await captureScreen(popup, 'sign-up-page');
  await popup.goto(popup.url().replace('/sign-up', '/sign-in'));
  await popup.getByRole('link', {name: 'Forgot your password?'}).click();
  await captureScreen(popup, 'reset-page');
});

test('company set-up', async ({page}) => {
  await signIn(page, await createUser());
  await fillFields(page, {'Invite code': 'ABCD2345'});
  await pressButton(page, 'Join company');
  await expect(findText(page, 'Invalid or expired code')).toBeVisible();
  await captureScreen(page, 'company-setup');
});

test('empty fleet and vessel form', async ({page}) => {
  await signIn(page, await createAdmin('Halden Shipping'));
  await captureScreen(page, 'fleet-empty');
  await pressButton(page, 'Add your first vessel');
  await fillFields(page, {
    'Vessel name': 'Aurora Bay',
    'IMO number': '9074728',
    Deadweight: '74,200',
  });
  await pressButton(page, /^Fuel types/);
  await page.getByRole('checkbox', {name: 'LNG'}).click();
  await captureScreen(page, 'vessel-form-fuels');
  await pressButton(page, 'Done');
  await pressButton(page, /^DCS particulars/);
  await pressButton(page, 'Save vessel');
  await captureScreen(page, 'vessel-form-errors', {isFullLength: true});
});

test('fleet of an admin', async ({page}) => {
  await signIn(page, DEMO_LOGINS.admin);
  await captureScreen(page, 'fleet');
  await fillFields(page, {'Name or IMO number': 'Titanic'});
  await captureScreen(page, 'fleet-no-match');
  await fillFields(page, {'Name or IMO number': 'Vega'});
  await openVessel(page, 'Vega Dawn');
  await captureScreen(page, 'reports-empty');
  await openTab(page, 'Voyages');
  await captureScreen(page, 'voyages-empty');
  await pressButton(page, 'Add noon report');
  await captureScreen(page, 'report-form-no-voyage');
});

test('fleet of an officer, offline', async ({page}) => {
  await signIn(page, DEMO_LOGINS.officer);
  await expect(findText(page, 'Your vessels')).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'fleet-officer-offline', {isFullLength: true});
});

test('fleet while loading and after a failure', async ({page}) => {
  await page.route(`${API_URL}/vessels`, () => {});
  await signIn(page, DEMO_LOGINS.viewer);
  await captureScreen(page, 'fleet-loading');
  await page.route(`${API_URL}/vessels`, route => route.abort());
  await page.reload();
  await expect(findText(page, 'No connection')).toBeVisible();
  await captureScreen(page, 'fleet-error');
});

test('long names', async ({page}) => {
  const {admin} = await createFleet(
    {departurePort: {name: 'Las Palmas de Gran Canaria', countryCode: 'ES', isEuPort: true}},
    {
      name: 'Her Majesty’s Exceptionally Long-Named Bulk Carrier Ægir III',
      shipType: 'combination_carrier',
    },
  );
  await signIn(page, admin);
  await captureScreen(page, 'fleet-long-name');
  await openVessel(page, 'Her Majesty');
  await openTab(page, 'Voyages');
  await captureScreen(page, 'vessel-long-name');
});
