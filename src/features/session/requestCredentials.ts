import type {AxiosInstance} from 'axios';

import {type Credentials, OAUTH_CLIENT_ID, requestTokens} from '../../api/credentials';
import type {Profile} from '../../api/generated';
import type {DeviceServices} from '../../device/DeviceServices';

/** Runs the authorization code flow. Resolves to null when the user closes the sign-in page. */
export async function requestCredentials(
  device: DeviceServices,
  http: AxiosInstance,
): Promise<Credentials | null> {
  const endpoint = http.getUri({url: '/auth/sign-in'});
  const grant = await device.requestAuthorization(endpoint, OAUTH_CLIENT_ID);
  if (!grant) {
    return null;
  }
  const tokens = await requestTokens(http, {
    grant_type: 'authorization_code',
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: grant.redirectUri,
  });
  if (!tokens) {
    throw new Error('POST /auth/session refused the authorization code');
  }
  // The user id selects the sync queue, also on a later start without a network.
  const {status, data} = await http.get<Partial<Profile>>('/me', {
    headers: {Authorization: `Bearer ${tokens.accessToken}`},
  });
  if (!data.userId) {
    throw new Error(`GET /me returned status ${status} without a userId`);
  }
  return {...tokens, userId: data.userId};
}
