import {calculateGreatCircleNm} from './greatCircle.ts';

// 6,371 km × π ÷ 180 ÷ 1.852 km
const NM_PER_DEGREE = 60.0405;

describe('calculateGreatCircleNm', () => {
  it.each([
    ['along a meridian', 10, 5, 15, 5, 5],
    ['across the date line', 0, 179, 0, -179, 2],
    ['across the pole', 80, 0, 80, 180, 20],
    ['between antipodes', 30, 20, -30, -160, 180],
    ['between equal positions', 51.9, 4.1, 51.9, 4.1, 0],
  ])('measures %s', (_name, startLatitude, startLongitude, latitude, longitude, arcDegrees) => {
    const start = {latitude: startLatitude, longitude: startLongitude};

    const distanceNm = calculateGreatCircleNm(start, {latitude, longitude});

    expect(distanceNm).toBeCloseTo(arcDegrees * NM_PER_DEGREE, 1);
  });
});
