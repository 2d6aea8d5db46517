import {yearResultSchema} from './complianceSchemas.ts';
import {calculateYearFigures} from './yearFigures.ts';
import {buildLog, buildVessel} from '../testing/builders.ts';
import {calculateResult, DEFAULT_TABLES} from '../testing/calculateResult.ts';
import {aggregateVesselYear} from '../totals/aggregateVesselYear.ts';

const log = buildLog(
  [{departureTime: '2025-12-30T12:00:00.000Z'}],
  [{reportTime: '2025-12-31T12:00:00.000Z'}, {reportTime: '2026-01-01T12:00:00.000Z'}],
);

describe('calculateYearResult', () => {
  it('returns hasData false and no rating for a year without reports', () => {
    expect(calculateResult(log, 2024)).toMatchObject({
      hasData: false,
      cii: {status: 'no_data', attainedCii: null, rating: null},
    });
  });

  it('keeps only the particulars of the vessel', () => {
    const vessel = {...buildVessel(), companyId: 'company'};

    expect(calculateResult(log, 2026, {vessel}).vessel).toEqual(buildVessel());
  });

  it('lists only the earlier years that have a rating', () => {
    const earlierFigures = [2024, 2025].map(year =>
      calculateYearFigures(buildVessel(), aggregateVesselYear(log, year).summary, DEFAULT_TABLES),
    );

    const {cii} = calculateResult(log, 2026, {earlierFigures});

    expect(cii.earlierYears).toMatchObject([{year: 2025, rating: 'A'}]);
  });
});

describe('yearResultSchema', () => {
  afterEach(() => jest.useRealTimers());

  it('parses a stored result on a device whose clock is behind its split report', () => {
    const result = calculateResult(log, 2025);
    jest.useFakeTimers({now: new Date('2026-01-01T04:00:00Z')});

    expect(yearResultSchema.parse(result)).toEqual(result);
  });
});
