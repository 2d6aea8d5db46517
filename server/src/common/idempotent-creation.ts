import {applyDecorators, HttpStatus} from '@nestjs/common';
import {ApiCreatedResponse, ApiOkResponse} from '@nestjs/swagger';
import type {Response} from 'express';
import type {z} from 'zod';

/** The result of a create request whose id the client chose, and which it may send again. */
export interface Creation<Entity> {
  entity: Entity;
  isNew: boolean;
}

export function ApiCreationResponse(standardSchema: z.ZodType): MethodDecorator {
  return applyDecorators(
    ApiCreatedResponse({standardSchema}),
    ApiOkResponse({standardSchema, description: 'The same user has already stored this id'}),
  );
}

export function respondWithCreation<Entity>(
  response: Response,
  {entity, isNew}: Creation<Entity>,
): Entity {
  response.status(isNew ? HttpStatus.CREATED : HttpStatus.OK);
  return entity;
}
