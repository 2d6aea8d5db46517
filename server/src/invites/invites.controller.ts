import {Body, Delete, Get, HttpCode, HttpStatus, Param, Post} from '@nestjs/common';
import {ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse} from '@nestjs/swagger';

import {
  type Invite,
  type InviteCode,
  type InviteInput,
  inviteInputSchema,
  inviteParamsSchema,
  inviteRedemptionBodySchema,
  inviteSchema,
} from './invites.schemas.ts';
import {InvitesService} from './invites.service.ts';
import {type Profile, profileSchema} from '../accounts/accounts.schemas.ts';
import {CompanyOptional, CurrentActor, CurrentUser} from '../common/access.decorators.ts';
import type {CompanyActor, SessionUser} from '../common/actor.ts';
import {ApiController} from '../common/api-controller.decorator.ts';
import {RateLimited} from '../rate-limit/rate-limited.decorator.ts';

@ApiController('invites')
export class InvitesController {
  constructor(private readonly invites: InvitesService) {}

  @Get()
  @ApiOkResponse({standardSchema: inviteSchema, isArray: true})
  listInvites(@CurrentActor() actor: CompanyActor): Promise<Invite[]> {
    return this.invites.listInvites(actor);
  }

  @Post()
  @ApiCreatedResponse({standardSchema: inviteSchema})
  createInvite(
    @CurrentActor() actor: CompanyActor,
    @Body({schema: inviteInputSchema}) input: InviteInput,
  ): Promise<Invite> {
    return this.invites.createInvite(actor, input);
  }

  @Delete(':code')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteInvite(
    @CurrentActor() actor: CompanyActor,
    @Param({schema: inviteParamsSchema}) {code}: InviteCode,
  ): Promise<void> {
    return this.invites.deleteInvite(actor, code);
  }

  @Post('redeem')
  @CompanyOptional()
  @RateLimited()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({standardSchema: profileSchema})
  redeemInvite(
    @CurrentUser() user: SessionUser,
    @Body({schema: inviteRedemptionBodySchema}) {code}: InviteCode,
  ): Promise<Profile> {
    return this.invites.redeemInvite(user, code);
  }
}
