import {Injectable} from '@nestjs/common';

import {FactorsRepository} from './factors.repository.ts';
import type {FactorTable, FactorVersion} from './reference-tables.schemas.ts';
import {
  compareFuelTypes,
  DEFAULT_CH4_FACTOR,
  DEFAULT_N2O_FACTOR,
} from '../../../core/factors/defaultFactors.ts';
import {
  type EmissionFactor,
  type FactorInput,
  isFuelNameTaken,
  MAX_FUEL_TYPE_COUNT,
} from '../../../core/factors/factorSchemas.ts';
import {areFieldsEqual, type AuditFields} from '../audit/audit-changes.ts';
import {AuditService} from '../audit/audit.service.ts';
import {assertCanManageCompany, type CompanyActor} from '../common/actor.ts';
import {createFieldError, createPeriodLockedError} from '../common/api-error.ts';
import {DatabaseService, type Transaction} from '../database/database.service.ts';

function getGasFactors({co2Factor, ch4Factor, n2oFactor}: EmissionFactor): AuditFields {
  return {co2Factor, ch4Factor, n2oFactor};
}

function flattenFactor(factor: EmissionFactor): AuditFields {
  return {name: factor.name, ...getGasFactors(factor)};
}

function sortByFuelType<Factor extends EmissionFactor>(factors: Factor[]): Factor[] {
  return factors.toSorted((left, right) => compareFuelTypes(left.fuelType, right.fuelType));
}

function assertValidMergedTable(factors: EmissionFactor[], inputs: FactorInput[]): void {
  const factorsByFuelType = new Map([...factors, ...inputs].map(item => [item.fuelType, item]));
  if (factorsByFuelType.size > MAX_FUEL_TYPE_COUNT) {
    const message = `a company can have ${MAX_FUEL_TYPE_COUNT} fuels, not ${factorsByFuelType.size}`;
    throw createFieldError('factors', 'too_big', message);
  }
  const index = inputs.findIndex(input => isFuelNameTaken([...factorsByFuelType.values()], input));
  if (index !== -1) {
    throw createFieldError(
      `factors.${index}.name`,
      'duplicate_entry',
      'another fuel has this name',
    );
  }
}

@Injectable()
export class FactorsService {
  constructor(
    private readonly audit: AuditService,
    private readonly database: DatabaseService,
    private readonly repository: FactorsRepository,
  ) {}

  listFactors(actor: CompanyActor): Promise<FactorTable> {
    return this.database.readTenantSnapshot(actor.companyId, transaction =>
      this.getFactorTable(transaction),
    );
  }

  listFactorVersions(actor: CompanyActor): Promise<FactorVersion[]> {
    return this.database.readTenantSnapshot(actor.companyId, async transaction =>
      sortByFuelType(await this.repository.listVersions(transaction)),
    );
  }

  updateFactors(actor: CompanyActor, inputs: FactorInput[]): Promise<FactorTable> {
    assertCanManageCompany(actor);
    return this.database.runCompanyWideTransaction(actor.companyId, async transaction => {
      const {factors} = await this.getFactorTable(transaction);
      assertValidMergedTable(factors, inputs);
      for (const input of inputs) {
        const current = factors.find(factor => factor.fuelType === input.fuelType);
        await this.updateFactor(transaction, actor, input, current);
      }
      return this.getFactorTable(transaction);
    });
  }

  private async updateFactor(
    transaction: Transaction,
    actor: CompanyActor,
    input: FactorInput,
    current: FactorTable['factors'][number] | undefined,
  ): Promise<void> {
    const factor = {
      ...input,
      ch4Factor: input.ch4Factor ?? current?.ch4Factor ?? DEFAULT_CH4_FACTOR,
      n2oFactor: input.n2oFactor ?? current?.n2oFactor ?? DEFAULT_N2O_FACTOR,
      version: (current?.version ?? 0) + 1,
    };
    if (current && areFieldsEqual(flattenFactor(current), flattenFactor(factor))) {
      return;
    }
    if (
      current?.lockedYears.length &&
      !areFieldsEqual(getGasFactors(current), getGasFactors(factor))
    ) {
      throw createPeriodLockedError(current.lockedYears);
    }
    await this.repository.insertVersion(transaction, actor, factor);
    await this.audit.recordEvent(transaction, actor, {
      entity: 'emission_factor',
      entityId: factor.fuelType,
      subject: factor.name,
      before: current ? flattenFactor(current) : null,
      after: flattenFactor(factor),
    });
  }

  private async getFactorTable(transaction: Transaction): Promise<FactorTable> {
    const factors = sortByFuelType(await this.repository.listCurrentFactors(transaction));
    const lockedFuelYears = await this.repository.listLockedFuelYears(transaction);
    return {
      factors: factors.map(factor => ({
        ...factor,
        lockedYears: lockedFuelYears
          .filter(({fuelType}) => fuelType === factor.fuelType)
          .map(({year}) => year),
      })),
    };
  }
}
