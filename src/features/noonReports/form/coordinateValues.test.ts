import {assert, integer, property} from 'fast-check';

import {changeDegrees, createCoordinateValues, readCoordinate} from './coordinateValues';

describe('readCoordinate', () => {
  it.each([
    ['21', '15', false, 21.25],
    ['021', '7,5', true, -21.125],
    ['21.245', '', false, 21.245],
    ['21°', '30′', false, 21.5],
    ['0', '30', true, -0.5],
  ])('reads %j degrees and %j minutes', (degrees, minutes, isNegative, expected) => {
    expect(readCoordinate({degrees, minutes, isNegative}, 'latitude')).toEqual({value: expected});
  });

  it.each([
    ['', '10', 'Required'],
    ['21', '60', 'Minutes must be under 60'],
    ['21.5', '10', 'Use decimal degrees or minutes, not both'],
    ['90', '0.1', 'Must be 90° or less'],
  ])('rejects %j degrees and %j minutes', (degrees, minutes, error) => {
    expect(readCoordinate({degrees, minutes, isNegative: false}, 'latitude')).toEqual({
      value: null,
      error,
    });
  });
});

describe('createCoordinateValues', () => {
  it('gives values that read back as the stored coordinate', () => {
    assert(
      property(integer({min: -180e6, max: 180e6}), microdegrees => {
        const {value} = readCoordinate(
          createCoordinateValues(microdegrees / 1e6, ','),
          'longitude',
        );

        expect(Math.round(value * 1e6)).toBe(microdegrees);
      }),
      {seed: 1, numRuns: 2000},
    );
  });
});

describe('changeDegrees', () => {
  it('moves a pasted minus sign to the hemisphere', () => {
    expect(changeDegrees({degrees: '', minutes: '', isNegative: false}, '-20.8')).toEqual({
      degrees: '20.8',
      minutes: '',
      isNegative: true,
    });
  });
});
