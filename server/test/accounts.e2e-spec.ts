import {beforeEach, describe, expect, it} from 'vitest';

import {expectError, expectFieldError} from './support/assertions.ts';
import {createFleetAtSea, getBody} from './support/fleet.ts';
import {BASE_ENVIRONMENT, queryDatabase, useTestServer} from './support/test-server.ts';
import {
  exchangeCode,
  getAuthorizationCode,
  PASSWORD,
  refreshSession,
  signIn,
  signUp,
  submitForm,
} from './support/users.ts';
import {AccountsService} from '../src/accounts/accounts.service.ts';
import {runInCommandContext} from '../src/commands/command-context.ts';
import {CompaniesService} from '../src/companies/companies.service.ts';
import {SessionsService} from '../src/sessions/sessions.service.ts';

const NEW_PASSWORD = 'another long password';
const server = useTestServer();
let fleet, officer;

beforeEach(async () => {
  fleet = await createFleetAtSea(server);
  officer = await fleet.addMember('officer');
});

describe('the profile', () => {
  it('has the membership', async () => {
    expect((await getBody(officer.get('/me'))).membership).toEqual({
      companyId: fleet.companyId,
      companyName: 'Tern Shipping',
      role: 'officer',
      vesselIds: [fleet.vesselId],
      adminNames: ['Ada Admin'],
    });
  });

  it('keeps the fields that a patch omits', async () => {
    await officer.patch('/me', {rank: ' Master '}).expect(200);

    expect(await getBody(officer.get('/me'))).toMatchObject({
      displayName: 'Kari Berg',
      rank: 'Master',
    });
  });

  it('stores an empty rank as null', async () => {
    expect((await getBody(officer.patch('/me', {rank: ''}))).rank).toBeNull();
  });
});

describe('a password change', () => {
  const changePassword = currentPassword =>
    officer.put('/me/password', {currentPassword, newPassword: NEW_PASSWORD});

  it('replaces the password', async () => {
    await changePassword(PASSWORD).expect(204);

    await submitForm(server, 'sign-in', {email: officer.email, password: PASSWORD}).expect(400);
    await submitForm(server, 'sign-in', {email: officer.email, password: NEW_PASSWORD}).expect(303);
  });

  it('needs the current password', async () => {
    await expectFieldError(changePassword('incorrect'), 'currentPassword', 'wrong_password');
  });

  it('voids a sign-in that had already verified the old password', async () => {
    const credential = await server.app
      .get(AccountsService)
      .verifyCredentials({email: officer.email, password: PASSWORD});
    await changePassword(PASSWORD).expect(204);

    const code = server.app
      .get(SessionsService)
      .createAuthorizationCode(credential, 'noonmark://auth', 'challenge');

    await expect(code).rejects.toMatchObject({body: {fieldErrors: [{code: 'wrong_password'}]}});
  });

  it('voids an authorization code of the old password', async () => {
    const redirect = await submitForm(server, 'sign-in', {
      email: officer.email,
      password: PASSWORD,
    });

    await changePassword(PASSWORD).expect(204);

    await exchangeCode(server, getAuthorizationCode(redirect)).expect(400);
  });

  it('is accepted once when two use the same old password', async () => {
    const responses = await Promise.all([changePassword(PASSWORD), changePassword(PASSWORD)]);

    expect(responses.map(response => response.status).sort()).toEqual([204, 400]);
  });

  it('ends only the other sessions', async () => {
    const otherSession = await signIn(server, officer.email);

    await changePassword(PASSWORD).expect(204);

    await officer.get('/me').expect(200);
    await otherSession.get('/me').expect(401);
    await refreshSession(server, otherSession.tokens.refresh_token).expect(400);
  });
});

