import type {AxiosResponse, InternalAxiosRequestConfig} from 'axios';
import {setImmediate} from 'node:timers';

import {createHttpClient} from '../../src/api/http';
import type {FakeApi} from '../fakeApi/FakeApi';
import {FAKE_API_URL} from '../fakeApi/mediaRoutes';
import {Refusal} from '../fakeApi/refusals';

/** Responses to a request that no route handler has seen. */
const INJECTED_RESPONSES = {
  captivePortal: {status: 200, data: '<html><body>Buy a Wi-Fi voucher</body></html>'},
  proxyRefusal: {status: 403, data: '<html><body>Forbidden</body></html>'},
  foreignJson: {status: 200, data: '{"status":"ok"}'},
  rateLimit: {status: 429, data: JSON.stringify(new Refusal(429, 'rate_limited').body)},
  serverError: {status: 500, data: JSON.stringify(new Refusal(500, 'internal_error').body)},
};

export const NETWORK_FAULTS = [
  'droppedRequest',
  'lostResponse',
  'truncatedResponse',
  'gatewayTimeout',
  'captivePortal',
  'proxyRefusal',
  'foreignJson',
  'rateLimit',
  'serverError',
] as const;

export type Delivery = 'delivered' | (typeof NETWORK_FAULTS)[number];

/** Resolves after every promise callback that does not wait for a timer or a held request. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** The link between one phone and a `FakeApi`. */
export class FakeNetwork {
  /** Every request that the app has made, oldest first. */
  readonly requests: InternalAxiosRequestConfig[] = [];
  /** What happens to the next requests. Those after them are delivered. */
  nextDeliveries: Delivery[] = [];
  /** While true, a request stays in flight until `releaseRequest`. */
  isHoldingRequests = false;

  readonly http = createHttpClient({
    baseURL: FAKE_API_URL,
    adapter: async config => {
      this.requests.push(config);
      return this.transmitRequest(config, await this.getNextDelivery());
    },
  });

  private readonly heldRequests: ((delivery: Delivery) => void)[] = [];

  constructor(
    private readonly api: FakeApi,
    private readonly device = {isConnected: true},
  ) {}

  get heldRequestCount(): number {
    return this.heldRequests.length;
  }

  /** Returns the method and path of each request, such as `POST /voyages`. */
  listRequestLines(): string[] {
    return this.requests.map(({method, url}) => `${method?.toUpperCase()} ${url}`);
  }

  async releaseRequest(delivery: Delivery = 'delivered', index = 0): Promise<void> {
    await flushPromises();
    this.heldRequests.splice(index, 1)[0]?.(delivery);
    await flushPromises();
  }

  async releaseAllRequests(): Promise<void> {
    this.isHoldingRequests = false;
    this.heldRequests.splice(0).forEach(resolve => resolve('delivered'));
    await flushPromises();
  }

  private async getNextDelivery(): Promise<Delivery> {
    if (!this.device.isConnected) {
      return 'droppedRequest';
    }
    return this.isHoldingRequests
      ? new Promise(resolve => this.heldRequests.push(resolve))
      : (this.nextDeliveries.shift() ?? 'delivered');
  }

  private async transmitRequest(
    config: InternalAxiosRequestConfig,
    delivery: Delivery,
  ): Promise<AxiosResponse> {
    switch (delivery) {
      case 'delivered':
        return this.api.adapter(config);
      case 'droppedRequest':
        throw new Error(`request to ${config.url} was dropped`);
      case 'lostResponse':
        await this.api.adapter(config);
        throw new Error(`response from ${config.url} was lost`);
      case 'truncatedResponse': {
        const response = await this.api.adapter(config);
        return {...response, data: response.data.slice(0, -1)};
      }
      case 'gatewayTimeout':
        return {...(await this.api.adapter(config)), status: 504, data: 'Gateway Timeout'};
      default:
        return {...INJECTED_RESPONSES[delivery], statusText: '', headers: {}, config};
    }
  }
}
