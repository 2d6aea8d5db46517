import {Body, Delete, Get, HttpCode, HttpStatus, Param, Patch, Post} from '@nestjs/common';
import {ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse} from '@nestjs/swagger';

import {
  type Vessel,
  vesselBodySchema,
  type VesselPatch,
  vesselPatchSchema,
  vesselSchema,
} from './vessels.schemas.ts';
import {VesselsService} from './vessels.service.ts';
import type {VesselInput} from '../../../core/vessel/vesselSchemas.ts';
import {CurrentActor} from '../common/access.decorators.ts';
import type {CompanyActor} from '../common/actor.ts';
import {ApiController} from '../common/api-controller.decorator.ts';
import {type IdParams, idParamsSchema} from '../common/query.schemas.ts';

@ApiController('vessels')
export class VesselsController {
  constructor(private readonly vessels: VesselsService) {}

  @Get()
  @ApiOkResponse({standardSchema: vesselSchema, isArray: true})
  listVessels(@CurrentActor() actor: CompanyActor): Promise<Vessel[]> {
    return this.vessels.listVessels(actor);
  }

  @Get(':id')
  @ApiOkResponse({standardSchema: vesselSchema})
  getVessel(
    @CurrentActor() actor: CompanyActor,
    @Param({schema: idParamsSchema}) {id}: IdParams,
  ): Promise<Vessel> {
    return this.vessels.getVessel(actor, id);
  }

  @Post()
  @ApiCreatedResponse({standardSchema: vesselSchema})
  createVessel(
    @CurrentActor() actor: CompanyActor,
    @Body({schema: vesselBodySchema}) input: VesselInput,
  ): Promise<Vessel> {
    return this.vessels.createVessel(actor, input);
  }

  @Patch(':id')
  @ApiOkResponse({standardSchema: vesselSchema})
  updateVessel(
    @CurrentActor() actor: CompanyActor,
    @Param({schema: idParamsSchema}) {id}: IdParams,
    @Body({schema: vesselPatchSchema}) patch: VesselPatch,
  ): Promise<Vessel> {
    return this.vessels.updateVessel(actor, id, patch);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteVessel(
    @CurrentActor() actor: CompanyActor,
    @Param({schema: idParamsSchema}) {id}: IdParams,
  ): Promise<void> {
    return this.vessels.deleteVessel(actor, id);
  }
}
