import {Body, Get, Put, Query} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';

import {CiiReferenceService} from './cii-reference.service.ts';
import {
  type CiiReference,
  ciiReferenceBodySchema,
  type CiiReferenceInput,
  type CiiReferenceQuery,
  ciiReferenceQuerySchema,
  ciiReferenceSchema,
  type CiiReferenceVersion,
  ciiReferenceVersionSchema,
} from './reference-tables.schemas.ts';
import {CurrentActor} from '../common/access.decorators.ts';
import type {CompanyActor} from '../common/actor.ts';
import {ApiController} from '../common/api-controller.decorator.ts';

@ApiController('cii-reference')
export class CiiReferenceController {
  constructor(private readonly ciiReference: CiiReferenceService) {}

  @Get()
  @ApiOkResponse({standardSchema: ciiReferenceSchema})
  getCiiReference(
    @CurrentActor() actor: CompanyActor,
    @Query({schema: ciiReferenceQuerySchema}) {version}: CiiReferenceQuery,
  ): Promise<CiiReference> {
    return this.ciiReference.getCiiReference(actor, version);
  }

  @Put()
  @ApiOkResponse({standardSchema: ciiReferenceSchema})
  updateCiiReference(
    @CurrentActor() actor: CompanyActor,
    @Body({schema: ciiReferenceBodySchema}) input: CiiReferenceInput,
  ): Promise<CiiReference> {
    return this.ciiReference.updateCiiReference(actor, input);
  }

  @Get('versions')
  @ApiOkResponse({standardSchema: ciiReferenceVersionSchema, isArray: true})
  listCiiReferenceVersions(@CurrentActor() actor: CompanyActor): Promise<CiiReferenceVersion[]> {
    return this.ciiReference.listCiiReferenceVersions(actor);
  }
}
