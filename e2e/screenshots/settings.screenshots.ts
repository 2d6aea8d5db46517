import {expect, test} from '@playwright/test';

import {DEMO_LOGINS} from '../../server/dev/demo-logins';
import {
  answerDialog,
  fillFields,
  findButton,
  findText,
  goOffline,
  openTab,
  pressButton,
} from '../support/appActions';
import {captureScreen} from '../support/captureScreen';
import {API_URL} from '../support/environment';
import {openSettings} from '../support/settingsActions';
import {callApi, createAdmin, createFleet, createMember} from '../support/testApi';

test('settings and team of an admin', async ({page}) => {
  await openSettings(page, DEMO_LOGINS.admin);
  await captureScreen(page, 'settings-admin', {isFullLength: true});
  await pressButton(page, /^Team/);
  await captureScreen(page, 'team');
  await pressButton(page, /\(you\)/);
  await captureScreen(page, 'member-last-admin');
  await pressButton(page, 'Close');
  await pressButton(page, /^Mateo Reyes/);
  await captureScreen(page, 'member-form', {isFullLength: true});
  await pressButton(page, 'Remove from company');
  await captureScreen(page, 'member-removal');
});

test('settings of a viewer, and the password form', async ({page}) => {
  await openSettings(page, DEMO_LOGINS.viewer);
  await captureScreen(page, 'settings-viewer');
  await pressButton(page, 'Change password');
  await fillFields(page, {'New password': 'short'});
  await pressButton(page, 'Save password');
  await captureScreen(page, 'password-form-errors');
});

test('settings of an officer, offline', async ({page}) => {
  await openSettings(page, DEMO_LOGINS.officer);
  await goOffline(page);
  await captureScreen(page, 'settings-officer-offline');
  await pressButton(page, /^Mateo Reyes/);
  await captureScreen(page, 'profile-form-offline');
});

test('team of a new company', async ({page}) => {
  await openSettings(page, await createAdmin('Halden Shipping'));
  await pressButton(page, /^Team/);
  await captureScreen(page, 'team-empty');
  await pressButton(page, 'Invite someone');
  await pressButton(page, 'Create invite code');
  await captureScreen(page, 'invite-form-errors');
  await page.getByRole('radio', {name: 'Viewer'}).click();
  await pressButton(page, 'Create invite code');
  await expect(findButton(page, 'Share code')).toBeVisible();
  await captureScreen(page, 'invite-ready');
});

test('large team with long names', async ({page}) => {
  const name = 'Her Majesty’s Exceptionally Long-Named Bulk Carrier Ægir III';
  const {admin, officer, vessel} = await createFleet({}, {name});
  await callApi(officer, 'PATCH', '/me', {
    displayName: 'Alejandro Maximiliano de la Santísima Trinidad Fernández-Villaverde',
    rank: 'Chief engineer and environmental compliance officer',
  });
  for (const role of ['officer', 'admin', 'viewer', 'viewer', 'viewer', 'viewer'] as const) {
    await createMember(admin, role);
  }
  await callApi(admin, 'POST', '/invites', {role: 'officer', vesselIds: [vessel.id]});
  await openSettings(page, admin);
  await pressButton(page, /^Team/);
  await captureScreen(page, 'team-long-names');
  await pressButton(page, /Expires/);
  await captureScreen(page, 'invite-sheet');
  await pressButton(page, 'Revoke invite');
  await answerDialog(page, 'Revoke');
  await fillFields(page, {'Name, role or vessel': 'Nemo'});
  await captureScreen(page, 'team-no-match');
  await pressButton(page, 'Clear search');
  await pressButton(page, /^Alejandro/);
  await pressButton(page, /^Create reset code/);
  await expect(findButton(page, 'Share code')).toBeVisible();
  await captureScreen(page, 'reset-code');
});

test('team while loading and after a failure', async ({page}) => {
  await page.route(`${API_URL}/members`, () => {});
  await openSettings(page, DEMO_LOGINS.admin);
  await pressButton(page, /^Team/);
  await captureScreen(page, 'team-loading');
  await page.route(`${API_URL}/members`, route => route.abort());
  await page.reload();
  await openTab(page, 'Settings');
  await pressButton(page, /^Team/);
  await expect(findText(page, 'No connection')).toBeVisible();
  await captureScreen(page, 'team-error');
});
