import {Body, Delete, Get, HttpCode, HttpStatus, Patch, Put} from '@nestjs/common';
import {ApiNoContentResponse, ApiOkResponse} from '@nestjs/swagger';

import {
  type PasswordChange,
  passwordChangeBodySchema,
  type Profile,
  type ProfilePatch,
  profilePatchSchema,
  profileSchema,
} from './accounts.schemas.ts';
import {AccountsService} from './accounts.service.ts';
import {CompanyOptional, CurrentUser} from '../common/access.decorators.ts';
import type {SessionUser} from '../common/actor.ts';
import {ApiController} from '../common/api-controller.decorator.ts';
import {RateLimited} from '../rate-limit/rate-limited.decorator.ts';

@ApiController('me')
@CompanyOptional()
export class AccountsController {
  constructor(private readonly accounts: AccountsService) {}

  @Get()
  @ApiOkResponse({standardSchema: profileSchema})
  getProfile(@CurrentUser() user: SessionUser): Promise<Profile> {
    return this.accounts.getProfile(user);
  }

  @Patch()
  @ApiOkResponse({standardSchema: profileSchema})
  updateProfile(
    @CurrentUser() user: SessionUser,
    @Body({schema: profilePatchSchema}) patch: ProfilePatch,
  ): Promise<Profile> {
    return this.accounts.updateProfile(user, patch);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteAccount(@CurrentUser() user: SessionUser): Promise<void> {
    return this.accounts.deleteAccount(user);
  }

  @Put('password')
  @RateLimited()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  changePassword(
    @CurrentUser() user: SessionUser,
    @Body({schema: passwordChangeBodySchema}) change: PasswordChange,
  ): Promise<void> {
    return this.accounts.changePassword(user, change);
  }
}
