import {applyDecorators, Controller} from '@nestjs/common';
import {ApiDefaultResponse} from '@nestjs/swagger';

import {apiErrorSchema} from './api-error.schemas.ts';

/** A controller whose routes answer failures with the error envelope. */
export function ApiController(path: string): ClassDecorator {
  return applyDecorators(Controller(path), ApiDefaultResponse({standardSchema: apiErrorSchema}));
}
