import {Body, Get, Put, Query} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';

import {type PeriodLock, periodLockSchema} from './locks.schemas.ts';
import {LocksService} from './locks.service.ts';
import {type LockInput, lockInputSchema} from '../../../core/compliance/lockSchemas.ts';
import {CurrentActor} from '../common/access.decorators.ts';
import type {CompanyActor} from '../common/actor.ts';
import {ApiController} from '../common/api-controller.decorator.ts';
import {type YearQuery, yearQuerySchema} from '../common/query.schemas.ts';

@ApiController('locks')
export class LocksController {
  constructor(private readonly locks: LocksService) {}

  @Get()
  @ApiOkResponse({standardSchema: periodLockSchema, isArray: true})
  listLocks(
    @CurrentActor() actor: CompanyActor,
    @Query({schema: yearQuerySchema}) {year}: YearQuery,
  ): Promise<PeriodLock[]> {
    return this.locks.listLocks(actor, year);
  }

  @Put()
  @ApiOkResponse({standardSchema: periodLockSchema})
  setLock(
    @CurrentActor() actor: CompanyActor,
    @Body({schema: lockInputSchema}) input: LockInput,
  ): Promise<PeriodLock> {
    return this.locks.setLock(actor, input);
  }
}
