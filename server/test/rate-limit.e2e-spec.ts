import {expect, it} from 'vitest';

import {expectError} from './support/assertions.ts';
import {useTestServer} from './support/test-server.ts';
import {buildAccount, PASSWORD, signUp, submitForm} from './support/users.ts';

const server = useTestServer({AUTH_RATE_LIMIT_PER_MINUTE: '2'});

async function collectStatuses(requestCount, sendRequest) {
  const statuses = [];
  for (let index = 0; index < requestCount; index++) {
    statuses.push((await sendRequest(index)).status);
  }
  return statuses;
}

it.each(['sign-in', 'reset'])('limits the attempts for one account on the %s page', async page => {
  const form = {...buildAccount(), resetCode: 'AAAAAAAA'};
  await collectStatuses(2, () => submitForm(server, page, form).expect(400));

  await submitForm(server, page, form).expect(429, /Too many attempts/);
});

it('counts the spellings of an email together', async () => {
  const emails = ['kari@example.com', 'KARI@example.com', ' kari@example.com '];

  const statuses = await collectStatuses(3, index =>
    submitForm(server, 'sign-in', {email: emails[index], password: 'incorrect'}),
  );

  expect(statuses).toEqual([400, 400, 429]);
});

it.each([
  ['post', '/invites/redeem', {code: 'AAAAAAAA'}],
  ['put', '/me/password', {currentPassword: 'incorrect', newPassword: PASSWORD}],
])('limits %s %s for one user', async (method, path, body) => {
  const user = await signUp(server);
  await collectStatuses(2, () => user[method](path, body).expect(400));

  await expectError(user[method](path, body), 429, 'rate_limited');
});

it('lets a crew member sign in from the address of one who is limited', async () => {
  const {email} = await signUp(server);
  const limitedAccount = buildAccount();
  await collectStatuses(50, () => submitForm(server, 'sign-in', limitedAccount));

  await submitForm(server, 'sign-in', {email, password: PASSWORD}).expect(303);
});

it('limits one address that tries many accounts', async () => {
  const statuses = await collectStatuses(41, () =>
    submitForm(server, 'sign-in', buildAccount()).set('X-Forwarded-For', '203.0.113.7'),
  );

  expect(statuses.slice(-2)).toEqual([400, 429]);
});
