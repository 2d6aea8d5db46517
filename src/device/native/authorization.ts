import {AuthRequest, makeRedirectUri} from 'expo-auth-session';

import type {AuthorizationGrant} from '../DeviceServices';

export async function requestAuthorization(
  endpoint: string,
  clientId: string,
): Promise<AuthorizationGrant | null> {
  const redirectUri = makeRedirectUri({scheme: 'noonmark', path: 'auth'});
  const request = new AuthRequest({clientId, redirectUri, usePKCE: true});
  // An ephemeral session shares no cookies with Safari, so iOS shows no consent alert.
  const result = await request.promptAsync(
    {authorizationEndpoint: endpoint},
    {preferEphemeralSession: true},
  );
  if (result.type !== 'success' && result.type !== 'error') {
    return null;
  }
  const {code} = result.params;
  if (result.type === 'error' || !code || !request.codeVerifier) {
    throw new Error(`authorization failed with error ${result.error?.code ?? 'missing_code'}`);
  }
  return {code, codeVerifier: request.codeVerifier, redirectUri};
}
