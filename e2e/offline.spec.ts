import {expect, test} from '@playwright/test';

import {
  answerDialog,
  chooseTime,
  fillFields,
  findButton,
  findLabel,
  findText,
  goOffline,
  goOnline,
  openSecondDevice,
  openTab,
  openVessel,
  pressButton,
  restartOffline,
  signIn,
  signOut,
} from './support/appActions';
import {API_URL} from './support/environment';
import {attachPhoto, fileReport, ROUTINE_REPORT, saveReport} from './support/reportActions';
import {callApi, createFleet, createReport, getPastTime, listReports} from './support/testApi';

/** Signs in as the officer of a vessel with one report, opens the vessel and loses the connection. */
async function openVesselOffline(page) {
  const fleet = await createFleet();
  const report = await createReport(fleet.officer, fleet.voyage, {reportTime: getPastTime(9)});
  await signIn(page, fleet.officer);
  await openVessel(page);
  await expect(findButton(page, /^Current voyage/)).toBeVisible();
  await expect(findButton(page, /At sea · /)).toBeVisible();
  await goOffline(page);
  return {...fleet, report};
}

/** The server answers an expired token and an invalid one with the same 401. */
function expireAccessToken(page) {
  return page.evaluate(() => {
    const credentials = JSON.parse(localStorage.credentials);
    credentials.value.accessToken = 'expired';
    localStorage.credentials = JSON.stringify(credentials);
  });
}

async function editFirstReport(page, textsByLabel) {
  await pressButton(page, /At sea · /);
  await pressButton(page, 'Edit report');
  await fillFields(page, textsByLabel);
  await saveReport(page);
}

test('acceptance check 4: Offline sync', async ({page, browser}) => {
  const {admin} = await openVesselOffline(page);

  await fileReport(page);
  await expect(findButton(page, /68\.69/)).toContainText('Pending sync');
  await goOnline(page);
  await expect(findText(page, 'Pending sync')).toBeHidden({timeout: 30_000});

  const secondDevice = await openSecondDevice(browser);
  await signIn(secondDevice, admin);
  await openVessel(secondDevice);
  await expect(findButton(secondDevice, /68\.69/)).toBeVisible();
  await secondDevice.context().close();
});

test('acceptance check 12: Photo permission denied', async ({page, context}) => {
  const {officer, vessel} = await createFleet();
  await signIn(page, officer);
  await openVessel(page);
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);

  await pressButton(page, 'Add noon report');
  await fillFields(page, ROUTINE_REPORT);
  await pressButton(page, 'Take photo');
  await expect(findText(page, 'Allow it for Noonmark in the phone’s settings')).toBeVisible();
  await expect(findButton(page, 'Open settings')).toBeVisible();
  await saveReport(page);

  await expect.poll(() => listReports(officer, vessel)).toMatchObject([{photoIds: []}]);
});

test('delivers a week of offline work exactly once', async ({page}) => {
  test.slow();
  const {admin, vessel, report: firstReport} = await openVesselOffline(page);
  await openTab(page, 'Voyages');
  await pressButton(page, 'Close voyage');
  await chooseTime(page, 'Arrival time', getPastTime(9, 14));
  await pressButton(page, 'Save voyage');
  await answerDialog(page, 'Not now');
  await pressButton(page, 'New voyage');
  await chooseTime(page, 'Departure time', getPastTime(9, 17));
  await pressButton(page, 'Save voyage');
  await answerDialog(page, 'Not now');
  for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
    await pressButton(page, 'Add noon report');
    await fillFields(page, {...ROUTINE_REPORT, Distance: String(280 + dayIndex)});
    await attachPhoto(page);
    await saveReport(page);
  }

  await expireAccessToken(page);
  await restartOffline(page);
  await expect(findText(page, '16 items waiting')).toBeVisible();
  await goOnline(page);
  await expect(findButton(page, 'View unsent items')).toBeHidden({timeout: 60_000});

  const {items: voyages} = await callApi(admin, 'GET', `/voyages?vessel=${vessel.id}`);
  expect(voyages.map(voyage => voyage.status)).toEqual(['open', 'closed']);
  const reports = (await listReports(admin, vessel)).filter(({id}) => id !== firstReport.id);
  expect(reports.map(report => report.distanceNm)).toEqual([286, 285, 284, 283, 282, 281, 280]);
  for (const {voyageId, photoIds} of reports) {
    const headers = {Authorization: `Bearer ${admin.accessToken}`};
    const photo = await page.request.get(`${API_URL}/media/${photoIds[0]}`, {headers});
    expect([voyageId, photoIds.length, photo.status()]).toEqual([voyages[0].id, 1, 200]);
  }
});

