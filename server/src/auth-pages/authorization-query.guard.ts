import {type CanActivate, type ExecutionContext, Injectable} from '@nestjs/common';
import type {Response} from 'express';

import {authorizationQuerySchema} from './auth-pages.schemas.ts';
import {createFieldError, parseInput} from '../common/api-error.ts';
import {ServerConfig} from '../config/server-config.ts';

/** No form is shown or processed unless `redirect_uri` equals a configured URI. */
@Injectable()
export class AuthorizationQueryGuard implements CanActivate {
  constructor(private readonly config: ServerConfig) {}

  canActivate(context: ExecutionContext): boolean {
    const response = context.switchToHttp().getResponse<Response>();
    const query = parseInput(authorizationQuerySchema, response.req.query);
    if (!this.config.redirectUris.includes(query.redirect_uri)) {
      throw createFieldError('redirect_uri', 'invalid_value', 'not listed in AUTH_REDIRECT_URIS');
    }
    response.locals.authorizationQuery = query;
    return true;
  }
}
