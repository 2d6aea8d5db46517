import {beforeEach, describe, expect, it} from 'vitest';

import {expectError} from './support/assertions.ts';
import {createFleetAtSea, getBody} from './support/fleet.ts';
import {queryDatabase, useTestServer} from './support/test-server.ts';
import {signUp} from './support/users.ts';

const server = useTestServer();
let fleet, admin;

beforeEach(async () => {
  fleet = await createFleetAtSea(server);
  admin = fleet.admin;
});

async function redeemAsNewUser(code) {
  return (await signUp(server)).post('/invites/redeem', {code});
}

describe('an invite', () => {
  it('gives its role and vessels when typed in lower case with spaces', async () => {
    const {code} = await fleet.createInvite('officer');

    const {body} = await redeemAsNewUser(` ${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase());

    expect(body.membership).toMatchObject({
      companyId: fleet.companyId,
      role: 'officer',
      vesselIds: [fleet.vesselId],
    });
  });

  it('admits one of two users who redeem it at once', async () => {
    const {code} = await fleet.createInvite('viewer');

    const responses = await Promise.all([redeemAsNewUser(code), redeemAsNewUser(code)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 400]);
  });

  it('is not used up by a user who already has a company', async () => {
    const invite = await fleet.createInvite('viewer');

    await admin.post('/invites/redeem', invite).expect(403);

    expect(await getBody(admin.get('/invites'))).toEqual([invite]);
  });

  it('can be redeemed again by its user after a lost response', async () => {
    const [user, invite] = await Promise.all([signUp(server), fleet.createInvite('viewer')]);
    const profile = await getBody(user.post('/invites/redeem', invite));

    await user.post('/invites/redeem', invite).expect(200, profile);
  });

  it('does not admit its user again after removal', async () => {
    const [user, invite] = await Promise.all([signUp(server), fleet.createInvite('viewer')]);
    await user.post('/invites/redeem', invite).expect(200);
    await admin.delete(`/members/${user.userId}`).expect(204);

    await expectError(user.post('/invites/redeem', invite), 400, 'invite_invalid');
  });

  it('is not listed after its use', async () => {
    await fleet.addMember('viewer');

    expect(await getBody(admin.get('/invites'))).toEqual([]);
  });

  it.each([
    ['revocation', code => admin.delete(`/invites/${code}`)],
    [
      "the issuer's demotion",
      async () =>
        (await fleet.addMember('admin')).patch(`/members/${admin.userId}`, {role: 'viewer'}),
    ],
    [
      "the issuer's account deletion",
      () => fleet.addMember('admin').then(() => admin.delete('/me')),
    ],
    [
      '7 days',
      code =>
        queryDatabase(
          `update invites set expires_at = expires_at - interval '168 hours 1 minute' where code = $1`,
          [code],
        ),
    ],
  ])('is invalid after %s', async (_name, invalidateInvite) => {
    const {code} = await fleet.createInvite('admin');

    await invalidateInvite(code);

    await expectError(redeemAsNewUser(code), 400, 'invite_invalid');
  });
});

describe('a member', () => {
  it('is listed by name with role and vessels', async () => {
    const {userId, email} = await fleet.addMember('officer');

    expect(await getBody(admin.get('/members'))).toMatchObject([
      {displayName: 'Ada Admin', role: 'admin', vesselIds: []},
      {displayName: 'Kari Berg', role: 'officer', vesselIds: [fleet.vesselId], userId, email},
    ]);
  });

  it.each([{role: 'viewer'}, {vesselIds: []}])(
    'cannot report right after the change %o',
    async patch => {
      const officer = await fleet.addMember('officer');

      await admin.patch(`/members/${officer.userId}`, patch).expect(200);

      await expectError(fleet.postReport({}, officer), 403, 'forbidden');
    },
  );

  it('has no company right after removal', async () => {
    const viewer = await fleet.addMember('viewer');

    await admin.delete(`/members/${viewer.userId}`).expect(204);

    expect((await getBody(viewer.get('/me'))).membership).toBeNull();
  });

  it('stays the named author of reports after removal', async () => {
    const officer = await fleet.addMember('officer');
    const {id} = await fleet.addReport({}, officer);

    await admin.delete(`/members/${officer.userId}`).expect(204);

    expect((await fleet.getReport(id)).createdByName).toBe('Kari Berg');
  });

  it('can join again with another role after removal', async () => {
    const member = await fleet.addMember('admin');
    await admin.delete(`/members/${member.userId}`).expect(204);

    await member.post('/invites/redeem', await fleet.createInvite('viewer')).expect(200);

    expect((await getBody(member.get('/me'))).membership.role).toBe('viewer');
  });
});

describe('the last admin', () => {
  it('cannot be demoted', async () => {
    await expectError(admin.patch(`/members/${admin.userId}`, {role: 'viewer'}), 409, 'last_admin');
  });

  it('cannot be removed', async () => {
    await expectError(admin.delete(`/members/${admin.userId}`), 409, 'last_admin');
  });

  it('stays when two admins step down at once', async () => {
    const admins = [admin, await fleet.addMember('admin')];

    const responses = await Promise.all(
      admins.map(user => user.patch(`/members/${user.userId}`, {role: 'viewer'})),
    );

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });
});
