import {calculateCii} from './calculateCii.ts';
import type {CiiReferenceRow} from './ciiReferenceSchemas.ts';
import type {CiiRating, CiiYearRating} from './ciiSchemas.ts';
import {DEFAULT_CII_REFERENCE_ROWS} from './defaultCiiReference.ts';
import {DEFAULT_EMISSION_FACTORS} from '../factors/defaultFactors.ts';
import {buildConsumption, buildLog, buildVessel} from '../testing/builders.ts';
import {calculateResult} from '../testing/calculateResult.ts';
import {aggregateVesselYear} from '../totals/aggregateVesselYear.ts';
import type {VesselParticulars} from '../vessel/vesselSchemas.ts';

interface YearCase {
  vessel?: Partial<VesselParticulars>;
  year?: number;
  distanceNm?: number;
  hfoTonnes?: number;
  rows?: readonly CiiReferenceRow[];
  earlierYears?: CiiYearRating[];
}

/** By default a bulk carrier of 82,000 dwt with an attained CII of 3.7343 in 2026. */
function calculateYearCii({
  vessel,
  year = 2026,
  distanceNm = 60_000,
  hfoTonnes = 5900,
  rows = DEFAULT_CII_REFERENCE_ROWS,
  earlierYears,
}: YearCase) {
  const log = buildLog(
    [{departureTime: `${year}-03-01T12:00Z`}],
    [
      {
        reportTime: `${year}-03-02T12:00Z`,
        distanceNm,
        fuelConsumptions: [buildConsumption(hfoTonnes)],
      },
    ],
  );
  const totals = aggregateVesselYear(log, year);
  const table = {version: 7, rows};
  return calculateCii(buildVessel(vessel), totals, DEFAULT_EMISSION_FACTORS, table, earlierYears);
}

