import type {AxiosInstance} from 'axios';

import type {KeyValueStorage} from '../device/DeviceServices';
import {parseVersioned, serializeVersioned} from '../device/storageEntries';

export const OAUTH_CLIENT_ID = 'noonmark';

const STORAGE_KEY = 'credentials';
const FORMAT_VERSION = 1;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface Credentials extends Tokens {
  userId: string;
}

export async function readCredentials(storage: KeyValueStorage): Promise<Credentials | null> {
  return parseVersioned(FORMAT_VERSION, await storage.getItem(STORAGE_KEY));
}

export function writeCredentials(
  storage: KeyValueStorage,
  credentials: Credentials,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, serializeVersioned(FORMAT_VERSION, credentials));
}

export function removeCredentials(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}

/**
 * Calls the OAuth token endpoint with `grant`. Resolves to null only when the server refuses the
 * grant, and rejects for every other failure, so that a network error never signs the user out.
 */
export async function requestTokens(
  http: AxiosInstance,
  grant: Record<string, string>,
): Promise<Tokens | null> {
  const body = new URLSearchParams({...grant, client_id: OAUTH_CLIENT_ID}).toString();
  const {status, data} = await http.post<Partial<Record<string, string>> | null>(
    '/auth/session',
    body,
    {headers: {'Content-Type': 'application/x-www-form-urlencoded'}},
  );
  if (data?.access_token && data.refresh_token) {
    return {accessToken: data.access_token, refreshToken: data.refresh_token};
  }
  if (data?.error === 'invalid_grant') {
    return null;
  }
  throw new Error(`POST /auth/session returned status ${status} without tokens`);
}
