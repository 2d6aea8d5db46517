import type {ReferenceLine} from './ciiRows';
import {type CapacityBasis, ciiReferenceRowSchema} from '../../../../core/cii/ciiReferenceSchemas';
import type {ShipType} from '../../../../core/vessel/vesselSchemas';
import {
  type DecimalSeparator,
  formatNumberInput,
  readNumberInput,
} from '../../../utils/numberParsing';
import {formatCoefficientInput} from '../parameterFormat';

export const referenceLineSchema = ciiReferenceRowSchema.omit({reductionPercentByYear: true});

export interface RowFormValues {
  shipType: ShipType | null;
  capacityBasis: CapacityBasis;
  minCapacity: string;
  referenceCapacity: string;
  coefficientA: string;
  exponentC: string;
  d1: string;
  d2: string;
  d3: string;
  d4: string;
}

export function createRowFormValues(
  line: ReferenceLine | undefined,
  decimalSeparator: DecimalSeparator,
): RowFormValues {
  const formatInput = (value?: number | null): string => formatNumberInput(value, decimalSeparator);
  const [d1 = '', d2 = '', d3 = '', d4 = ''] = line?.ratingBoundaries.map(formatInput) ?? [];
  return {
    shipType: line?.shipType ?? null,
    capacityBasis: line?.capacityBasis ?? 'dwt',
    minCapacity: formatInput(line?.minCapacity ?? 0),
    referenceCapacity: formatInput(line?.referenceCapacity),
    coefficientA: formatCoefficientInput(line?.coefficientA, decimalSeparator),
    exponentC: formatInput(line?.exponentC),
    d1,
    d2,
    d3,
    d4,
  };
}

export function buildLineInput(values: RowFormValues, decimalSeparator: DecimalSeparator): unknown {
  const {shipType, capacityBasis, d1, d2, d3, d4} = values;
  return {
    shipType,
    capacityBasis,
    minCapacity: readNumberInput(values.minCapacity, decimalSeparator),
    referenceCapacity: readNumberInput(values.referenceCapacity, decimalSeparator),
    coefficientA: readNumberInput(values.coefficientA, decimalSeparator),
    exponentC: readNumberInput(values.exponentC),
    ratingBoundaries: [d1, d2, d3, d4].map(text => readNumberInput(text)),
  };
}

/** Maps the issue path `ratingBoundaries.0` to the field `d1`. */
export function getRowFieldName(issuePath: string): string {
  return issuePath.replace(/^ratingBoundaries\.(\d)$/, (_path, index) => `d${Number(index) + 1}`);
}