test('files a report after an offline start for a vessel that was never opened', async ({page}) => {
  const {officer} = await createFleet();
  await signIn(page, officer);
  await page.waitForFunction(
    () => Object.keys(localStorage).filter(key => key.startsWith('cache/')).length === 5,
  );
  await goOffline(page);

  await restartOffline(page);
  await openVessel(page);
  await fileReport(page);

  await expect(findButton(page, /68\.69/)).toContainText('Pending sync');
});

test('keeps an edit of a report whose first response was lost', async ({page}) => {
  const {admin, officer, vessel} = await createFleet();
  await signIn(page, officer);
  await openVessel(page);
  await page.route(`${API_URL}/noon-reports`, async route => {
    await route.fetch();
    await route.abort();
  });
  await fileReport(page);
  await expect.poll(() => listReports(admin, vessel)).toHaveLength(1);

  await editFirstReport(page, {Distance: '301'});
  await page.unrouteAll({behavior: 'ignoreErrors'});

  await expect
    .poll(() => listReports(admin, vessel), {timeout: 60_000})
    .toMatchObject([{distanceNm: 301}]);
});

test('lets the user review an edit that conflicts with another person’s', async ({page}) => {
  const {admin, vessel, report} = await openVesselOffline(page);
  await editFirstReport(page, {Distance: '301'});
  await callApi(admin, 'PATCH', `/noon-reports/${report.id}`, {version: 1, cargoTonnes: 60_000});

  await goOnline(page);
  await pressButton(page, 'Review');
  await expect(findText(page, 'They changed: cargo')).toBeVisible();
  expect(await listReports(admin, vessel)).toMatchObject([{distanceNm: 288}]);
  await saveReport(page);

  await expect
    .poll(() => listReports(admin, vessel))
    .toMatchObject([{distanceNm: 301, cargoTonnes: 60_000}]);
});

test('sends a report that was refused as a duplicate once its time is changed', async ({page}) => {
  const {admin, vessel, voyage} = await openVesselOffline(page);
  await fileReport(page);
  await createReport(admin, voyage, {reportTime: getPastTime(8)});

  await goOnline(page);
  await pressButton(page, /Not sent: Duplicate report time/);
  await pressButton(page, 'Edit report');
  await chooseTime(page, 'Report time', getPastTime(7));
  await saveReport(page);

  await expect.poll(() => listReports(admin, vessel)).toHaveLength(3);
});

test('restores a half-typed report after a restart', async ({page}) => {
  await openVesselOffline(page);
  await pressButton(page, 'Add noon report');
  await fillFields(page, {Distance: '29'});
  await attachPhoto(page);

  await restartOffline(page);
  await openVessel(page);
  await pressButton(page, 'Finish your draft report');

  await expect(findLabel(page, 'Distance')).toHaveValue('29');
  await expect(findButton(page, 'Open photo 1')).toBeVisible();
});

test('keeps unsent items for their own account', async ({page}) => {
  const {admin, officer, vessel} = await openVesselOffline(page);
  await fileReport(page);
  await pressButton(page, 'Back');
  await signOut(page);
  await goOnline(page);

  await signIn(page, admin);
  await openVessel(page);
  await expect(findButton(page, /At sea · /)).toHaveCount(1);
  await pressButton(page, 'Back');
  await signOut(page);
  expect(await listReports(admin, vessel)).toHaveLength(1);

  await signIn(page, officer);
  await expect.poll(() => listReports(admin, vessel)).toHaveLength(2);
});
