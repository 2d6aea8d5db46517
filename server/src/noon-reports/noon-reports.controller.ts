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

import {NoonReportQueriesService} from './noon-report-queries.service.ts';
import {
  type NoonReport,
  noonReportBodySchema,
  noonReportPageSchema,
  type NoonReportPatch,
  noonReportPatchBodySchema,
  type NoonReportQuery,
  noonReportQuerySchema,
  noonReportSchema,
} from './noon-reports.schemas.ts';
import {NoonReportsService} from './noon-reports.service.ts';
import type {NoonReportRecord} from '../../../core/noonReport/noonReportSchemas.ts';
import {CurrentActor} from '../common/access.decorators.ts';
import type {CompanyActor} from '../common/actor.ts';
import {ApiController} from '../common/api-controller.decorator.ts';
import {ApiCreationResponse, respondWithCreation} from '../common/idempotent-creation.ts';
import type {Page} from '../common/pagination.ts';
import {type IdParams, idParamsSchema} from '../common/query.schemas.ts';

@ApiController('noon-reports')
export class NoonReportsController {
  constructor(
    private readonly noonReports: NoonReportsService,
    private readonly queries: NoonReportQueriesService,
  ) {}

  @Get()
  @ApiOkResponse({standardSchema: noonReportPageSchema})
  listNoonReports(
    @CurrentActor() actor: CompanyActor,
    @Query({schema: noonReportQuerySchema}) query: NoonReportQuery,
  ): Promise<Page<NoonReport>> {
    return this.queries.listNoonReports(actor, query);
  }

  @Get(':id')
  @ApiOkResponse({standardSchema: noonReportSchema})
  getNoonReport(
    @CurrentActor() actor: CompanyActor,
    @Param({schema: idParamsSchema}) {id}: IdParams,
  ): Promise<NoonReport> {
    return this.queries.getNoonReport(actor, id);
  }

  @Post()
  @ApiCreationResponse(noonReportSchema)
  async createNoonReport(
    @CurrentActor() actor: CompanyActor,
    @Body({schema: noonReportBodySchema}) report: NoonReportRecord,
    @Res({passthrough: true}) response: Response,
  ): Promise<NoonReport> {
    return respondWithCreation(response, await this.noonReports.createNoonReport(actor, report));
  }

  @Patch(':id')
  @ApiOkResponse({standardSchema: noonReportSchema})
  updateNoonReport(
    @CurrentActor() actor: CompanyActor,
    @Param({schema: idParamsSchema}) {id}: IdParams,
    @Body({schema: noonReportPatchBodySchema}) patch: NoonReportPatch,
  ): Promise<NoonReport> {
    return this.noonReports.updateNoonReport(actor, id, patch);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteNoonReport(
    @CurrentActor() actor: CompanyActor,
    @Param({schema: idParamsSchema}) {id}: IdParams,
  ): Promise<void> {
    return this.noonReports.deleteNoonReport(actor, id);
  }
}
