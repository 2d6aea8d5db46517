import {openAuthSessionAsync, WebBrowserResultType} from 'expo-web-browser';
import {createHash} from 'node:crypto';

import {requestAuthorization} from './authorization';

jest.mock('expo-web-browser');
jest.mock('expo-linking', () => ({
  createURL: (path: string, {scheme}: {scheme: string}) => `${scheme}://${path}`,
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const ENDPOINT = 'https://api.noonmark.test/auth/sign-in';
const openAuthSession = jest.mocked(openAuthSessionAsync);

/** Makes the sign-in page redirect with `params`, and by default with the request's state. */
function authorizeWithRedirect(params: Record<string, string>) {
  openAuthSession.mockImplementation(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get('state') ?? '';
    return {type: 'success', url: `${redirectUri}?${new URLSearchParams({state, ...params})}`};
  });
  return requestAuthorization(ENDPOINT, 'noonmark');
}

it('returns the code with the app’s redirect URI', async () => {
  expect(await authorizeWithRedirect({code: 'code-1'})).toMatchObject({
    code: 'code-1',
    redirectUri: 'noonmark://auth',
  });
});

it('sends the S256 challenge of the verifier that it returns', async () => {
  const grant = await authorizeWithRedirect({code: 'code-1'});

  const {searchParams} = new URL(openAuthSession.mock.lastCall![0]);
  expect(Object.fromEntries(searchParams)).toMatchObject({
    code_challenge: createHash('sha256').update(grant!.codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
});

it('rejects a redirect with another state', async () => {
  await expect(authorizeWithRedirect({code: 'code-1', state: 'other'})).rejects.toThrow(
    'state_mismatch',
  );
});

it('returns null when the sign-in page is closed', async () => {
  openAuthSession.mockResolvedValue({type: WebBrowserResultType.CANCEL});

  expect(await requestAuthorization(ENDPOINT, 'noonmark')).toBeNull();
});
