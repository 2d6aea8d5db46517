import {getDefaultYear} from './defaultYear';

describe('getDefaultYear', () => {
  const vessel = {firstDataYear: 2024, lockedYears: [2024]};

  it.each([
    ['2026-01-01T00:00:00Z', 2025],
    ['2026-03-31T23:59:59Z', 2025],
    ['2026-04-01T00:00:00Z', 2026],
    ['2026-12-31T23:59:59Z', 2026],
  ])('at %s returns %i while last year is unlocked', (currentTime, expectedYear) => {
    expect(getDefaultYear(vessel, currentTime)).toBe(expectedYear);
  });

  it('returns the current year when last year is locked', () => {
    expect(getDefaultYear({...vessel, lockedYears: [2025]}, '2026-01-15T12:00:00Z')).toBe(2026);
  });

  it.each([null, 2026])('returns the current year when firstDataYear is %s', firstDataYear => {
    expect(getDefaultYear({...vessel, firstDataYear}, '2026-01-15T12:00:00Z')).toBe(2026);
  });
});
