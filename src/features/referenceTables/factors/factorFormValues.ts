import type {z} from 'zod';

import type {GasFactorField} from './factorTable';
import {DEFAULT_CH4_FACTOR, DEFAULT_N2O_FACTOR} from '../../../../core/factors/defaultFactors';
import {factorInputSchema} from '../../../../core/factors/factorSchemas';
import type {EmissionFactor} from '../../../api/generated';
import {
  type DecimalSeparator,
  formatNumberInput,
  readNumberInput,
} from '../../../utils/numberParsing';

export const factorFormSchema = factorInputSchema.omit({fuelType: true});

export type FactorFormOutput = z.infer<typeof factorFormSchema>;
export type FactorFormValues = Record<'name' | GasFactorField, string>;

export function createFactorFormValues(
  factor: EmissionFactor | undefined,
  decimalSeparator: DecimalSeparator,
): FactorFormValues {
  return {
    name: factor?.name ?? '',
    co2Factor: formatNumberInput(factor?.co2Factor, decimalSeparator),
    ch4Factor: formatNumberInput(factor?.ch4Factor ?? DEFAULT_CH4_FACTOR, decimalSeparator),
    n2oFactor: formatNumberInput(factor?.n2oFactor ?? DEFAULT_N2O_FACTOR, decimalSeparator),
  };
}

export function buildFactorInput(values: FactorFormValues): unknown {
  return {
    name: values.name,
    co2Factor: readNumberInput(values.co2Factor),
    ch4Factor: readNumberInput(values.ch4Factor),
    n2oFactor: readNumberInput(values.n2oFactor),
  };
}
