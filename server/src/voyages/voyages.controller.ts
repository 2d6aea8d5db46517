import {
  Body,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Patch,
  Post,
  Query,
  Res,
} from '@nestjs/common';
import {ApiNoContentResponse, ApiOkResponse} from '@nestjs/swagger';
import type {Response} from 'express';

import {
  type Voyage,
  voyageBodySchema,
  voyagePageSchema,
  type VoyagePatch,
  voyagePatchBodySchema,
  type VoyageQuery,
  voyageQuerySchema,
  voyageSchema,
} from './voyages.schemas.ts';
import {VoyagesService} from './voyages.service.ts';
import type {VoyageRecord} from '../../../core/voyage/voyageSchemas.ts';
import {CurrentActor} from '../common/access.decorators.ts';
import type {CompanyActor} from '../common/actor.ts';
import {ApiController} from '../common/api-controller.decorator.ts';
import {ApiCreationResponse, respondWithCreation} from '../common/idempotent-creation.ts';
import type {Page} from '../common/pagination.ts';
import {type IdParams, idParamsSchema} from '../common/query.schemas.ts';

@ApiController('voyages')
export class VoyagesController {
  constructor(private readonly voyages: VoyagesService) {}

  @Get()
  @ApiOkResponse({standardSchema: voyagePageSchema})
  listVoyages(
    @CurrentActor() actor: CompanyActor,
    @Query({schema: voyageQuerySchema}) query: VoyageQuery,
  ): Promise<Page<Voyage>> {
    return this.voyages.listVoyages(actor, query);
  }

  @Get(':id')
  @ApiOkResponse({standardSchema: voyageSchema})
  getVoyage(
    @CurrentActor() actor: CompanyActor,
    @Param({schema: idParamsSchema}) {id}: IdParams,
  ): Promise<Voyage> {
    return this.voyages.getVoyage(actor, id);
  }

  @Post()
  @ApiCreationResponse(voyageSchema)
  async createVoyage(
    @CurrentActor() actor: CompanyActor,
    @Body({schema: voyageBodySchema}) voyage: VoyageRecord,
    @Res({passthrough: true}) response: Response,
  ): Promise<Voyage> {
    return respondWithCreation(response, await this.voyages.createVoyage(actor, voyage));
  }

  @Patch(':id')
  @ApiOkResponse({standardSchema: voyageSchema})
  updateVoyage(
    @CurrentActor() actor: CompanyActor,
    @Param({schema: idParamsSchema}) {id}: IdParams,
    @Body({schema: voyagePatchBodySchema}) patch: VoyagePatch,
  ): Promise<Voyage> {
    return this.voyages.updateVoyage(actor, id, patch);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteVoyage(
    @CurrentActor() actor: CompanyActor,
    @Param({schema: idParamsSchema}) {id}: IdParams,
  ): Promise<void> {
    return this.voyages.deleteVoyage(actor, id);
  }
}
