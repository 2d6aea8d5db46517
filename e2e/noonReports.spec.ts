import {expect, test} from '@playwright/test';

import {
  answerDialog,
  chooseTime,
  fillFields,
  findButton,
  findLabel,
  findText,
  openVessel,
  pressButton,
  signIn,
} from './support/appActions';
import {fileReport, ROUTINE_REPORT, saveReport} from './support/reportActions';
import {
  createFleet,
  createReport,
  createVoyage,
  getPastTime,
  HAMBURG,
  listReports,
  SANTOS,
} from './support/testApi';
import {DEMO_LOGINS} from '../server/dev/demo-logins';

/** Opens a vessel whose last report, two days ago, left 500 t HFO and 100 t MDO/MGO on board. */
async function openVesselWithReport(page) {
  const fleet = await createFleet();
  await createReport(fleet.officer, fleet.voyage, {
    remainingOnBoard: [
      {fuelType: 'HFO', tonnes: 500},
      {fuelType: 'MDO_MGO', tonnes: 100},
    ],
  });
  await signIn(page, fleet.officer);
  await openVessel(page);
  return fleet;
}

test('acceptance check 3: CO₂ calculation', async ({page}) => {
  const {officer, vessel} = await openVesselWithReport(page);

  await pressButton(page, 'Add noon report');
  await fillFields(page, {...ROUTINE_REPORT, 'HFO main engine': '20', 'MDO/MGO auxiliary': '2'});
  await expect(findLabel(page, 'CO₂ for this report 68.69 t')).toBeVisible();
  await saveReport(page);
  await pressButton(page, /68\.69/);

  await expect(findText(page, '= 62.28 t CO₂')).toBeVisible();
  await expect(findText(page, '= 6.41 t CO₂')).toBeVisible();
  await expect.poll(async () => (await listReports(officer, vessel))[0].co2Tonnes).toBe(68.692);
});

test('acceptance check 10: Consumption mismatch', async ({page}) => {
  const {officer, vessel} = await openVesselWithReport(page);

  await pressButton(page, 'Add noon report');
  await fillFields(page, {
    ...ROUTINE_REPORT,
    'HFO main engine': '20',
    'HFO remaining on board': '475',
  });
  await expect(
    findText(page, 'Fuel on board fell by 25.00 t, but 20.00 t is logged'),
  ).toBeVisible();
  await saveReport(page);

  await expect(findButton(page, /HFO is 5\.00 t out of balance/)).toBeVisible();
  await expect.poll(() => listReports(officer, vessel)).toHaveLength(2);
});

test('files a routine day at sea from seven values', async ({page}) => {
  const {officer, vessel} = await openVesselWithReport(page);

  await fileReport(page, {'HFO remaining on board': '480', 'MDO/MGO remaining on board': ' 98,0 '});

  await expect
    .poll(async () => (await listReports(officer, vessel))[0])
    .toMatchObject({
      reportTime: getPastTime(1),
      status: 'at_sea',
      latitude: 37,
      longitude: -17,
      hoursSteamed: 24,
      cargoTonnes: 74_200,
      findings: [],
    });
});

test('prefills 25 hours for a day on which the clocks went back', async ({page}) => {
  await openVesselWithReport(page);
  await pressButton(page, 'Add noon report');

  await chooseTime(page, 'Report time', getPastTime(1, 13));

  await expect(findLabel(page, 'Hours steamed')).toHaveValue('25');
});

test('replaces a prefilled number with what is typed', async ({page}) => {
  await openVesselWithReport(page);
  await pressButton(page, 'Add noon report');

  await findLabel(page, 'Hours steamed').click();
  await page.keyboard.type('23');

  await expect(findLabel(page, 'Hours steamed')).toHaveValue('23');
});

test('keeps typed hours when the report time changes', async ({page}) => {
  await openVesselWithReport(page);
  await pressButton(page, 'Add noon report');
  await fillFields(page, {'Hours steamed': '18'});

  await chooseTime(page, 'Report time', getPastTime(1, 11));

  await expect(findButton(page, /^Report time: .* 11:00 UTC/)).toBeVisible();
  await expect(findLabel(page, 'Hours steamed')).toHaveValue('18');
});

