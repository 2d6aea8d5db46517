import {Client} from 'pg';
import {describe, expect, it, onTestFinished, vi} from 'vitest';

import {expectError} from './support/assertions.ts';
import {createFleet, createFleetAtSea} from './support/fleet.ts';
import {startDatabaseProxy} from './support/tcp-proxy.ts';
import {BASE_ENVIRONMENT, startTestServer, useTestServer} from './support/test-server.ts';
import {
  AUTHORIZATION_QUERY,
  getAuthorizationCode,
  PASSWORD,
  refreshSession,
  signUp,
  submitForm,
} from './support/users.ts';
import document from '../openapi.json' with {type: 'json'};
import {parseServerConfig} from '../src/config/server-config.ts';
import {createOpenApiDocument} from '../src/openapi-document.ts';

/** Sends a report, and holds the server inside its transaction until `release` is called. */
async function sendBlockedReport(fleet) {
  const blocker = new Client(BASE_ENVIRONMENT.DATABASE_URL);
  await blocker.connect();
  await blocker.query('begin');
  await blocker.query('select from vessels where id = $1 for update', [fleet.vesselId]);
  const response = Promise.resolve(fleet.postReport());
  const findWaiters = () =>
    blocker.query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
  await vi.waitUntil(async () => (await findWaiters()).rowCount > 0, {timeout: 30_000});
  return {response, release: () => blocker.end()};
}

it('has an up-to-date openapi.json', async () => {
  expect(await createOpenApiDocument()).toEqual(document);
});

describe('the configuration', () => {
  it.each([
    ['DATABASE_URL', undefined],
    ['JWT_SECRET', undefined],
    ['JWT_SECRET', 'short'],
    ['MEDIA_DIRECTORY', undefined],
    ['PORT', 'eighty'],
    ['PUBLIC_URL', 'http://noonmark.test'],
    ['AUTH_REDIRECT_URIS', 'noonmark://auth, not a URI'],
  ])('refuses %s=%s in production', (name, value) => {
    expect(() =>
      parseServerConfig({...BASE_ENVIRONMENT, NODE_ENV: 'production', [name]: value}),
    ).toThrow(name);
  });

  it.each([
    [undefined, 'loopback'],
    ['2', 2],
    ['true', 1],
    ['false', 0],
    ['10.0.0.0/8, loopback', '10.0.0.0/8, loopback'],
  ])('reads TRUST_PROXY=%s as %j', (value, expected) => {
    expect(parseServerConfig({...BASE_ENVIRONMENT, TRUST_PROXY: value}).trustProxy).toBe(expected);
  });
});

describe('a production server', () => {
  const server = useTestServer({NODE_ENV: 'production'});
  const serverWithRemoteProxy = useTestServer({NODE_ENV: 'production', TRUST_PROXY: '192.0.2.1'});

  it('refuses a request that did not arrive over TLS', async () => {
    await expectError(server.http.get('/health'), 403, 'forbidden');
  });

  it('sends HSTS behind a TLS proxy', async () => {
    await server.http
      .get('/health')
      .set('X-Forwarded-Proto', 'https')
      .expect(200)
      .expect('Strict-Transport-Security', /max-age=\d{8}/);
  });

  it('ignores X-Forwarded-Proto from an address that is not its proxy', async () => {
    await serverWithRemoteProxy.http.get('/health').set('X-Forwarded-Proto', 'https').expect(403);
  });
});

describe('a running server', () => {
  const server = useTestServer();

  it('compresses responses', async () => {
    await (
      await createFleet(server)
    ).admin
      .get('/cii-reference')
      .expect('Content-Encoding', 'gzip');
  });

  it('logs the route, status and user of a request', async () => {
    const {userId} = await signUp(server);

    expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
      method: 'GET',
      route: '/me',
      statusCode: 200,
      userId,
    });
  });

  it('logs no token, code, password or email', async () => {
    const fleet = await createFleet(server);
    const {email, tokens, userId} = await fleet.addMember('viewer');
    const invite = await fleet.createInvite('viewer');
    const reset = await fleet.createResetCode({userId});
    await fleet.admin.delete(`/invites/${invite.code}`).expect(204);
    await refreshSession(server, tokens.refresh_token).expect(200);
    const redirect = await submitForm(server, 'reset', {
      email,
      resetCode: reset.code,
      password: PASSWORD,
    });
    const secrets = [
      PASSWORD,
      email,
      tokens.access_token,
      tokens.refresh_token,
      invite.code,
      reset.code,
      getAuthorizationCode(redirect),
      AUTHORIZATION_QUERY.code_challenge,
    ];

    const log = server.logLines.join('');

    expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
  });
});

it('finishes a write that is in progress at shutdown', async () => {
  const server = await startTestServer();
  const {response, release} = await sendBlockedReport(await createFleetAtSea(server));

  const shutdown = server.stop();
  await vi.waitUntil(() => !server.app.getHttpServer().listening, {timeout: 30_000});
  await release();

  expect((await response).status).toBe(201);
  await shutdown;
});

describe('a server that loses PostgreSQL', () => {
  async function startProxiedFleet() {
    const proxy = await startDatabaseProxy(BASE_ENVIRONMENT.DATABASE_URL);
    const server = await startTestServer({DATABASE_URL: proxy.databaseUrl});
    server.app.useLogger(false);
    onTestFinished(() => server.stop().then(proxy.stop));
    return {proxy, server, fleet: await createFleetAtSea(server)};
  }

  it('answers 503, and never 401, while it is down', async () => {
    const {proxy, server, fleet} = await startProxiedFleet();

    await proxy.stop();

    await expectError(server.http.get('/health'), 503, 'database_unavailable');
    await expectError(fleet.postReport(), 503, 'database_unavailable');
    await expectError(
      refreshSession(server, fleet.admin.tokens.refresh_token),
      503,
      'database_unavailable',
    );
  });

  it('answers 503 for a write whose connection is cut', async () => {
    const {proxy, fleet} = await startProxiedFleet();
    const {response, release} = await sendBlockedReport(fleet);

    await proxy.stop();
    await release();

    await expectError(response, 503, 'database_unavailable');
  });

  it('recovers without a restart', async () => {
    const {proxy, fleet} = await startProxiedFleet();
    await proxy.stop();
    await fleet.postReport().expect(503);

    await proxy.restart();

    await fleet.postReport().expect(201);
  });
});