describe('calculateCii', () => {
  it.each([
    ['bulk', 82_000, 44_000, 2026, 60_000, 5900, 3.7343, 3.7088, 'C'],
    ['bulk', 82_000, 44_000, 2027, 60_000, 6050, 3.8292, 3.5994, 'D'],
    ['bulk', 400_000, 200_000, 2026, 80_000, 17_000, 1.6543, 1.7317, 'C'],
    ['general_cargo', 33_000, 19_000, 2026, 50_000, 4000, 7.5491, 7.5019, 'C'],
    ['roro', 13_000, 32_000, 2026, 80_000, 9400, 11.4342, 11.434, 'C'],
    ['vehicle_carrier', 15_000, 45_000, 2026, 90_000, 7500, 5.7667, 5.8015, 'C'],
    ['lng', 40_000, 50_000, 2026, 60_000, 13_800, 17.9055, 17.9522, 'C'],
  ] as const)(
    'rates %s of %d dwt and %d GT in %d',
    (shipType, dwt, gt, year, distanceNm, hfoTonnes, attainedCii, requiredCii, rating) => {
      const vessel = {shipType, deadweightTonnes: dwt, grossTonnage: gt};

      expect(calculateYearCii({vessel, year, distanceNm, hfoTonnes})).toMatchObject({
        status: 'rated',
        attainedCii: expect.closeTo(attainedCii, 4),
        requiredCii: expect.closeTo(requiredCii, 4),
        rating,
      });
    },
  );

  it('rates the same ro-ro E when its row has the basis dwt', () => {
    const cii = calculateYearCii({
      vessel: {shipType: 'roro', deadweightTonnes: 13_000, grossTonnage: 32_000},
      distanceNm: 80_000,
      hfoTonnes: 9400,
      rows: DEFAULT_CII_REFERENCE_ROWS.map(row => ({...row, capacityBasis: 'dwt'})),
    });

    expect(cii).toMatchObject({capacity: 13_000, rating: 'E'});
  });

  it.each<[string, YearCase]>([
    ['the ship type has no row', {vessel: {shipType: 'other'}}],
    ['the year has no reduction factor', {year: 2031}],
  ])('returns reference_missing when %s', (_name, yearCase) => {
    expect(calculateYearCii(yearCase)).toMatchObject({
      status: 'reference_missing',
      attainedCii: expect.closeTo(3.7343, 4),
      requiredCii: null,
      rating: null,
    });
  });

  it('uses gross tonnage for a cruise ship without a row', () => {
    expect(calculateYearCii({vessel: {shipType: 'cruise'}, rows: []}).capacityBasis).toBe('gt');
  });

  it("uses the basis of the ship type's rows for a vessel below all of them", () => {
    const rows = DEFAULT_CII_REFERENCE_ROWS.filter(row => row.minCapacity > 0);

    const cii = calculateYearCii({vessel: {shipType: 'vehicle_carrier', grossTonnage: 9000}, rows});

    expect(cii).toMatchObject({status: 'reference_missing', capacityBasis: 'gt', capacity: 9000});
  });

  it('returns no_distance when the vessel did not move', () => {
    expect(calculateYearCii({distanceNm: 0})).toMatchObject({
      status: 'no_distance',
      attainedCii: null,
      rating: null,
    });
  });

  it.each([
    [true, 4999, 2026],
    [true, 5000, 2022],
    [false, 5000, 2023],
  ])('returns isIndicative %s for %d GT in %d', (isIndicative, grossTonnage, year) => {
    expect(calculateYearCii({vessel: {grossTonnage}, year})).toMatchObject({
      status: 'rated',
      isIndicative,
    });
  });

  it('names the version of the reference table', () => {
    expect(calculateYearCii({}).referenceVersion).toBe(7);
  });

  it('gives the margin to the next worse rating', () => {
    // 3.7088 × 1.06 ÷ 3.7343 − 1
    expect(calculateYearCii({}).marginPercent).toBeCloseTo(5.28, 1);
  });

  it('gives no margin for rating E', () => {
    expect(calculateYearCii({hfoTonnes: 9000})).toMatchObject({rating: 'E', marginPercent: null});
  });

  it('projects the attained CII to each later year', () => {
    // 3.7343 ÷ required is 1.037, 1.070, 1.105 and 1.142; C ends at 1.06 and D at 1.18.
    const ratings = calculateYearCii({}).projections.map(({year, rating}) => `${year} ${rating}`);

    expect(ratings).toEqual(['2027 C', '2028 D', '2029 D', '2030 D']);
  });

  it('calculates each month alone, with null for a month without distance', () => {
    const log = buildLog(
      [{}],
      [
        {reportTime: '2026-03-02T12:00Z', distanceNm: 300},
        {reportTime: '2026-04-02T12:00Z', distanceNm: 0},
        {reportTime: '2026-05-02T12:00Z', distanceNm: 100},
      ],
    );

    // 62.28 t ÷ (82,000 dwt × distance)
    expect(calculateResult(log, 2026).cii.months.slice(2, 5)).toEqual([
      {month: 3, attainedCii: expect.closeTo(2.5317, 4)},
      {month: 4, attainedCii: null},
      {month: 5, attainedCii: expect.closeTo(7.5951, 4)},
    ]);
  });

  describe('correctivePlanReason', () => {
    const HFO_TONNES_BY_RATING = {C: 5900, D: 6700, E: 9000};

    it.each<[string | null, 'C' | 'D' | 'E', number, Record<number, CiiRating>]>([
      ['rated_e', 'E', 2026, {}],
      ['rated_d_three_years', 'D', 2026, {2024: 'D', 2025: 'D'}],
      [null, 'D', 2026, {2024: 'C', 2025: 'D'}],
      [null, 'D', 2026, {2023: 'D', 2025: 'D'}],
      [null, 'C', 2026, {2024: 'D', 2025: 'D'}],
      [null, 'D', 2024, {2022: 'D', 2023: 'D'}],
      [null, 'E', 2022, {}],
    ])('is %s for %s in %d after %j', (correctivePlanReason, rating, year, ratingByYear) => {
      const earlierYears = Object.entries(ratingByYear).map(([earlierYear, earlierRating]) => ({
        year: Number(earlierYear),
        rating: earlierRating,
        attainedCii: 1,
        requiredCii: 1,
      }));

      const cii = calculateYearCii({year, hfoTonnes: HFO_TONNES_BY_RATING[rating], earlierYears});

      expect(cii).toMatchObject({rating, correctivePlanReason});
    });
  });
});
