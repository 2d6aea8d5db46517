import type {AxiosAdapter} from 'axios';
import {randomUUID} from 'node:crypto';

import {accountRoutes} from './accountRoutes';
import type {Database} from './database';
import {mediaRoutes} from './mediaRoutes';
import {Refusal} from './refusals';
import {reportRoutes} from './reportRoutes';
import {resultRoutes} from './resultRoutes';
import type {FakeRequest, FakeResponse, Routes} from './routing';
import {vesselRoutes} from './vesselRoutes';
import {voyageRoutes} from './voyageRoutes';
import type {Profile} from '../../src/api/generated';

const ROUTES: Routes = {
  ...accountRoutes,
  ...mediaRoutes,
  ...reportRoutes,
  ...resultRoutes,
  ...vesselRoutes,
  ...voyageRoutes,
};

/** An in-memory implementation of the routes that the app's tests use. Any other route gives 404. */
export class FakeApi {
  readonly database: Database = {
    companies: new Map(),
    usersByAuthorizationCode: new Map(),
    sessions: new Set(),
  };

  /** Bodies cross this adapter as JSON text, so the app and the database share no object. */
  readonly adapter: AxiosAdapter = async config => {
    const isJson = config.headers['Content-Type'] === 'application/json';
    const {status, data} = this.handleRequest({
      method: String(config.method).toUpperCase(),
      url: String(config.url),
      params: config.params,
      body: isJson ? JSON.parse(config.data) : config.data,
      accessToken: String(config.headers.Authorization).replace('Bearer ', ''),
    });
    return {status, statusText: '', headers: {}, config, data: JSON.stringify(data) ?? ''};
  };

  handleRequest(request: FakeRequest): FakeResponse {
    const {method, url} = request;
    const [, collection, id = ''] = url.split('/');
    const handler = ROUTES[`${method} ${url}`] ?? ROUTES[`${method} /${collection}/:id`];
    try {
      if (!handler) {
        throw new Refusal(404, 'not_found');
      }
      return handler({...request, database: this.database, id});
    } catch (error) {
      if (error instanceof Refusal) {
        return {status: error.body.statusCode, data: error.body};
      }
      throw error;
    }
  }

  /** Returns the code that the sign-in page redirects with after `user` signs in. */
  createAuthorizationCode(user: Profile): string {
    const code = randomUUID();
    this.database.usersByAuthorizationCode.set(code, user);
    return code;
  }

  expireAccessTokens(): void {
    this.database.sessions.forEach(session => session.accessTokens.clear());
  }

  revokeSessions(): void {
    this.database.sessions.clear();
  }
}
