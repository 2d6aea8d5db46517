import fc from 'fast-check';

import {deriveFuelType, listRestorableDefaults} from './factorTable';
import {fuelTypeSchema} from '../../../../core/factors/factorSchemas';

const HFO_INPUT = {
  fuelType: 'HFO',
  name: 'HFO',
  co2Factor: 3.114,
  ch4Factor: 0.00005,
  n2oFactor: 0.00018,
};
const HFO = {...HFO_INPUT, version: 1, lockedYears: []};

describe('deriveFuelType', () => {
  it.each([
    [' Bio B30 ', 'BIO_B30'],
    ['Grønn métanol (e)', 'GRONN_METANOL_E'],
    ['重油', 'FUEL'],
    ['hfo!', 'HFO_3'],
  ])('derives the identifier of "%s" as %s', (name, expected) => {
    expect(deriveFuelType(name, ['HFO', 'HFO_2'])).toBe(expected);
  });

  it('returns a valid, unused identifier for any name', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({unit: 'binary'}), fc.lorem({maxCount: 20})), name => {
        const existingFuelType = deriveFuelType(name, []);
        const fuelType = deriveFuelType(name, [existingFuelType]);

        expect(fuelTypeSchema.parse(fuelType)).not.toBe(existingFuelType);
      }),
      {seed: 1},
    );
  });
});

describe('listRestorableDefaults', () => {
  it('returns the default factors under the current name', () => {
    const factors = [{...HFO, name: 'Heavy fuel', ch4Factor: 0.001}];

    expect(listRestorableDefaults(factors)).toEqual([{...HFO_INPUT, name: 'Heavy fuel'}]);
  });

  it.each([
    ['an unchanged', HFO],
    ['a locked', {...HFO, co2Factor: 3, lockedYears: [2025]}],
    ['an added', {...HFO, fuelType: 'B30', co2Factor: 2.2}],
  ])('omits %s fuel', (_description, factor) => {
    expect(listRestorableDefaults([factor])).toEqual([]);
  });
});
