import type {AxiosInstance, AxiosResponse} from 'axios';
import {createContext} from 'react';

import {requestTokens, type Tokens} from './credentials';
import {type ApiResult, isApiError, UNREACHABLE} from './failure';
import {useRequiredContext} from '../utils/useRequiredContext';

export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
  timeoutMs?: number;
}

export interface ApiClientListener {
  onTokensChange(tokens: Tokens): void;
  /** The server refused the refresh token. */
  onSessionExpire(): void;
  onReachabilityChange(isReachable: boolean): void;
}

function readResponse<Data>({status, data}: AxiosResponse<Data>): ApiResult<Data> {
  const isJsonSuccess = status >= 200 && status < 300 && typeof data === 'object' && data !== null;
  if (isJsonSuccess || status === 204) {
    return {data};
  }
  return {error: isApiError(data) ? data : UNREACHABLE};
}

/**
 * Sends the requests of one signed-in session. Each sign-in makes a new client, so a request that is
 * still in flight at sign-out can never be retried with another user's token.
 */
export class ApiClient {
  private pendingRefresh: Promise<boolean> | null = null;

  constructor(
    private readonly http: AxiosInstance,
    private tokens: Tokens,
    private readonly listener: ApiClientListener,
  ) {}

  /** Never rejects. */
  async sendRequest<Data>(request: ApiRequest): Promise<ApiResult<Data>> {
    const result = await this.sendWithRefresh<Data>(request).catch(() => ({error: UNREACHABLE}));
    this.listener.onReachabilityChange(result.error !== UNREACHABLE);
    return result;
  }

  /** Returns what an image view needs to download `url` itself. */
  createImageSource(url: string): {uri: string; headers: Record<string, string>} {
    return {uri: this.http.getUri({url}), headers: this.getHeaders()};
  }

  /** Concurrent calls share one request. Resolves to false when the session has expired. */
  refreshTokens(): Promise<boolean> {
    this.pendingRefresh ??= this.exchangeRefreshToken().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async sendWithRefresh<Data>(request: ApiRequest): Promise<ApiResult<Data>> {
    const initialTokens = this.tokens;
    const result = await this.sendOnce<Data>(request);
    if (result.error?.statusCode !== 401) {
      return result;
    }
    const hasNewTokens = this.tokens !== initialTokens || (await this.refreshTokens());
    return hasNewTokens ? this.sendOnce(request) : result;
  }

  private async sendOnce<Data>(request: ApiRequest): Promise<ApiResult<Data>> {
    const {url, method, params, body: data, timeoutMs: timeout} = request;
    const headers = this.getHeaders();
    return readResponse(await this.http.request({url, method, params, data, timeout, headers}));
  }

  private async exchangeRefreshToken(): Promise<boolean> {
    const tokens = await requestTokens(this.http, {
      grant_type: 'refresh_token',
      refresh_token: this.tokens.refreshToken,
    });
    if (tokens) {
      this.tokens = tokens;
      this.listener.onTokensChange(tokens);
    } else {
      this.listener.onSessionExpire();
    }
    return tokens !== null;
  }

  private getHeaders(): Record<string, string> {
    return {Authorization: `Bearer ${this.tokens.accessToken}`};
  }
}

export const ApiClientContext = createContext<ApiClient | null>(null);

export function useApiClient(): ApiClient {
  return useRequiredContext(ApiClientContext, 'ApiClientContext');
}
