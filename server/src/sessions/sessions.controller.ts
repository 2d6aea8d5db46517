import {Body, Delete, HttpCode, HttpStatus, Post, UseFilters} from '@nestjs/common';
import {
  ApiBadRequestResponse,
  ApiConsumes,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';

import {OAuthExceptionFilter} from './oauth-exception.filter.ts';
import {
  oauthErrorSchema,
  type TokenRequest,
  tokenRequestSchema,
  type TokenResponse,
  tokenResponseSchema,
} from './sessions.schemas.ts';
import {SessionsService} from './sessions.service.ts';
import {CompanyOptional, CurrentUser, Public} from '../common/access.decorators.ts';
import type {SessionUser} from '../common/actor.ts';
import {ApiController} from '../common/api-controller.decorator.ts';

@ApiController('auth/session')
export class SessionsController {
  constructor(private readonly sessions: SessionsService) {}

  @Post()
  @Public()
  @HttpCode(HttpStatus.OK)
  @UseFilters(OAuthExceptionFilter)
  @ApiConsumes('application/x-www-form-urlencoded')
  @ApiOkResponse({standardSchema: tokenResponseSchema})
  @ApiBadRequestResponse({standardSchema: oauthErrorSchema})
  createSession(@Body({schema: tokenRequestSchema}) request: TokenRequest): Promise<TokenResponse> {
    return request.grant_type === 'authorization_code'
      ? this.sessions.exchangeAuthorizationCode(request)
      : this.sessions.refreshSession(request.refresh_token);
  }

  @Delete()
  @CompanyOptional()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteSession(@CurrentUser() user: SessionUser): Promise<void> {
    return this.sessions.deleteSession(user.sessionId);
  }
}
