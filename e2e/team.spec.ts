import {expect, type Page, test} from '@playwright/test';

import {
  answerDialog,
  fillFields,
  findButton,
  findLabel,
  findText,
  openSecondDevice,
  openSignInPage,
  openVessel,
  pressButton,
  signIn,
} from './support/appActions';
import {openSettings} from './support/settingsActions';
import {
  callApi,
  createAdmin,
  createFleet,
  createLogin,
  createMember,
  createUser,
  createVessel,
  type Login,
} from './support/testApi';
import type {Invite, Profile} from '../src/api/generated';

async function openTeam(page: Page, admin: Login) {
  await openSettings(page, admin, /^Team/);
}

async function toggleVessel(page: Page, name: string) {
  await pressButton(page, /^Vessels: /);
  await page.getByRole('checkbox', {name}).click();
  await pressButton(page, 'Done');
}

async function changeRole(page: Page, memberName: RegExp, role: string) {
  await pressButton(page, memberName);
  await page.getByRole('radio', {name: role}).click();
  await pressButton(page, 'Save member');
}

async function redeemInvite(page: Page, code: string) {
  await fillFields(page, {'Invite code': code});
  await pressButton(page, 'Join company');
}

function readDisplayedCode(page: Page) {
  return findLabel(page, /^Code /).innerText();
}

/** The browser's counterpart of the app's return from the background. */
function simulateForeground(page: Page) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

function findFleetHeading(page: Page) {
  return page.getByRole('heading', {name: 'Fleet', exact: true});
}

test.describe('invites', () => {
  test('an officer signs up and joins with the code in lower case with spaces', async ({
    page,
    browser,
  }) => {
    const admin = await createAdmin();
    await createVessel(admin);
    await openTeam(page, admin);
    await pressButton(page, 'Invite someone');
    await toggleVessel(page, 'Test Carrier');
    await pressButton(page, 'Create invite code');
    const code = await readDisplayedCode(page);
    await pressButton(page, 'Done');

    const secondDevice = await openSecondDevice(browser);
    const popup = await openSignInPage(secondDevice);
    const {email, password} = createLogin();
    await popup.getByRole('link', {name: 'Create an account'}).click();
    await fillFields(popup, {Name: 'Nils Berg', Email: email, Password: password});
    await findButton(popup, 'Create account').click({noWaitAfter: true});
    await redeemInvite(secondDevice, ` ${code.toLowerCase()} `);

    await openVessel(secondDevice);
    await expect(findButton(secondDevice, 'Add noon report')).toBeVisible();
    await simulateForeground(page);
    await expect(findButton(page, /^Nils Berg .* Officer Test Carrier$/)).toBeVisible();
  });

  test('an officer’s invite needs a vessel', async ({page}) => {
    await openTeam(page, (await createFleet()).admin);

    await pressButton(page, 'Invite someone');
    await pressButton(page, 'Create invite code');

    await expect(findText(page, 'An officer needs at least one vessel')).toBeVisible();
  });

  test('the shared text names the company, the role and the code', async ({page}) => {
    const admin = await createAdmin();
    await callApi(admin, 'POST', '/invites', {role: 'viewer'});
    await openTeam(page, admin);
    await pressButton(page, /Expires/);
    const code = await readDisplayedCode(page);

    await pressButton(page, 'Share code');

    await expect(page.getByRole('alertdialog')).toContainText(
      new RegExp(`Join Test Shipping on Noonmark as viewer.*${code}`, 's'),
    );
  });

  test('a revoked code gets "Invalid or expired code"', async ({page, browser}) => {
    const admin = await createAdmin();
    const {code} = await callApi<Invite>(admin, 'POST', '/invites', {role: 'viewer'});
    await openTeam(page, admin);
    await pressButton(page, /Expires/);
    await pressButton(page, 'Revoke invite');
    await answerDialog(page, 'Revoke');
    await expect(findText(page, 'Just you so far')).toBeVisible();

    const secondDevice = await openSecondDevice(browser);
    await signIn(secondDevice, await createUser());
    await redeemInvite(secondDevice, code);

    await expect(findText(secondDevice, 'Invalid or expired code')).toBeVisible();
  });
});

