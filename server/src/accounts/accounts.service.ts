import {Injectable} from '@nestjs/common';

import {AccountsRepository} from './accounts.repository.ts';
import {
  type PasswordChange,
  type PasswordResetForm,
  type Profile,
  type ProfilePatch,
  type SignInForm,
  type SignUpForm,
} from './accounts.schemas.ts';
import {type Credential, hashPassword, verifyPassword} from './passwords.ts';
import type {SessionUser} from '../common/actor.ts';
import {createFieldError, createNotFoundError} from '../common/api-error.ts';
import {hashSecret} from '../common/secrets.ts';
import type {ResetCode} from '../members/members.schemas.ts';
import {MembersService} from '../members/members.service.ts';

@Injectable()
export class AccountsService {
  constructor(
    private readonly members: MembersService,
    private readonly repository: AccountsRepository,
  ) {}

  async createAccount({email, password, displayName}: SignUpForm): Promise<Credential> {
    const passwordHash = await hashPassword(password);
    const userId = await this.repository.insertUser({email, passwordHash, displayName});
    if (!userId) {
      throw createFieldError('email', 'email_in_use', 'email already has an account');
    }
    return {userId, passwordHash};
  }

  async verifyCredentials({email, password}: SignInForm): Promise<Credential> {
    const credential = await this.findCredential(email, password);
    if (!credential) {
      throw createFieldError('password', 'wrong_password', 'email and password do not match');
    }
    return credential;
  }

  async resetPassword({email, resetCode, password}: PasswordResetForm): Promise<Credential> {
    const passwordHash = await hashPassword(password);
    const user = await this.repository.findUserByEmail(email);
    const isReset =
      user && (await this.repository.resetPassword(user.id, passwordHash, hashSecret(resetCode)));
    if (!isReset) {
      throw createFieldError('resetCode', 'wrong_code', 'resetCode is unknown, used or expired');
    }
    return {userId: user.id, passwordHash};
  }

  async changePassword(user: SessionUser, change: PasswordChange): Promise<void> {
    const credential = await this.findCredential(user.email, change.currentPassword);
    const newHash = await hashPassword(change.newPassword);
    const isChanged =
      credential && (await this.repository.changePassword(credential, newHash, user.sessionId));
    if (!isChanged) {
      throw createFieldError('currentPassword', 'wrong_password', 'currentPassword is incorrect');
    }
  }

  async createOperatorResetCode(email: string): Promise<ResetCode> {
    const user = await this.repository.findUserByEmail(email);
    if (!user) {
      throw createNotFoundError('account', email);
    }
    return this.members.createOperatorResetCode(user.id);
  }

  async getProfile({userId, email, displayName, rank, membership}: SessionUser): Promise<Profile> {
    const adminNames = membership ? await this.members.listAdminNames(membership.companyId) : [];
    return {
      userId,
      email,
      displayName,
      rank,
      membership: membership && {...membership, adminNames},
    };
  }

  async updateProfile(user: SessionUser, patch: ProfilePatch): Promise<Profile> {
    const {displayName, rank} = {...user, ...patch};
    const changes = {displayName, rank: rank === '' ? null : rank};
    await this.repository.updateProfile(user.userId, changes);
    return this.getProfile({...user, ...changes});
  }

  async deleteAccount({userId, membership}: SessionUser): Promise<void> {
    if (membership) {
      await this.members.leaveCompany({userId, companyId: membership.companyId});
    }
    await this.repository.deleteUser(userId);
  }

  private async findCredential(email: string, password: string): Promise<Credential | null> {
    const user = await this.repository.findUserByEmail(email);
    return user && (await verifyPassword(user.passwordHash, password))
      ? {userId: user.id, passwordHash: user.passwordHash}
      : null;
  }
}
