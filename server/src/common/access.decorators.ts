import {applyDecorators, createParamDecorator, type ExecutionContext} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {ApiSecurity} from '@nestjs/swagger';
import type {Request} from 'express';

import type {CompanyActor, SessionUser} from './actor.ts';

export interface AuthenticatedRequest extends Request {
  user: SessionUser;
  /** Set on the routes that require a company. */
  actor?: CompanyActor;
}

/** A route without an access level requires a member of a company. */
export const AccessLevel = Reflector.createDecorator<'public' | 'user'>();

export function Public(): ClassDecorator & MethodDecorator {
  return applyDecorators(AccessLevel('public'), ApiSecurity({}));
}

export function CompanyOptional(): ClassDecorator & MethodDecorator {
  return AccessLevel('user');
}

function getRequest(context: ExecutionContext): AuthenticatedRequest {
  return context.switchToHttp().getRequest();
}

export const CurrentUser = createParamDecorator((_, context) => getRequest(context).user);

export const CurrentActor = createParamDecorator((_, context) => getRequest(context).actor);
