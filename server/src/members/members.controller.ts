import {Body, Delete, Get, HttpCode, HttpStatus, Param, Patch, Post} from '@nestjs/common';
import {ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse} from '@nestjs/swagger';

import {
  type Member,
  type MemberParams,
  memberParamsSchema,
  type MemberPatch,
  memberPatchSchema,
  memberSchema,
  type ResetCode,
  resetCodeSchema,
} from './members.schemas.ts';
import {MembersService} from './members.service.ts';
import {CurrentActor} from '../common/access.decorators.ts';
import type {CompanyActor} from '../common/actor.ts';
import {ApiController} from '../common/api-controller.decorator.ts';

@ApiController('members')
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Get()
  @ApiOkResponse({standardSchema: memberSchema, isArray: true})
  listMembers(@CurrentActor() actor: CompanyActor): Promise<Member[]> {
    return this.members.listMembers(actor);
  }

  @Patch(':userId')
  @ApiOkResponse({standardSchema: memberSchema})
  updateMember(
    @CurrentActor() actor: CompanyActor,
    @Param({schema: memberParamsSchema}) {userId}: MemberParams,
    @Body({schema: memberPatchSchema}) patch: MemberPatch,
  ): Promise<Member> {
    return this.members.updateMember(actor, userId, patch);
  }

  @Delete(':userId')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteMember(
    @CurrentActor() actor: CompanyActor,
    @Param({schema: memberParamsSchema}) {userId}: MemberParams,
  ): Promise<void> {
    return this.members.deleteMember(actor, userId);
  }

  @Post(':userId/reset-code')
  @ApiCreatedResponse({standardSchema: resetCodeSchema})
  createResetCode(
    @CurrentActor() actor: CompanyActor,
    @Param({schema: memberParamsSchema}) {userId}: MemberParams,
  ): Promise<ResetCode> {
    return this.members.createResetCode(actor, userId);
  }
}
