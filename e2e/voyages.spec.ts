import {expect, test} from '@playwright/test';

import {
  answerDialog,
  chooseOption,
  chooseTime,
  fillFields,
  findButton,
  findLabel,
  findText,
  openTab,
  openVessel,
  pressButton,
  signIn,
} from './support/appActions';
import {ROUTINE_REPORT, saveReport} from './support/reportActions';
import {
  callApi,
  createAdmin,
  createFleet,
  createReport,
  createVessel,
  createVoyage,
  getPastTime,
  HAMBURG,
  listReports,
  ROTTERDAM,
  SANTOS,
} from './support/testApi';

async function openVoyages(page, user) {
  await signIn(page, user);
  await openVessel(page);
  await openTab(page, 'Voyages');
}

test('leads from the report form to a first voyage and back', async ({page}) => {
  const admin = await createAdmin();
  await createVessel(admin);
  await signIn(page, admin);
  await openVessel(page);

  await pressButton(page, 'Add noon report');
  await pressButton(page, 'Open a voyage');
  await fillFields(page, {'Departure port': 'Narvik'});
  await chooseOption(page, 'Departure country', 'Norway');
  await pressButton(page, 'Save voyage');
  await fillFields(page, ROUTINE_REPORT);
  await saveReport(page);

  await expect(findButton(page, /^Current voyage: From Narvik/)).toContainText(
    'EU ETS 50 %, provisional',
  );
  await expect(findButton(page, /68\.69/)).not.toContainText(/Pending sync|Not sent/);
});

test('offers a prefilled arrival report when a voyage is closed', async ({page}) => {
  const {officer, voyage} = await createFleet();
  await createReport(officer, voyage, {reportTime: getPastTime(2)});
  await openVoyages(page, officer);

  await pressButton(page, 'Close voyage');
  await chooseTime(page, 'Arrival time', getPastTime(1, 6));
  await pressButton(page, 'Save voyage');
  await answerDialog(page, 'File report');

  await expect(findButton(page, /^Report time: .* 06:00 UTC/)).toBeVisible();
  await expect(page.getByRole('radio', {name: 'At sea'})).toBeChecked();
  await expect(findLabel(page, 'Hours steamed')).toHaveValue('18');
});

test('offers a report for the end of the port stay when the next voyage is opened', async ({
  page,
}) => {
  const {officer} = await createFleet({arrivalTime: getPastTime(2)});
  await openVoyages(page, officer);

  await pressButton(page, 'New voyage');
  await expect(findLabel(page, 'Departure port')).toHaveValue('Santos');
  await pressButton(page, 'Save voyage');
  await answerDialog(page, 'File report');

  await expect(page.getByRole('radio', {name: 'At berth'})).toBeChecked();
  await expect(findButton(page, 'Voyage: Rotterdam → Santos')).toBeVisible();
});

test('closes an earlier open voyage from the new voyage’s form', async ({page}) => {
  const {officer, vessel} = await createFleet();
  await openVoyages(page, officer);

  await pressButton(page, 'New voyage');
  await chooseTime(page, 'Previous arrival', getPastTime(3));
  await pressButton(page, 'Use Rotterdam as arrival port');
  await pressButton(page, 'Save voyage');
  await answerDialog(page, 'Not now');
  await answerDialog(page, 'Not now');

  await expect
    .poll(() => callApi(officer, 'GET', `/voyages?vessel=${vessel.id}`))
    .toMatchObject({
      items: [
        {status: 'open', arrivalPort: {name: 'Rotterdam', isEuPort: true}},
        {status: 'closed', arrivalTime: getPastTime(3)},
      ],
    });
});

test('asks the purpose of the stop when it closes an earlier open voyage', async ({page}) => {
  const {officer} = await createFleet({departurePort: SANTOS, arrivalPort: ROTTERDAM});
  await openVoyages(page, officer);

  await pressButton(page, 'New voyage');
  await fillFields(page, {'Departure port': 'Gibraltar'});
  await chooseOption(page, 'Departure country', 'Gibraltar');
  await chooseTime(page, 'Previous arrival', getPastTime(3));
  await page.getByRole('radio', {name: /^Bunkers/}).click();
  await pressButton(page, 'Use Rotterdam as arrival port');
  await pressButton(page, 'Save voyage');
  await answerDialog(page, 'Not now');
  await answerDialog(page, 'Not now');

  await expect(findButton(page, /^Santos → Gibraltar/)).toContainText('EU ETS 50 %');
});

test('moves the arrival report with a corrected arrival time', async ({page}) => {
  const {officer, vessel, voyage} = await createFleet({arrivalTime: getPastTime(2, 10)});
  await createReport(officer, voyage, {reportTime: getPastTime(2, 10)});
  await openVoyages(page, officer);

  await pressButton(page, /^Current voyage/);
  await chooseTime(page, 'Arrival time', getPastTime(2, 9));
  await pressButton(page, 'Save voyage');
  await answerDialog(page, 'Move report');

  await expect
    .poll(() => listReports(officer, vessel))
    .toMatchObject([{reportTime: getPastTime(2, 9), findings: []}]);
});

test('prefills the departure port from the voyage before the chosen time', async ({page}) => {
  const {officer, vessel} = await createFleet({arrivalTime: getPastTime(12)});
  await createVoyage(officer, vessel, {
    departureTime: getPastTime(5),
    arrivalPort: HAMBURG,
    arrivalTime: getPastTime(3),
  });
  await openVoyages(page, officer);
  await pressButton(page, 'New voyage');

  await chooseTime(page, 'Departure time', getPastTime(10));

  await expect(findLabel(page, 'Departure port')).toHaveValue('Santos');
  await expect(findButton(page, 'Departure country: Brazil')).toBeVisible();
});

test('names the voyage that a new one overlaps', async ({page}) => {
  const {officer} = await createFleet({arrivalTime: getPastTime(2)});
  await openVoyages(page, officer);

  await pressButton(page, 'New voyage');
  await chooseTime(page, 'Departure time', getPastTime(5));
  await pressButton(page, 'Save voyage');

  await expect(findText(page, 'Overlaps the voyage “Rotterdam → Santos”')).toBeVisible();
});

test('takes the EU ETS share from the port after a bunker stop', async ({page}) => {
  const gibraltar = {name: 'Gibraltar', countryCode: 'GI', isEuPort: false};
  const {officer} = await createFleet({arrivalPort: gibraltar});
  await openVoyages(page, officer);

  await pressButton(page, 'Close voyage');
  await chooseTime(page, 'Arrival time', getPastTime(2));
  await page.getByRole('radio', {name: /^Bunkers/}).click();
  await pressButton(page, 'Save voyage');
  await answerDialog(page, 'Not now');
  await pressButton(page, 'New voyage');
  await fillFields(page, {'Arrival port': 'Genoa'});
  await chooseOption(page, 'Arrival country', 'Italy');
  await pressButton(page, 'Save voyage');
  await answerDialog(page, 'Not now');

  await expect(findButton(page, /^Rotterdam → Gibraltar/)).toContainText('EU ETS 100 %');
});

test('marks a container ship’s stop at a listed transhipment port as no port of call', async ({
  page,
}) => {
  const {officer} = await createFleet({arrivalTime: getPastTime(2)}, {shipType: 'container'});
  await openVoyages(page, officer);

  await pressButton(page, 'New voyage');
  await fillFields(page, {'Arrival port': 'Tanger Med'});
  await chooseOption(page, 'Arrival country', 'Morocco');

  await expect(page.getByRole('radio', {name: 'Listed transhipment port'})).toBeChecked();
});
