import {ciiReferenceInputSchema, ciiReferenceRowSchema} from './ciiReferenceSchemas.ts';
import {DEFAULT_CII_REFERENCE_ROWS} from './defaultCiiReference.ts';
import {listIssues} from '../testing/listIssues.ts';

const [bulkRow] = DEFAULT_CII_REFERENCE_ROWS;

describe('ciiReferenceRowSchema', () => {
  it.each([
    [{ratingBoundaries: [0.86, 0.94, 0.94, 1.18]}, 'ratingBoundaries.2: boundaries_not_ascending'],
    [{ratingBoundaries: [0.86, 0.94, 1.06]}, 'ratingBoundaries: too_small'],
    [{coefficientA: 0}, 'coefficientA: too_small'],
    [{exponentC: -0.622}, 'exponentC: too_small'],
    [{referenceCapacity: 0}, 'referenceCapacity: too_small'],
    [{reductionPercentByYear: {2026: 100}}, 'reductionPercentByYear.2026: too_big'],
    [{reductionPercentByYear: {26: 11}}, 'reductionPercentByYear.26: invalid_key'],
  ])('rejects %j', (fields, expectedIssue) => {
    expect(listIssues(ciiReferenceRowSchema, {...bulkRow, ...fields})).toEqual([expectedIssue]);
  });
});

describe('ciiReferenceInputSchema', () => {
  it('accepts the default table', () => {
    expect(listIssues(ciiReferenceInputSchema, {rows: DEFAULT_CII_REFERENCE_ROWS})).toEqual([]);
  });

  it.each([
    [{minCapacity: 0}, 'rows.1.minCapacity: duplicate_entry'],
    [{minCapacity: 1000, capacityBasis: 'gt'}, 'rows.1.capacityBasis: mixed_capacity_basis'],
  ])('rejects a second row of the ship type with %j', (fields, expectedIssue) => {
    const rows = [bulkRow, {...bulkRow, ...fields}];

    expect(listIssues(ciiReferenceInputSchema, {rows})).toEqual([expectedIssue]);
  });
});
