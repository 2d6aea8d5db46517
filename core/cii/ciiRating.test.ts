import {findReferenceRow, getRating} from './ciiRating.ts';
import {DEFAULT_CII_REFERENCE_ROWS} from './defaultCiiReference.ts';
import {buildVessel} from '../testing/builders.ts';

describe('findReferenceRow', () => {
  it.each([
    ['bulk', 278_999, 140_000, 0],
    ['bulk', 279_000, 140_000, 279_000],
    ['lng', 99_999, 120_000, 65_000],
    ['lng', 100_000, 120_000, 100_000],
    ['vehicle_carrier', 60_000, 29_999, 0],
    ['vehicle_carrier', 10_000, 30_000, 30_000],
  ] as const)(
    'gives %s of %d dwt and %d GT the row from %d',
    (shipType, deadweightTonnes, grossTonnage, minCapacity) => {
      const vessel = buildVessel({shipType, deadweightTonnes, grossTonnage});

      const row = findReferenceRow(vessel, DEFAULT_CII_REFERENCE_ROWS);

      expect(row).toMatchObject({shipType, minCapacity});
    },
  );
});

describe('getRating', () => {
  it.each([
    [0, 'A'],
    [8.6, 'A'],
    [8.6001, 'B'],
    [9.4, 'B'],
    [9.4001, 'C'],
    [10.6, 'C'],
    [10.6001, 'D'],
    [11.8, 'D'],
    [11.8001, 'E'],
  ])('rates %d as %s', (attainedCii, rating) => {
    expect(getRating(attainedCii, [8.6, 9.4, 10.6, 11.8])).toBe(rating);
  });

  it('ignores floating-point error on a boundary', () => {
    expect(getRating(0.1 + 0.2, [0.3, 0.4, 0.5, 0.6])).toBe('A');
  });
});
