import {randomUUID} from 'node:crypto';

export const PASSWORD = 'correct horse battery';

// The example of RFC 7636, appendix B.
export const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
export const AUTHORIZATION_QUERY = {
  client_id: 'noonmark',
  response_type: 'code',
  redirect_uri: 'noonmark://auth',
  state: 'state & more',
  code_challenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  code_challenge_method: 'S256',
};

export function buildAccount(overrides = {}) {
  return {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    displayName: 'Kari Berg',
    ...overrides,
  };
}

export function submitForm(server, page, form, query = {}) {
  return server.http
    .post(`/auth/${page}`)
    .query({...AUTHORIZATION_QUERY, ...query})
    .type('form')
    .send(form);
}

export function getAuthorizationCode(redirect) {
  return new URL(redirect.headers.location).searchParams.get('code');
}

export function exchangeCode(server, code, overrides = {}) {
  return server.http
    .post('/auth/session')
    .type('form')
    .send({
      client_id: 'noonmark',
      grant_type: 'authorization_code',
      code,
      code_verifier: CODE_VERIFIER,
      redirect_uri: AUTHORIZATION_QUERY.redirect_uri,
      ...overrides,
    });
}

export function refreshSession(server, refreshToken) {
  return server.http
    .post('/auth/session')
    .type('form')
    .send({grant_type: 'refresh_token', refresh_token: refreshToken});
}

/** Returns get, post, patch, put and delete functions that send `accessToken`, if there is one. */
export function createClient(server, accessToken) {
  const headers = accessToken ? {Authorization: `Bearer ${accessToken}`} : {};
  return Object.fromEntries(
    ['get', 'post', 'patch', 'put', 'delete'].map(method => [
      method,
      (path, body) => server.http[method](path).set(headers).send(body),
    ]),
  );
}

async function startSession(server, page, form) {
  const redirect = await submitForm(server, page, form).expect(303);
  const {body: tokens} = await exchangeCode(server, getAuthorizationCode(redirect)).expect(200);
  const client = createClient(server, tokens.access_token);
  const {userId, email} = (await client.get('/me').expect(200)).body;
  return {...client, userId, email, tokens};
}

export function signUp(server, overrides) {
  return startSession(server, 'sign-up', buildAccount(overrides));
}

export function signIn(server, email, password = PASSWORD) {
  return startSession(server, 'sign-in', {email, password});
}
