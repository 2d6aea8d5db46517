import type {CiiReferenceRow} from '../../../../../core/cii/ciiReferenceSchemas';
import type {ReferenceLine} from '../ciiRows';

export function buildLine(overrides: Partial<ReferenceLine> = {}): ReferenceLine {
  return {
    shipType: 'bulk',
    capacityBasis: 'dwt',
    minCapacity: 0,
    referenceCapacity: null,
    coefficientA: 4745,
    exponentC: 0.622,
    ratingBoundaries: [0.86, 0.94, 1.06, 1.18],
    ...overrides,
  };
}

export function buildRow(overrides: Partial<CiiReferenceRow> = {}): CiiReferenceRow {
  return {...buildLine(), reductionPercentByYear: {2026: 11}, ...overrides};
}
