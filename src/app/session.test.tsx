import {screen} from '@testing-library/react-native';

import {buildUser, TestFleet} from '../../dev/testing/TestFleet';
import {
  fillFields,
  openTab,
  pressButton,
  renderApp,
  setConnectivity,
} from '../../dev/testing/renderApp';
import {fileReport, openVessel} from '../../dev/testing/reportActions';

let fleet: TestFleet;

beforeEach(() => {
  fleet = new TestFleet();
});

describe('sign-in', () => {
  it('opens the fleet, also after a restart', async () => {
    const {signIn, restartApp} = await renderApp(fleet);

    await signIn(fleet.officer);
    await restartApp();

    expect(screen.getByText('Northern Tern')).toBeOnTheScreen();
  });

  it('explains a failure without a connection', async () => {
    const {device, signIn} = await renderApp(fleet);
    device.isConnected = false;

    await signIn(fleet.officer);

    expect(screen.getByText(/Sign-in did not finish/)).toBeOnTheScreen();
  });

  it('explains that the credentials cannot be stored', async () => {
    const {device, signIn} = await renderApp(fleet);
    device.secureStorage.isFull = true;

    await signIn(fleet.officer);

    expect(screen.getByText(/could not store your sign-in/)).toBeOnTheScreen();
  });

  it('is required again when the credentials are unreadable', async () => {
    const {device, restartApp} = await renderApp(fleet, fleet.officer);
    device.secureStorage.isUnreadable = true;

    await restartApp();

    expect(screen.getByText(/saved sign-in could not be read/)).toBeOnTheScreen();
  });

  it('is required again when the server has revoked the session', async () => {
    const {restartApp} = await renderApp(fleet, fleet.officer);
    fleet.api.revokeSessions();

    await restartApp();

    expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
  });
});

describe('company set-up', () => {
  beforeEach(() => renderApp(fleet, buildUser('New user')));

  it('creates a company with an empty fleet', async () => {
    await fillFields({'Company name': 'Skagen Lines'});
    await pressButton('Create company');

    expect(screen.getByRole('button', {name: 'Add your first vessel'})).toBeOnTheScreen();
  });

  it('joins a company with an invite code in lower case', async () => {
    await fillFields({'Invite code': fleet.createInviteCode('viewer').toLowerCase()});
    await pressButton('Join company');

    expect(screen.getByText('Northern Tern')).toBeOnTheScreen();
  });

  it('refuses an unknown invite code', async () => {
    await fillFields({'Invite code': 'ZZZZ2345'});
    await pressButton('Join company');

    expect(screen.getByText('Invalid or expired code')).toBeOnTheScreen();
  });
});

describe('sign-out with an unsent report', () => {
  async function signOutWithUnsentReport() {
    const app = await renderApp(fleet, fleet.officer);
    await setConnectivity(app.device, false);
    await fileReport();
    await pressButton('Back');
    await openTab('Settings');
    await pressButton('Sign out');
    await setConnectivity(app.device, true);
    return app;
  }

  it('says that the report is kept for this account', async () => {
    const {device} = await signOutWithUnsentReport();

    expect(device.requestConfirmation.mock.lastCall?.[0].message).toMatch(
      /1 unsent item will be kept/,
    );
  });

  it('neither shows nor sends it for another account', async () => {
    const {signIn} = await signOutWithUnsentReport();

    await signIn(fleet.admin);
    await openVessel();

    expect(screen.queryByText(/Pending sync|waiting/)).toBeNull();
    expect(fleet.listReports()).toEqual([]);
  });

  it('sends it when the same account signs in again', async () => {
    const {signIn} = await signOutWithUnsentReport();

    await signIn(fleet.officer);

    expect(fleet.listReports()).toMatchObject([{createdBy: fleet.officer.userId}]);
  });
});
