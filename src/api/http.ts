import {type AxiosInstance, type CreateAxiosDefaults, create} from 'axios';

/** Long enough for a satellite link. */
const REQUEST_TIMEOUT_MS = 30_000;

/** The instance resolves for every HTTP status, and rejects only when there is no response. */
export function createHttpClient(config: CreateAxiosDefaults): AxiosInstance {
  return create({timeout: REQUEST_TIMEOUT_MS, validateStatus: () => true, ...config});
}
