import {ApiClient} from './ApiClient';
import {UNREACHABLE} from './failure';
import {FakeNetwork, NETWORK_FAULTS} from '../../dev/testing/FakeNetwork';
import {TestFleet} from '../../dev/testing/TestFleet';

const PROFILE_REQUEST = {url: '/me'};

function createClient() {
  const fleet = new TestFleet();
  const network = new FakeNetwork(fleet.api);
  const listener = {
    onTokensChange: jest.fn(),
    onSessionExpire: jest.fn(),
    onReachabilityChange: jest.fn(),
  };
  const client = new ApiClient(network.http, fleet.createCredentials(fleet.officer), listener);
  return {fleet, network, listener, client};
}

describe('responses', () => {
  it('returns the server’s error envelope', async () => {
    const {client} = createClient();

    const {error} = await client.sendRequest({url: '/fleet-report', params: {year: 2026}});

    expect(error).toMatchObject({statusCode: 403, code: 'forbidden'});
  });

  it.each([
    'droppedRequest',
    'truncatedResponse',
    'gatewayTimeout',
    'captivePortal',
    'proxyRefusal',
  ] as const)('reports the server as unreachable after the fault %s', async fault => {
    const {client, network, listener} = createClient();
    network.nextDeliveries = [fault];

    expect(await client.sendRequest(PROFILE_REQUEST)).toEqual({error: UNREACHABLE});
    expect(listener.onReachabilityChange).toHaveBeenLastCalledWith(false);
  });

  it('applies a timeout of 30 s when timeoutMs is omitted', async () => {
    const {client, network} = createClient();

    await client.sendRequest(PROFILE_REQUEST);

    expect(network.requests).toMatchObject([{timeout: 30_000}]);
  });
});

describe('token refresh', () => {
  it('repeats a request whose access token has expired', async () => {
    const {client, fleet} = createClient();
    fleet.api.expireAccessTokens();

    expect(await client.sendRequest(PROFILE_REQUEST)).toEqual({data: fleet.officer});
  });

  it('is shared by concurrent requests', async () => {
    const {client, fleet, listener} = createClient();
    fleet.api.expireAccessTokens();

    await Promise.all([1, 2, 3].map(() => client.sendRequest(PROFILE_REQUEST)));

    expect(listener.onTokensChange).toHaveBeenCalledTimes(1);
  });

  it('is not repeated for a 401 that arrives after it', async () => {
    const {client, fleet, network, listener} = createClient();
    fleet.api.expireAccessTokens();
    network.isHoldingRequests = true;
    const results = Promise.all([1, 2].map(() => client.sendRequest(PROFILE_REQUEST)));

    await network.releaseRequest();
    await network.releaseRequest('delivered', 1);
    await network.releaseAllRequests();

    expect(await results).toEqual([{data: fleet.officer}, {data: fleet.officer}]);
    expect(listener.onTokensChange).toHaveBeenCalledTimes(1);
  });

  it('succeeds after the response to an earlier refresh was lost', async () => {
    const {client, fleet, network} = createClient();
    fleet.api.expireAccessTokens();
    network.nextDeliveries = ['delivered', 'lostResponse'];
    await client.sendRequest(PROFILE_REQUEST);

    expect(await client.sendRequest(PROFILE_REQUEST)).toEqual({data: fleet.officer});
  });

  it.each(NETWORK_FAULTS)('keeps the session after the fault %s', async fault => {
    const {client, fleet, network, listener} = createClient();
    fleet.api.expireAccessTokens();
    network.nextDeliveries = ['delivered', fault];

    expect(await client.sendRequest(PROFILE_REQUEST)).toEqual({error: UNREACHABLE});
    expect(listener.onSessionExpire).not.toHaveBeenCalled();
  });

  it('ends the session when the server refuses the refresh token', async () => {
    const {client, fleet, listener} = createClient();
    fleet.api.revokeSessions();

    await client.sendRequest(PROFILE_REQUEST);

    expect(listener.onSessionExpire).toHaveBeenCalledTimes(1);
  });
});
