import {expect, type Page, test} from '@playwright/test';

import {version} from '../package.json';
import {
  answerDialog,
  fillFields,
  findButton,
  findLabel,
  findText,
  goOffline,
  openSecondDevice,
  pressButton,
  signIn,
} from './support/appActions';
import {openSettings} from './support/settingsActions';
import {
  callApi,
  createAdmin,
  createFleet,
  createMember,
  createReport,
  listReports,
} from './support/testApi';

const NEW_PASSWORD = 'a new long password';
const ADMIN_ROW_PATTERN = /^(Team|Period locks|Audit log|Emission factors|CII reference)/;

async function changePassword(
  page: Page,
  currentPassword: string,
  repeatedPassword = NEW_PASSWORD,
) {
  await pressButton(page, 'Change password');
  await fillFields(page, {
    'Current password': currentPassword,
    'New password': NEW_PASSWORD,
    'Repeat new password': repeatedPassword,
  });
  await pressButton(page, 'Save password');
}

for (const [role, expectedRowCount] of [
  ['admin', 5],
  ['officer', 0],
  ['viewer', 0],
] as const) {
  test(`Settings shows ${expectedRowCount} company rows to the role ${role}`, async ({page}) => {
    await openSettings(page, await createMember(await createAdmin(), role));

    await expect(findButton(page, 'Sign out')).toBeVisible();
    await expect(findButton(page, ADMIN_ROW_PATTERN)).toHaveCount(expectedRowCount);
  });
}

test('Settings shows the app version', async ({page}) => {
  await openSettings(page, await createAdmin());

  await expect(findText(page, `Noonmark ${version}`)).toBeVisible();
});

test('the profile card shows a changed name and rank', async ({page}) => {
  await openSettings(page, await createAdmin());

  await pressButton(page, /^Ada Lindqvist/);
  await fillFields(page, {Name: ' Åse Berg ', Rank: 'Fleet manager'});
  await pressButton(page, 'Save profile');

  await expect(findButton(page, /^Åse Berg Fleet manager/)).toBeVisible();
});

test('a profile that cannot be saved offline keeps the typed name', async ({page}) => {
  await openSettings(page, await createAdmin());
  await pressButton(page, /^Ada Lindqvist/);
  await goOffline(page);

  await fillFields(page, {Name: 'Åse Berg'});
  await pressButton(page, 'Save profile');

  await expect(findText(page, 'No connection')).toBeVisible();
  await expect(findLabel(page, 'Name')).toHaveValue('Åse Berg');
});

test('a wrong current password gets an error under its field', async ({page}) => {
  await openSettings(page, await createAdmin());

  await changePassword(page, 'incorrect password');

  await expect(page.getByRole('alert')).toHaveText('That is not your current password');
});

test('a mistyped new password gets an error under its field', async ({page}) => {
  const admin = await createAdmin();
  await openSettings(page, admin);

  await changePassword(page, admin.password, 'a new long passwrod');

  await expect(page.getByRole('alert')).toHaveText('The two passwords differ');
});

test('a password change ends only the other session', async ({page, browser}) => {
  const admin = await createAdmin();
  const secondDevice = await openSecondDevice(browser);
  await signIn(secondDevice, admin);
  await openSettings(page, admin);

  await changePassword(page, admin.password);
  await expect(findText(page, 'Password changed')).toBeVisible();
  await Promise.all([page.reload(), secondDevice.reload()]);

  await expect(findButton(secondDevice, 'Continue with your account')).toBeVisible();
  await signIn(secondDevice, {...admin, password: NEW_PASSWORD});
  await expect(findButton(page, 'Add your first vessel')).toBeVisible();
});

test('account deletion keeps the reports, without the name of their author', async ({page}) => {
  const {admin, officer, vessel, voyage} = await createFleet();
  const report = await createReport(officer, voyage);
  await openSettings(page, officer);

  await pressButton(page, 'Delete account');
  await answerDialog(page, 'Delete account');

  await expect(findButton(page, 'Continue with your account')).toBeVisible();
  expect(await callApi(admin, 'GET', '/members')).toMatchObject([{email: admin.email}]);
  expect(await listReports(admin, vessel)).toMatchObject([{id: report.id, createdByName: null}]);
});

test('the last admin cannot delete their account', async ({page}) => {
  await openSettings(page, (await createFleet()).admin);

  await pressButton(page, 'Delete account');
  await answerDialog(page, 'Delete account');

  await expect(findText(page, 'The company needs an admin')).toBeVisible();
});
