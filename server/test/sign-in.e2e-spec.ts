import {afterEach, describe, expect, it, vi} from 'vitest';

import {expectError} from './support/assertions.ts';
import {getBody} from './support/fleet.ts';
import {queryDatabase, useTestServer} from './support/test-server.ts';
import {
  AUTHORIZATION_QUERY,
  buildAccount,
  createClient,
  exchangeCode,
  getAuthorizationCode,
  PASSWORD,
  refreshSession,
  signIn,
  signUp,
  submitForm,
} from './support/users.ts';
import {MINUTE_MS} from '../../core/common/time.ts';
import {hashSecret} from '../src/common/secrets.ts';

const server = useTestServer();

afterEach(() => vi.useRealTimers());

async function createAuthorizationCode() {
  return getAuthorizationCode(await submitForm(server, 'sign-up', buildAccount()));
}

async function expectOAuthError(request, error) {
  expect(await getBody(request, 400)).toMatchObject({error});
}

describe('the sign-in pages', () => {
  it("run the whole sign-in with the phone's redirect URI", async () => {
    const {email} = await signUp(server);

    await server.http.get('/auth/sign-in').query(AUTHORIZATION_QUERY).expect(200, /<form/);
    const redirect = await submitForm(server, 'sign-in', {email, password: PASSWORD});
    const tokens = await getBody(exchangeCode(server, getAuthorizationCode(redirect)));

    expect(redirect.headers.location).toMatch(
      /^noonmark:\/\/auth\?code=[\w-]+&state=state\+%26\+more$/,
    );
    expect(await getBody(createClient(server, tokens.access_token).get('/me'))).toMatchObject({
      email,
      membership: null,
    });
  });

  it("allow the form's redirect to the app in their content security policy", async () => {
    const {headers} = await server.http.get('/auth/sign-in').query(AUTHORIZATION_QUERY);

    expect(headers['content-security-policy']).toContain("form-action 'self' noonmark:");
  });

  it.each(['auth.css', 'mark.svg', 'fonts/IBMPlexSans-Regular-Latin1.woff2'])(
    'load %s from this server',
    async path => {
      await server.http.get(`/auth/assets/${path}`).expect(200);
    },
  );

  it.each([
    {redirect_uri: 'noonmark://auth/'},
    {redirect_uri: 'noonmark://auth?next=1'},
    {redirect_uri: 'noonmark://auth.example.com'},
    {redirect_uri: 'https://example.com/auth'},
    {code_challenge: undefined},
    {code_challenge_method: 'plain'},
  ])('refuse the authorization request %o', async query => {
    const {email} = await signUp(server);

    await submitForm(server, 'sign-in', {email, password: PASSWORD}, query).expect(
      400,
      /This link does not work/,
    );
  });

  it('accept an email with other letter case and surrounding spaces', async () => {
    const user = await signUp(server);

    expect((await signIn(server, ` ${user.email.toUpperCase()} `)).userId).toBe(user.userId);
  });

  it.each(['r&d@example.com', 'kari@example.xn--p1ai'])('accept the email %s', async email => {
    expect((await signUp(server, {email})).email).toBe(email);
  });

  it('accept a password with decomposed accents', async () => {
    const user = await signUp(server, {password: 'blåbærsyltetøy'.normalize('NFC')});

    expect((await signIn(server, user.email, 'blåbærsyltetøy'.normalize('NFD'))).userId).toBe(
      user.userId,
    );
  });

  it('refuse a wrong password', async () => {
    const {email} = await signUp(server);

    await submitForm(server, 'sign-in', {email, password: 'incorrect'}).expect(
      400,
      /id="password-message">Wrong email or password/,
    );
  });

  it('refuse an unknown email with the text of a wrong password', async () => {
    await submitForm(server, 'sign-in', buildAccount()).expect(400, /Wrong email or password/);
  });

  it('refuse a second account for an email', async () => {
    const {email} = await signUp(server);

    await submitForm(server, 'sign-up', buildAccount({email})).expect(
      400,
      /id="email-message">This email already has an account/,
    );
  });

  it('show the error of a short password under its field', async () => {
    await submitForm(server, 'sign-up', buildAccount({password: 'short'})).expect(
      400,
      /id="password-message">Use at least 8 characters/,
    );
  });

  it('keep a typed value as text', async () => {
    const {text} = await submitForm(server, 'sign-up', {displayName: '"><b>A&B</b>'});

    expect(text).toContain('value="&quot;&gt;&lt;b&gt;A&amp;B&lt;/b&gt;"');
  });

  it('do not send a typed password back', async () => {
    const {text} = await submitForm(server, 'sign-up', {password: PASSWORD}).expect(400);

    expect(text).not.toContain(PASSWORD);
  });

  it('store the password as an Argon2id hash', async () => {
    const {userId} = await signUp(server);

    const [user] = await queryDatabase('select password_hash from users where id = $1', [userId]);

    expect(user.password_hash).toMatch(/^\$argon2id\$/);
  });
});

