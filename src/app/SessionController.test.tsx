import assert from 'node:assert';
import {AppState} from 'react-native';

import {SessionController, type SessionState} from './SessionController';
import {FakeDevice} from '../../dev/testing/FakeDevice';
import {FakeNetwork, flushPromises} from '../../dev/testing/FakeNetwork';
import {TestFleet} from '../../dev/testing/TestFleet';
import {api} from '../api/api';
import {readCredentials} from '../api/credentials';

jest.useFakeTimers();

let fleet: TestFleet;
let device: FakeDevice;
let controller: SessionController;
let state: SessionState;

function getRuntime() {
  assert(state.status === 'signedIn');
  return state.runtime;
}

/** The link drops and returns while the phone's own network stays connected. */
async function queueReportDuringOutage() {
  device.isConnected = false;
  await getRuntime().sync.queue.saveReport(fleet.buildReport(2), null);
  await flushPromises();
  device.isConnected = true;
}

beforeEach(async () => {
  fleet = new TestFleet();
  device = new FakeDevice();
  device.authorizationCode = fleet.api.createAuthorizationCode(fleet.officer);
  controller = new SessionController(device, new FakeNetwork(fleet.api, device).http, nextState => {
    state = nextState;
  });
  await controller.signIn();
  await getRuntime().store.dispatch(api.endpoints.listVessels.initiate());
});

afterEach(() => controller.stopSession());

describe('a return to the foreground', () => {
  async function activateApp() {
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
    await flushPromises();
  }

  it('sends the queue at once', async () => {
    await queueReportDuringOutage();

    await activateApp();

    expect(fleet.listReports()).toHaveLength(1);
  });

  it('fetches another device’s changes', async () => {
    fleet.callApi(fleet.admin, 'PATCH', `/vessels/${fleet.vessel.id}`, {name: 'Southern Tern'});

    await activateApp();

    const {vessels} = getRuntime().store.getState().responseCache;
    expect(vessels?.data).toMatchObject([{name: 'Southern Tern'}]);
  });
});

it('stores refreshed tokens for the next start', async () => {
  const initialCredentials = await readCredentials(device.secureStorage);

  await getRuntime().client.refreshTokens();

  expect(await readCredentials(device.secureStorage)).toMatchObject({
    refreshToken: expect.not.stringContaining(initialCredentials!.refreshToken),
  });
});

it('starts no background work when it is stopped during a start', async () => {
  await queueReportDuringOutage();
  controller.stopSession();
  device.isConnected = false;

  controller.restoreSession();
  controller.stopSession();
  await flushPromises();
  device.setConnectivity(true);
  await flushPromises();

  expect(fleet.listReports()).toEqual([]);
});

describe('signOut', () => {
  it('leaves only the queue on the phone', async () => {
    await queueReportDuringOutage();

    await controller.signOut();

    expect([...device.storage.entries.keys()]).toEqual([expect.stringMatching(/^queue\//)]);
    expect(device.secureStorage.entries.size).toBe(0);
    expect(device.photos.clearDownloadedPhotos).toHaveBeenCalled();
  });

  it('revokes the session although its access token has expired', async () => {
    const {client} = getRuntime();
    fleet.api.expireAccessTokens();

    await controller.signOut();
    await flushPromises();

    expect(await client.refreshTokens()).toBe(false);
  });
});
