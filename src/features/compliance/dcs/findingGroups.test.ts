import {formatFindingTime, groupFindings} from './findingGroups';
import type {Finding} from '../../../../core/noonReport/findingSchemas';

const source = {noonReportId: 'report', voyageId: 'voyage'};
const gap: Finding = {
  ...source,
  kind: 'report_gap',
  previousReportTime: '2024-12-30T12:00:00Z',
  reportTime: '2025-01-02T12:00:00Z',
  gapHours: 72,
};

function buildNoFuelFinding(reportTime: string): Finding {
  return {...source, kind: 'no_fuel_under_way', reportTime, distanceNm: 288};
}

describe('groupFindings', () => {
  it('groups by kind, with the largest group first', () => {
    const noFuelFindings = ['2025-03-01T12:00:00Z', '2025-04-01T12:00:00Z'].map(buildNoFuelFinding);

    expect(groupFindings([gap, ...noFuelFindings])).toEqual([
      {kind: 'no_fuel_under_way', findings: noFuelFindings},
      {kind: 'report_gap', findings: [gap]},
    ]);
  });
});

describe('formatFindingTime', () => {
  it('names the year of a gap that began in the previous year', () => {
    expect(formatFindingTime(gap, 2025)).toBe('30 Dec 2024 to 2 Jan');
  });

  it('returns the report time in UTC for another kind', () => {
    expect(formatFindingTime(buildNoFuelFinding('2025-03-01T23:30:00Z'), 2025)).toBe(
      '1 Mar, 23:30 UTC',
    );
  });
});
