import {type CanActivate, type ExecutionContext, Injectable} from '@nestjs/common';
import {Reflector} from '@nestjs/core';

import {SessionsService} from './sessions.service.ts';
import {AccessLevel, type AuthenticatedRequest} from '../common/access.decorators.ts';
import {getCompanyActor} from '../common/actor.ts';
import {ApiError} from '../common/api-error.ts';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    const accessLevel = this.reflector.getAllAndOverride(AccessLevel, targets);
    if (accessLevel === 'public') {
      return true;
    }
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const accessToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const user = accessToken && (await this.sessions.findSessionUser(accessToken));
    if (!user) {
      request.res?.set('WWW-Authenticate', 'Bearer');
      throw new ApiError('unauthenticated', 'the access token is missing, expired or revoked');
    }
    request.user = user;
    if (accessLevel !== 'user') {
      request.actor = getCompanyActor(user);
    }
    return true;
  }
}
