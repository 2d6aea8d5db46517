import type {INestApplicationContext} from '@nestjs/common';

import type {SignUpForm} from '../../src/accounts/accounts.schemas.ts';
import {AccountsService} from '../../src/accounts/accounts.service.ts';
import {type CompanyActor, getCompanyActor, type SessionUser} from '../../src/common/actor.ts';
import {CompaniesService} from '../../src/companies/companies.service.ts';
import {InvitesService} from '../../src/invites/invites.service.ts';
import type {MemberAccess} from '../../src/members/members.schemas.ts';

interface Person extends SignUpForm {
  rank: string | null;
}

async function seedUser(
  app: INestApplicationContext,
  {rank, ...form}: Person,
): Promise<SessionUser> {
  const accounts = app.get(AccountsService);
  const {userId} = await accounts.createAccount(form);
  const user = {...form, userId, rank, sessionId: '', membership: null};
  await accounts.updateProfile(user, {rank});
  return user;
}

/** Returns the new company's admin. */
export async function seedCompany(
  app: INestApplicationContext,
  name: string,
  founder: Person,
): Promise<CompanyActor> {
  const user = await seedUser(app, founder);
  return getCompanyActor(await app.get(CompaniesService).createCompany(user, {name}));
}

export async function seedMember(
  app: INestApplicationContext,
  admin: CompanyActor,
  person: Person,
  access: MemberAccess,
): Promise<CompanyActor> {
  const invites = app.get(InvitesService);
  const {code} = await invites.createInvite(admin, access);
  return getCompanyActor(await invites.redeemInvite(await seedUser(app, person), code));
}
