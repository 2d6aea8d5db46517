import {Get, Query} from '@nestjs/common';
import {ApiOkResponse} from '@nestjs/swagger';

import {
  type AuditEntry,
  auditPageSchema,
  type AuditQuery,
  auditQuerySchema,
} from './audit.schemas.ts';
import {AuditService} from './audit.service.ts';
import {CurrentActor} from '../common/access.decorators.ts';
import type {CompanyActor} from '../common/actor.ts';
import {ApiController} from '../common/api-controller.decorator.ts';
import type {Page} from '../common/pagination.ts';

@ApiController('audit')
export class AuditController {
  constructor(private readonly audit: AuditService) {}

  @Get()
  @ApiOkResponse({standardSchema: auditPageSchema})
  listAuditEntries(
    @CurrentActor() actor: CompanyActor,
    @Query({schema: auditQuerySchema}) query: AuditQuery,
  ): Promise<Page<AuditEntry>> {
    return this.audit.listAuditEntries(actor, query);
  }
}
