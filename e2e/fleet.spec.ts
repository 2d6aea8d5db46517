import {expect, test} from '@playwright/test';

import {
  answerDialog,
  chooseOption,
  fillFields,
  findButton,
  findLabel,
  findText,
  openSignInPage,
  openTab,
  openVessel,
  pressButton,
  signIn,
} from './support/appActions';
import {API_URL, PREVIEW_ORIGIN} from './support/environment';
import {attachPhoto} from './support/reportActions';
import {
  callApi,
  createAdmin,
  createFleet,
  createLogin,
  createReport,
  createVessel,
} from './support/testApi';
import {DEMO_LOGINS} from '../server/dev/demo-logins';

async function fillVesselForm(page, imoNumber) {
  await fillFields(page, {
    'Vessel name': 'Aurora Bay',
    'IMO number': imoNumber,
    Deadweight: '82000',
    'Gross tonnage': '44100',
    'Build year': '2015',
  });
  await chooseOption(page, 'Ship type', 'Bulk carrier');
  await chooseOption(page, 'Flag', 'Norway');
}

test('acceptance check 1: Vessel creation', async ({page}) => {
  const {email, password} = createLogin();
  const popup = await openSignInPage(page);
  await popup.getByRole('link', {name: 'Create an account'}).click();
  await fillFields(popup, {Name: 'Ada Lindqvist', Email: email, Password: password});
  await findButton(popup, 'Create account').click({noWaitAfter: true});
  await fillFields(page, {'Company name': 'Lindqvist Lines'});
  await pressButton(page, 'Create company');

  await pressButton(page, 'Add your first vessel');
  await fillVesselForm(page, '9074729');
  await pressButton(page, 'Save vessel');
  await pressButton(page, 'Back');

  const vesselCard = findButton(page, /^Aurora Bay/);
  await expect(vesselCard).toContainText('IMO 9074729');
  await expect(vesselCard.getByLabel('No CII rating')).toHaveText('—');
});

test('acceptance check 2: IMO check digit', async ({page}) => {
  const admin = await createAdmin();
  await signIn(page, admin);

  await pressButton(page, 'Add your first vessel');
  await fillVesselForm(page, '9074728');
  await pressButton(page, 'Save vessel');

  await expect(findText(page, 'Invalid check digit')).toBeInViewport();
  await expect(findLabel(page, 'IMO number')).toHaveValue('9074728');
  expect(await callApi(admin, 'GET', '/vessels')).toEqual([]);
});

test('acceptance check 9: Viewer access', async ({page}) => {
  const writeButtons = findButton(page, /^(Add|Edit|New|Close voyage|Delete|Save|Review and lock)/);
  await signIn(page, DEMO_LOGINS.viewer);
  await expect(findText(page, 'Aurora Bay')).toBeVisible();
  await expect(writeButtons).toHaveCount(0);

  await openVessel(page, 'Aurora Bay');
  await pressButton(page, /At sea · /);
  await expect(findText(page, 'Filed by')).toBeVisible();
  await expect(writeButtons).toHaveCount(0);

  await pressButton(page, 'Back');
  for (const [tab, content] of [
    ['Noon Reports', 't fuel'],
    ['Compliance', 'IMO DCS'],
    ['Voyages', 'Closed'],
  ]) {
    await openTab(page, tab);
    await expect(findText(page, content)).toBeVisible();
    await expect(writeButtons).toHaveCount(0);
  }

  await pressButton(page, /^Current voyage/);
  await expect(findText(page, 'EU/EEA port')).toBeVisible();
  await expect(writeButtons).toHaveCount(0);
});

test('acceptance check 11: Company isolation', async ({page}) => {
  const companyB = await createFleet({}, {name: 'Vessel of B'});
  const reportOfB = await createReport(companyB.admin, companyB.voyage);
  const adminOfA = await createAdmin('Company A');
  await createVessel(adminOfA, {name: 'Vessel of A'});

  await signIn(page, adminOfA);

  await expect(findText(page, 'Vessel of A')).toBeVisible();
  await expect(findText(page, 'Vessel of B')).toBeHidden();
  await expect(callApi(adminOfA, 'GET', `/vessels/${companyB.vessel.id}`)).rejects.toThrow(
    'returned 404',
  );
  await expect(callApi(adminOfA, 'GET', `/noon-reports/${reportOfB.id}`)).rejects.toThrow(
    'returned 404',
  );
});

test('shows a duplicate IMO number under its field', async ({page}) => {
  await signIn(page, (await createFleet()).admin);

  await pressButton(page, 'Add vessel');
  await fillVesselForm(page, 'IMO 907 4729');
  await pressButton(page, 'Save vessel');

  await expect(findText(page, 'Another vessel in your fleet has this IMO number')).toBeInViewport();
});

test('asks before it discards a changed vessel form', async ({page}) => {
  await signIn(page, await createAdmin());
  await pressButton(page, 'Add your first vessel');
  await fillFields(page, {'Vessel name': 'Half typed'});

  await pressButton(page, 'Close');
  await answerDialog(page, 'Keep editing');

  await expect(findLabel(page, 'Vessel name')).toHaveValue('Half typed');
});

test('deletes a vessel that has no reports', async ({page}) => {
  await signIn(page, (await createFleet()).admin);
  await openVessel(page);

  await pressButton(page, 'Edit vessel');
  await pressButton(page, 'Delete vessel');
  await answerDialog(page, 'Delete');

  await expect(findButton(page, 'Add your first vessel')).toBeVisible();
});

test('archives a vessel that has reports', async ({page}) => {
  const {admin, voyage} = await createFleet();
  await createReport(admin, voyage);
  await signIn(page, admin);
  await openVessel(page);

  await pressButton(page, 'Edit vessel');
  await pressButton(page, 'Archive vessel');
  await answerDialog(page, 'Archive');
  await pressButton(page, 'Show 1 archived vessel');

  await expect(findButton(page, /^Test Carrier/)).toContainText('Archived');
});

test('uploads a vessel photo and then shows the server’s copy', async ({page}) => {
  await signIn(page, (await createFleet()).admin);
  await openVessel(page);
  await pressButton(page, 'Edit vessel');
  await attachPhoto(page);
  const download = page.waitForResponse(`${API_URL}/media/*`);

  await pressButton(page, 'Save vessel');

  expect((await download).status()).toBe(200);
});

test('contacts no host other than its server', async ({page, context}) => {
  const origins = new Set();
  context.on('request', request => origins.add(new URL(request.url()).origin));

  await signIn(page, DEMO_LOGINS.admin);
  await openVessel(page, 'Aurora Bay');
  await openTab(page, 'Compliance');
  await expect(findText(page, 'IMO DCS')).toBeVisible();

  expect(origins).toEqual(new Set([PREVIEW_ORIGIN, API_URL]));
});
