import {randomUUID} from 'node:crypto';

import type {Company, Database, Session} from './database';
import {assertPermission, parseInput, Refusal} from './refusals';
import {
  type FakeResponse,
  getSession,
  type MemberContext,
  NO_CONTENT,
  type RequestContext,
  requireMember,
  type Routes,
} from './routing';
import {
  companyInputSchema,
  inviteRedemptionSchema,
  ONE_TIME_CODE_LENGTH,
} from '../../core/account/accountSchemas';
import {addHours, getCurrentTime, isBefore} from '../../core/common/time';
import {canManageCompany} from '../../core/permissions/permissions';
import type {Tokens} from '../../src/api/credentials';
import type {Invite, InviteInput, Profile} from '../../src/api/generated';

const INVITE_LIFETIME_HOURS = 7 * 24;

function issueTokens(session: Session): Tokens {
  const accessToken = randomUUID();
  session.accessTokens.add(accessToken);
  return {accessToken, refreshToken: session.refreshToken};
}

export function startSession(database: Database, user: Profile): Tokens {
  const session: Session = {
    user,
    accessTokens: new Set(),
    refreshToken: randomUUID(),
    previousRefreshToken: null,
  };
  database.sessions.add(session);
  return issueTokens(session);
}

function exchangeCode(database: Database, code: string): Tokens | undefined {
  const user = database.usersByAuthorizationCode.get(code);
  database.usersByAuthorizationCode.delete(code);
  return user && startSession(database, user);
}

/** A refresh token stays valid, and gives the same successor, until that successor is used. */
function refreshSession(database: Database, token: string): Tokens | undefined {
  const session = [...database.sessions].find(({refreshToken, previousRefreshToken}) =>
    [refreshToken, previousRefreshToken].includes(token),
  );
  if (session?.refreshToken === token) {
    session.previousRefreshToken = token;
    session.refreshToken = randomUUID();
  }
  return session && issueTokens(session);
}

function grantTokens({database, body}: RequestContext): FakeResponse {
  const grant = new URLSearchParams(String(body));
  const tokens =
    grant.get('grant_type') === 'refresh_token'
      ? refreshSession(database, grant.get('refresh_token') ?? '')
      : exchangeCode(database, grant.get('code') ?? '');
  return tokens
    ? {status: 200, data: {access_token: tokens.accessToken, refresh_token: tokens.refreshToken}}
    : {status: 400, data: {error: 'invalid_grant'}};
}

function deleteSession(context: RequestContext): FakeResponse {
  context.database.sessions.delete(getSession(context));
  return NO_CONTENT;
}

function joinCompany(user: Profile, company: Company, {role, vesselIds = []}: InviteInput): void {
  const {id: companyId, name: companyName, adminNames} = company;
  if (role === 'admin') {
    adminNames.push(user.displayName);
  }
  user.membership = {companyId, companyName, adminNames, role, vesselIds};
}

function createCompany(context: RequestContext): FakeResponse<Profile> {
  const {user} = getSession(context);
  const company: Company = {
    ...parseInput(companyInputSchema, context.body),
    id: randomUUID(),
    adminNames: [],
    invites: new Map(),
    vessels: new Map(),
    voyages: new Map(),
    reports: new Map(),
    locks: [],
    photoIds: new Set(),
    usedIds: new Set(),
  };
  context.database.companies.set(company.id, company);
  joinCompany(user, company, {role: 'admin'});
  return {status: 201, data: user};
}

function createInvite({actor, company, body}: MemberContext): FakeResponse<Invite> {
  assertPermission(canManageCompany(actor));
  const invite = {
    vesselIds: [],
    ...(body as InviteInput),
    code: randomUUID().slice(0, ONE_TIME_CODE_LENGTH).toUpperCase(),
    expiresAt: addHours(getCurrentTime(), INVITE_LIFETIME_HOURS),
  };
  company.invites.set(invite.code, invite);
  return {status: 201, data: invite};
}

function redeemInvite(context: RequestContext): FakeResponse<Profile> {
  const {user} = getSession(context);
  const {code} = parseInput(inviteRedemptionSchema, context.body);
  const company = [...context.database.companies.values()].find(({invites}) => invites.has(code));
  const invite = company?.invites.get(code);
  if (!company || !invite || isBefore(invite.expiresAt, getCurrentTime())) {
    throw new Refusal(400, 'invite_invalid');
  }
  company.invites.delete(code);
  joinCompany(user, company, invite);
  return {status: 200, data: user};
}

export const accountRoutes: Routes = {
  'POST /auth/session': grantTokens,
  'DELETE /auth/session': deleteSession,
  'GET /me': context => ({status: 200, data: getSession(context).user}),
  'POST /companies': createCompany,
  'POST /invites': requireMember(createInvite),
  'POST /invites/redeem': redeemInvite,
};
