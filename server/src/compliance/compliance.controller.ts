import {Get, Query} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';

import {
  type Compliance,
  type ComplianceLog,
  complianceLogSchema,
  type ComplianceQuery,
  complianceQuerySchema,
  complianceSchema,
  type FleetReport,
  fleetReportSchema,
} from './compliance.schemas.ts';
import {ComplianceService} from './compliance.service.ts';
import {CurrentActor} from '../common/access.decorators.ts';
import type {CompanyActor} from '../common/actor.ts';
import {ApiController} from '../common/api-controller.decorator.ts';
import {type YearQuery, yearQuerySchema} from '../common/query.schemas.ts';

@ApiController('')
export class ComplianceController {
  constructor(private readonly compliance: ComplianceService) {}

  @Get('compliance')
  @ApiOkResponse({standardSchema: complianceSchema})
  getCompliance(
    @CurrentActor() actor: CompanyActor,
    @Query({schema: complianceQuerySchema}) {vessel, year}: ComplianceQuery,
  ): Promise<Compliance> {
    return this.compliance.getCompliance(actor, vessel, year);
  }

  @Get('compliance/log')
  @ApiOkResponse({standardSchema: complianceLogSchema})
  getComplianceLog(
    @CurrentActor() actor: CompanyActor,
    @Query({schema: complianceQuerySchema}) {vessel, year}: ComplianceQuery,
  ): Promise<ComplianceLog> {
    return this.compliance.getComplianceLog(actor, vessel, year);
  }

  @Get('fleet-report')
  @ApiOkResponse({standardSchema: fleetReportSchema})
  getFleetReport(
    @CurrentActor() actor: CompanyActor,
    @Query({schema: yearQuerySchema}) {year}: YearQuery,
  ): Promise<FleetReport> {
    return this.compliance.getFleetReport(actor, year);
  }
}