test('offers the consumption when the ROB is typed first', async ({page}) => {
  await openVesselWithReport(page);
  await pressButton(page, 'Add noon report');

  await fillFields(page, {'HFO remaining on board': '478.4'});
  await pressButton(page, 'Log it for main engine');

  await expect(findLabel(page, 'HFO main engine')).toHaveValue('21.6');
});

test('logs a fuel that the vessel does not list', async ({page}) => {
  const {officer, vessel} = await openVesselWithReport(page);
  await pressButton(page, 'Add noon report');
  await fillFields(page, ROUTINE_REPORT);

  await pressButton(page, 'Another fuel');
  await page.getByRole('radio', {name: 'LFO'}).click();
  await fillFields(page, {'LFO boiler': '1'});
  await saveReport(page);

  await expect.poll(async () => (await listReports(officer, vessel))[0].co2Tonnes).toBe(71.843);
});

test('warns of a wrong hemisphere while typing', async ({page}) => {
  await openVesselWithReport(page);
  await pressButton(page, 'Add noon report');
  await fillFields(page, ROUTINE_REPORT);

  await pressButton(page, 'Longitude hemisphere: W');

  await expect(findText(page, 'Check the hemispheres')).toBeVisible();
});

test('scrolls to the first error and keeps what was typed', async ({page}) => {
  await openVesselWithReport(page);
  await pressButton(page, 'Add noon report');
  await fillFields(page, {...ROUTINE_REPORT, Cargo: '74,200', Remarks: 'Heavy swell'});

  await pressButton(page, 'Save report');

  await expect(findText(page, '74,200 is ambiguous')).toBeInViewport();
  await expect(findLabel(page, 'Remarks')).toHaveValue('Heavy swell');
});

test('selects the voyage that the report time falls in', async ({page}) => {
  const {officer, vessel} = await createFleet({arrivalTime: getPastTime(6)});
  await createVoyage(officer, vessel, {
    departurePort: SANTOS,
    arrivalPort: HAMBURG,
    departureTime: getPastTime(4),
  });
  await signIn(page, officer);
  await openVessel(page);
  await pressButton(page, 'Add noon report');
  await expect(findButton(page, 'Voyage: Santos → Hamburg')).toBeVisible();

  await chooseTime(page, 'Report time', getPastTime(8));

  await expect(findButton(page, 'Voyage: Rotterdam → Santos')).toBeVisible();
});

test('corrects a typo in a filed report', async ({page}) => {
  const {officer, vessel} = await openVesselWithReport(page);
  await pressButton(page, /At sea · /);

  await pressButton(page, 'Edit report');
  await fillFields(page, {Distance: '278'});
  await saveReport(page);

  await expect(findLabel(page, 'Distance 278 nm')).toBeVisible();
  await expect
    .poll(() => listReports(officer, vessel))
    .toMatchObject([{distanceNm: 278, version: 2}]);
});

test('deletes a report after a confirmation', async ({page}) => {
  await openVesselWithReport(page);
  await pressButton(page, /At sea · /);

  await pressButton(page, 'Delete report');
  await answerDialog(page, 'Delete');

  await expect(findText(page, 'No noon reports yet')).toBeVisible();
});

test('tells an officer whom to ask about another person’s report', async ({page}) => {
  const {admin, officer, voyage} = await createFleet();
  await createReport(admin, voyage);
  await signIn(page, officer);
  await openVessel(page);

  await pressButton(page, /At sea · /);

  await expect(findText(page, 'Ask Ada Lindqvist to correct it')).toBeVisible();
  await expect(findButton(page, 'Edit report')).toBeHidden();
});

test('loads older reports at the end of the list', async ({page}) => {
  const monthHeading = new Date(getPastTime(100)).toLocaleDateString('en-GB', {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  await signIn(page, DEMO_LOGINS.viewer);
  await openVessel(page, 'Aurora Bay');
  await findButton(page, /At sea · /)
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(findText(page, monthHeading)).toBeVisible({timeout: 300});
  }).toPass({intervals: [0]});
});
