import {screen} from '@testing-library/react-native';

import {TestFleet} from '../../dev/testing/TestFleet';
import {
  chooseTime,
  fillFields,
  pressButton,
  renderApp,
  type RenderedApp,
  setConnectivity,
} from '../../dev/testing/renderApp';
import {fileReport, openVessel} from '../../dev/testing/reportActions';

let fleet: TestFleet;
let app: RenderedApp;
let storedReportId: string;

beforeEach(async () => {
  fleet = new TestFleet();
  storedReportId = fleet.createReport(2).id;
  app = await renderApp(fleet, fleet.officer);
  await setConnectivity(app.device, false);
});

it('starts from the cache with a retry banner', async () => {
  await app.restartApp();
  await openVessel();

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /300 nm/})).toBeOnTheScreen();
});

describe('a report filed after a cold start with an expired access token', () => {
  beforeEach(async () => {
    fleet.api.expireAccessTokens();
    await app.restartApp();
    await fileReport();
  });

  it('is listed as pending', () => {
    expect(screen.getByRole('button', {name: /288 nm/})).toHaveTextContent(/Pending sync/);
  });

  it('is sent on reconnect', async () => {
    await setConnectivity(app.device, true);

    expect(screen.getByRole('button', {name: /288 nm/})).not.toHaveTextContent(/Pending sync/);
    expect(fleet.listReports()).toHaveLength(2);
  });
});

it('loses no report while the storage is unreadable', async () => {
  await fileReport();
  app.device.storage.isUnreadable = true;
  await app.restartApp();
  expect(screen.getByText('The phone’s storage cannot be read')).toBeOnTheScreen();

  app.device.storage.isUnreadable = false;
  await pressButton('Retry');

  expect(screen.getByText('Offline · 1 item waiting')).toBeOnTheScreen();
});

describe('a report that the server refuses', () => {
  beforeEach(async () => {
    await fileReport();
    fleet.createReport(3);
    await setConnectivity(app.device, true);
    await pressButton(/Not sent: Duplicate report time/);
  });

  it('is sent after an edit', async () => {
    await pressButton('Edit');
    await chooseTime('Report time', '2026-03-03T11:00:00.000Z');
    await pressButton('Save report');

    expect(fleet.listReports()[2]).toMatchObject({distanceNm: 288});
    expect(screen.queryByRole('button', {name: 'Send again'})).toBeNull();
  });

  it('can be deleted', async () => {
    await pressButton('Delete');

    expect(screen.getAllByRole('button', {name: /At sea · /})).toHaveLength(2);
  });

  it('stays when the deletion is not confirmed', async () => {
    app.device.confirmationAnswer = false;

    await pressButton('Delete');

    expect(screen.getByRole('button', {name: 'Send again'})).toBeOnTheScreen();
  });
});

describe('an edit of a report that an admin changed meanwhile', () => {
  beforeEach(async () => {
    await openVessel();
    await pressButton(/300 nm/);
    await pressButton('Edit report');
    await fillFields({Distance: '310'});
    await pressButton('Save report');
    fleet.updateReportAsAdmin(storedReportId, {cargoTonnes: 48_000});
    await setConnectivity(app.device, true);
    await pressButton('Review');
  });

  it('names the admin’s change for review', () => {
    expect(screen.getByText(/They changed: Cargo/i)).toBeOnTheScreen();
    expect(fleet.listReports()).toMatchObject([{distanceNm: 300}]);
  });

  it('stores both changes when it is saved after the review', async () => {
    await pressButton('Save report');

    expect(fleet.listReports()).toMatchObject([{distanceNm: 310, cargoTonnes: 48_000}]);
  });
});
