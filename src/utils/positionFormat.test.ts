import {formatCoordinate} from './positionFormat';

describe('formatCoordinate', () => {
  it.each([
    [21.241667, 'latitude', '21°14.5′\u00a0N'],
    [-20.8, 'longitude', '020°48.0′\u00a0W'],
    [-0.05, 'latitude', '00°03.0′\u00a0S'],
    [9.99999, 'longitude', '010°00.0′\u00a0E'],
  ])('formats %d as a %s', (coordinate, axis, expected) => {
    expect(formatCoordinate(coordinate, axis)).toBe(expected);
  });
});
