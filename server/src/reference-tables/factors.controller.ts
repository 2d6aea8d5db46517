import {Body, Get, Put} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';

import {FactorsService} from './factors.service.ts';
import {
  type FactorTable,
  factorTableBodySchema,
  type FactorTableInput,
  factorTableSchema,
  type FactorVersion,
  factorVersionSchema,
} from './reference-tables.schemas.ts';
import {CurrentActor} from '../common/access.decorators.ts';
import type {CompanyActor} from '../common/actor.ts';
import {ApiController} from '../common/api-controller.decorator.ts';

@ApiController('factors')
export class FactorsController {
  constructor(private readonly factors: FactorsService) {}

  @Get()
  @ApiOkResponse({standardSchema: factorTableSchema})
  listFactors(@CurrentActor() actor: CompanyActor): Promise<FactorTable> {
    return this.factors.listFactors(actor);
  }

  @Put()
  @ApiOkResponse({standardSchema: factorTableSchema})
  updateFactors(
    @CurrentActor() actor: CompanyActor,
    @Body({schema: factorTableBodySchema}) input: FactorTableInput,
  ): Promise<FactorTable> {
    return this.factors.updateFactors(actor, input.factors);
  }

  @Get('versions')
  @ApiOkResponse({standardSchema: factorVersionSchema, isArray: true})
  listFactorVersions(@CurrentActor() actor: CompanyActor): Promise<FactorVersion[]> {
    return this.factors.listFactorVersions(actor);
  }
}
