import fc from 'fast-check';

import type {ReferenceLine} from './ciiRows';
import {buildLineInput, createRowFormValues, referenceLineSchema} from './rowFormValues';
import {buildLine} from './testing/buildRow';
import {DEFAULT_CII_REFERENCE_ROWS} from '../../../../core/cii/defaultCiiReference';

describe.each(['.', ','] as const)('with the decimal separator "%s"', decimalSeparator => {
  function submitUnchanged(line: ReferenceLine) {
    const values = createRowFormValues(line, decimalSeparator);
    return referenceLineSchema.parse(buildLineInput(values, decimalSeparator));
  }

  it('keeps the values of every default row', () => {
    expect(DEFAULT_CII_REFERENCE_ROWS).toMatchObject(
      DEFAULT_CII_REFERENCE_ROWS.map(submitUnchanged),
    );
  });

  it('keeps any valid coefficientA', () => {
    fc.assert(
      fc.property(fc.double({min: 1e-6, max: 1e18, noNaN: true}), coefficientA => {
        expect(submitUnchanged(buildLine({coefficientA})).coefficientA).toBe(coefficientA);
      }),
      {seed: 1, numRuns: 1000},
    );
  });
});