describe('a reset code', () => {
  const submitReset = (resetCode, email = officer.email) =>
    submitForm(server, 'reset', {email, resetCode, password: NEW_PASSWORD});

  it('sets the password when typed in lower case with a hyphen', async () => {
    const {code} = await fleet.createResetCode(officer);

    await submitReset(`${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase()).expect(303);

    expect((await signIn(server, officer.email, NEW_PASSWORD)).userId).toBe(officer.userId);
  });

  it('ends the existing sessions', async () => {
    await submitReset((await fleet.createResetCode(officer)).code).expect(303);

    await officer.get('/me').expect(401);
  });

  it("does not reset another member's password", async () => {
    await submitReset((await fleet.createResetCode(officer)).code, fleet.admin.email).expect(400);
  });

  it.each([
    ['its use', code => submitReset(code).expect(303)],
    ['a newer code', () => fleet.createResetCode(officer)],
    ['a role change', () => fleet.admin.patch(`/members/${officer.userId}`, {role: 'admin'})],
    ["the member's removal", () => fleet.admin.delete(`/members/${officer.userId}`)],
    [
      "the issuer's removal",
      async () => (await fleet.addMember('admin')).delete(`/members/${fleet.admin.userId}`),
    ],
    [
      '24 hours',
      () =>
        queryDatabase(
          `update reset_codes set expires_at = expires_at - interval '24 hours 1 minute' where user_id = $1`,
          [officer.userId],
        ),
    ],
  ])('is void after %s', async (_name, voidCode) => {
    const {code} = await fleet.createResetCode(officer);

    await voidCode(code);

    await submitReset(code).expect(400, /Invalid or expired code/);
  });

  it('is not issued by one admin for another', async () => {
    const {userId} = await fleet.addMember('admin');

    await expectError(fleet.admin.post(`/members/${userId}/reset-code`), 403, 'forbidden');
  });

  it('is issued for an admin by the server command', async () => {
    const {code} = await runInCommandContext(BASE_ENVIRONMENT.DATABASE_URL, context =>
      context.get(AccountsService).createOperatorResetCode(fleet.admin.email),
    );

    await submitReset(code, fleet.admin.email).expect(303);
  });
});

describe('account deletion', () => {
  it("keeps the company's reports without the author's name", async () => {
    const {id} = await fleet.addReport({}, officer);

    await officer.delete('/me').expect(204);

    expect(await fleet.getReport(id)).toMatchObject({
      createdBy: officer.userId,
      createdByName: null,
    });
  });

  it('erases the name from the audit log', async () => {
    await fleet.createResetCode(officer);
    expect(JSON.stringify(await fleet.listAudit())).toContain('Kari Berg');

    await officer.delete('/me').expect(204);

    expect(JSON.stringify(await fleet.listAudit())).not.toContain('Kari Berg');
  });

  it('ends the session', async () => {
    await officer.delete('/me').expect(204);

    await officer.get('/me').expect(401);
  });

  it('frees the email for a new account', async () => {
    await officer.delete('/me').expect(204);

    expect((await signUp(server, {email: officer.email})).userId).not.toBe(officer.userId);
  });

  it('fails a company creation that was already authenticated', async () => {
    await officer.delete('/me').expect(204);

    const profile = server.app.get(CompaniesService).createCompany(officer, {name: 'Late'});

    await expect(profile).rejects.toMatchObject({body: {code: 'unauthenticated'}});
  });

  const deleteVessel = () => fleet.admin.delete(`/vessels/${fleet.vesselId}`).expect(204);
  const deleteOfficer = () => officer.delete('/me').expect(204);

  it.each([
    ['another member', deleteVessel],
    ['a vessel', deleteOfficer],
  ])('is refused for the last admin of a company with %s', async (_name, deleteOtherRecord) => {
    await deleteOtherRecord();

    await expectError(fleet.admin.delete('/me'), 409, 'last_admin');
  });

  it('works for the only member of a company without vessels', async () => {
    await deleteVessel();
    await deleteOfficer();

    await fleet.admin.delete('/me').expect(204);
  });
});
