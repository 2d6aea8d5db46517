import {Injectable} from '@nestjs/common';

import {DEFAULT_CII_REFERENCE_ROWS} from '../../../core/cii/defaultCiiReference.ts';
import {DEFAULT_EMISSION_FACTORS} from '../../../core/factors/defaultFactors.ts';
import type {Transaction} from '../database/database.service.ts';
import {companies} from '../database/tables/company.tables.ts';
import {ciiReferences, emissionFactors} from '../database/tables/reference.tables.ts';

@Injectable()
export class CompaniesRepository {
  /** Inserts the company with the default reference tables as their version 1. */
  async insertCompany(transaction: Transaction, companyId: string, name: string): Promise<void> {
    await transaction.insert(companies).values({id: companyId, name});
    await transaction
      .insert(emissionFactors)
      .values(DEFAULT_EMISSION_FACTORS.map(factor => ({...factor, companyId})));
    await transaction
      .insert(ciiReferences)
      .values({companyId, version: 1, rows: [...DEFAULT_CII_REFERENCE_ROWS]});
  }
}
