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
import {hashPassword, verifyPassword} from './passwords.ts';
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

  /** Returns the user's id, as `verifyCredentials` and `resetPassword` do. */
  async createAccount({email, password, displayName}: SignUpForm): Promise<string> {
    const passwordHash = await hashPassword(password);
    const userId = await this.repository.insertUser({email, passwordHash, displayName});
    if (!userId) {
      throw createFieldError('email', 'email_in_use', 'email already has an account');
    }
    return userId;
  }

  async verifyCredentials({email, password}: SignInForm): Promise<string> {
    const userId = await this.findUserIdByCredentials(email, password);
    if (!userId) {
      throw createFieldError('password', 'wrong_password', 'email and password do not match');
    }
    return userId;
  }

  async resetPassword({email, resetCode, password}: PasswordResetForm): Promise<string> {
    const passwordHash = await hashPassword(password);
    const user = await this.repository.findUserByEmail(email);
    const isReset =
      user && (await this.repository.resetPassword(user.id, passwordHash, hashSecret(resetCode)));
    if (!isReset) {
      throw createFieldError('resetCode', 'wrong_code', 'resetCode is unknown, used or expired');
    }
    return user.id;
  }

  async changePassword(user: SessionUser, change: PasswordChange): Promise<void> {
    if (!(await this.findUserIdByCredentials(user.email, change.currentPassword))) {
      throw createFieldError('currentPassword', 'wrong_password', 'currentPassword is incorrect');
    }
    const passwordHash = await hashPassword(change.newPassword);
    await this.repository.changePassword(user.userId, passwordHash, user.sessionId);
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

  private async findUserIdByCredentials(email: string, password: string): Promise<string | null> {
    const user = await this.repository.findUserByEmail(email);
    return user && (await verifyPassword(user.passwordHash, password)) ? user.id : null;
  }
}