describe('an authorization code', () => {
  it('works once', async () => {
    const code = await createAuthorizationCode();

    const responses = await Promise.all([exchangeCode(server, code), exchangeCode(server, code)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 400]);
  });

  it.each([
    [{code_verifier: 'x'.repeat(43)}, 'invalid_grant'],
    [{redirect_uri: 'noonmark://other'}, 'invalid_grant'],
    [{code_verifier: undefined}, 'invalid_request'],
    [{grant_type: undefined}, 'invalid_request'],
    [{grant_type: 'password'}, 'unsupported_grant_type'],
  ])('with %o gives %s', async (overrides, error) => {
    await expectOAuthError(exchangeCode(server, await createAuthorizationCode(), overrides), error);
  });

  it('expires', async () => {
    const code = await createAuthorizationCode();
    await queryDatabase(
      `update authorization_codes set expires_at = expires_at - interval '11 minutes' where code_hash = $1`,
      [hashSecret(code)],
    );

    await expectOAuthError(exchangeCode(server, code), 'invalid_grant');
  });
});

describe('a session', () => {
  function ageSession(userId, dayCount) {
    return queryDatabase(
      'update sessions set expires_at = expires_at - make_interval(days => $2) where user_id = $1',
      [userId, dayCount],
    );
  }

  it('has an access token that expires after 15 minutes', async () => {
    const user = await signUp(server);

    vi.setSystemTime(Date.now() + 16 * MINUTE_MS);

    await expectError(user.get('/me'), 401, 'unauthenticated');
  });

  it('refuses an access token with another signature', async () => {
    const {tokens} = await signUp(server);
    const accessToken = tokens.access_token.replace(/[^.]+$/, 'A'.repeat(43));

    await expectError(createClient(server, accessToken).get('/me'), 401, 'unauthenticated');
  });

  it('gives a working access token on refresh', async () => {
    const {tokens} = await signUp(server);

    const refreshed = await getBody(refreshSession(server, tokens.refresh_token));

    await createClient(server, refreshed.access_token).get('/me').expect(200);
  });

  it('repeats a refresh weeks after its response was lost', async () => {
    const {tokens, userId} = await signUp(server);
    const lost = await getBody(refreshSession(server, tokens.refresh_token));
    await ageSession(userId, 30);

    const repeated = await getBody(refreshSession(server, tokens.refresh_token));

    expect(repeated.refresh_token).toBe(lost.refresh_token);
  });

  it('refuses a refresh token after its successor was used', async () => {
    const {tokens} = await signUp(server);
    const successor = await getBody(refreshSession(server, tokens.refresh_token));
    await refreshSession(server, successor.refresh_token).expect(200);

    await expectOAuthError(refreshSession(server, tokens.refresh_token), 'invalid_grant');
  });

  it('lasts 90 days from its last refresh', async () => {
    const {tokens, userId} = await signUp(server);
    await ageSession(userId, 89);
    const refreshed = await getBody(refreshSession(server, tokens.refresh_token));
    await ageSession(userId, 89);

    await refreshSession(server, refreshed.refresh_token).expect(200);
  });

  it('expires after 90 days without a refresh', async () => {
    const {tokens, userId} = await signUp(server);
    await ageSession(userId, 91);

    await expectOAuthError(refreshSession(server, tokens.refresh_token), 'invalid_grant');
  });

  it('loses both tokens on sign-out', async () => {
    const user = await signUp(server);

    await user.delete('/auth/session').expect(204);

    await expectError(user.get('/me'), 401, 'unauthenticated');
    await expectOAuthError(refreshSession(server, user.tokens.refresh_token), 'invalid_grant');
  });
});