test.describe('members', () => {
  test('the list shows a newly assigned vessel', async ({page}) => {
    const {admin} = await createFleet();
    await createVessel(admin, {name: 'Aurora Bay', imoNumber: '9176187'});
    await openTeam(page, admin);

    await pressButton(page, /^Omar Haddad/);
    await toggleVessel(page, 'Aurora Bay');
    await pressButton(page, 'Save member');

    await expect(findButton(page, /^Omar Haddad .* Aurora Bay, Test Carrier$/)).toBeVisible();
  });

  test('a member who is removed while using the app lands on company set-up', async ({
    page,
    browser,
  }) => {
    const {admin, officer} = await createFleet();
    const officerDevice = await openSecondDevice(browser);
    await signIn(officerDevice, officer);
    await openVessel(officerDevice);
    await openTeam(page, admin);

    await pressButton(page, /^Omar Haddad/);
    await pressButton(page, 'Remove from company');
    await answerDialog(page, 'Remove');
    await expect(findText(page, '1 member')).toBeVisible();
    await simulateForeground(officerDevice);

    await expect(findText(officerDevice, 'Welcome aboard')).toBeVisible();
  });

  test('an officer who becomes a viewer while using the app lands on a viewer’s Fleet', async ({
    page,
    browser,
  }) => {
    const {admin, officer} = await createFleet();
    const officerDevice = await openSecondDevice(browser);
    await signIn(officerDevice, officer);
    await openVessel(officerDevice);
    await openTeam(page, admin);

    await changeRole(page, /^Omar Haddad/, 'Viewer');
    await expect(findButton(page, /^Omar Haddad .* Viewer$/)).toBeVisible();
    await simulateForeground(officerDevice);

    await expect(findFleetHeading(officerDevice)).toBeVisible();
    await expect(officerDevice.getByRole('tab', {name: 'Fleet report'})).toBeVisible();
  });

  test('a demoted admin lands on Fleet at their next admin action', async ({page}) => {
    const admin = await createAdmin();
    const secondAdmin = await createMember(admin, 'admin');
    const {userId} = await callApi<Profile>(secondAdmin, 'GET', '/me');
    await openTeam(page, secondAdmin);
    await pressButton(page, 'Invite someone');
    await page.getByRole('radio', {name: 'Admin'}).click();

    await callApi(admin, 'PATCH', `/members/${userId}`, {role: 'viewer'});
    await pressButton(page, 'Create invite code');

    await expect(findFleetHeading(page)).toBeVisible();
  });

  test('the last admin can neither change their role nor leave', async ({page}) => {
    await openTeam(page, (await createFleet()).admin);

    await pressButton(page, /^Ada Lindqvist \(you\)/);

    await expect(findText(page, 'You are the only admin.')).toBeVisible();
    await expect(findButton(page, /^(Save member|Leave company)$/)).toHaveCount(0);
  });

  test('an admin can give up the role after promoting another member', async ({page}) => {
    await openTeam(page, (await createFleet()).admin);

    await changeRole(page, /^Omar Haddad/, 'Admin');
    await changeRole(page, /^Ada Lindqvist \(you\)/, 'Viewer');
    await answerDialog(page, 'Change my role');

    await expect(findFleetHeading(page)).toBeVisible();
    await expect(findButton(page, 'Add vessel')).toBeHidden();
  });

  test('a reset code sets a new password on the server’s reset page', async ({page, browser}) => {
    const {admin, officer} = await createFleet();
    await openTeam(page, admin);
    await pressButton(page, /^Omar Haddad/);
    await pressButton(page, /^Create reset code/);
    const code = await readDisplayedCode(page);

    const officerDevice = await openSecondDevice(browser);
    const popup = await openSignInPage(officerDevice);
    await popup.getByRole('link', {name: 'Forgot your password?'}).click();
    await fillFields(popup, {
      'Reset code': code,
      Email: officer.email,
      'New password': 'a new long password',
    });
    await findButton(popup, 'Set new password').click({noWaitAfter: true});

    await expect(findText(officerDevice, 'Your vessels')).toBeVisible();
  });
});
