import {screen} from '@testing-library/react-native';

import {getNoonTime, TestFleet} from '../../dev/testing/TestFleet';
import {chooseTime, pressButton, renderApp, type RenderedApp} from '../../dev/testing/renderApp';
import {fileReport, fillReportForm, openVessel} from '../../dev/testing/reportActions';

let fleet: TestFleet;
let app: RenderedApp;

beforeEach(async () => {
  fleet = new TestFleet();
  fleet.createReport(2, {remainingOnBoard: [{fuelType: 'HFO', tonnes: 900}]});
  app = await renderApp(fleet, fleet.officer);
});

function getFiledReport() {
  return fleet.listReports()[1];
}

async function reopenFormAfterRestart(buttonName: string) {
  await app.restartApp();
  await openVessel();
  await pressButton(buttonName);
}

describe('the report form', () => {
  it('shows the CO₂ of the typed fuel', async () => {
    await fillReportForm();

    expect(screen.getByLabelText('CO₂ for this report 68.69 t')).toBeOnTheScreen();
  });

  it('stores the report on the server and lists it', async () => {
    await fileReport();

    expect(getFiledReport()).toMatchObject({reportTime: getNoonTime(3), distanceNm: 288});
    expect(screen.getByRole('button', {name: /288 nm/})).toHaveTextContent(/68\.69/);
  });

  it('takes the report time from the platform’s picker', async () => {
    await fillReportForm();
    await chooseTime('Report time', '2026-03-03T00:15:00.000Z');
    await pressButton('Save report');

    expect(getFiledReport()?.reportTime).toBe('2026-03-03T00:15:00.000Z');
  });

  it('uploads an attached photo', async () => {
    await fillReportForm();
    await pressButton('Take photo');
    await pressButton('Save report');

    expect(fleet.company.photoIds.size).toBe(1);
    expect(getFiledReport()?.photoIds).toEqual([...fleet.company.photoIds]);
  });

  it('offers the settings after the camera is denied, and still saves', async () => {
    app.device.photos.isCameraDenied = true;
    await fillReportForm();

    await pressButton('Take photo');
    await pressButton('Open settings');
    await pressButton('Save report');

    expect(app.device.openAppSettings).toHaveBeenCalled();
    expect(getFiledReport()?.photoIds).toEqual([]);
  });
});

describe('a draft', () => {
  it('survives the app being killed while the camera is open', async () => {
    await fillReportForm({Distance: '28'});
    app.device.photos.hasPendingPhoto = true;

    await reopenFormAfterRestart('Finish your draft report');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('28');
    expect(screen.getByRole('button', {name: 'Remove photo 1'})).toBeOnTheScreen();
  });

  it('is removed when the report is saved', async () => {
    await fileReport();

    await reopenFormAfterRestart('Add noon report');

    expect(screen.queryByText(/Draft restored/)).toBeNull();
  });
});

describe('full storage', () => {
  beforeEach(async () => {
    app.device.storage.isFull = true;
    await fileReport();
  });

  it('says that nothing was saved and keeps the form open', () => {
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Report|Draft) saved/)).toBeNull();
    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('288');
  });

  it('saves the report once space is free', async () => {
    app.device.storage.isFull = false;

    await pressButton('Save report');

    expect(getFiledReport()).toMatchObject({distanceNm: 288});
  });
});
