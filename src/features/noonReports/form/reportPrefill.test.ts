import {getDefaultReportTime, getNextReportTime} from './defaultReportTime';
import {getPrefilledStatus, getPrefilledValues} from './reportPrefill';
import {buildReport, buildVoyage} from '../../../../core/testing/builders';

const formatMarchTime = dayAndTime => `2026-03-${dayAndTime}:00.000Z`;

const closedVoyage = buildVoyage({
  id: 'closed',
  departureTime: formatMarchTime('01T06:00'),
  arrivalTime: formatMarchTime('08T06:00'),
});
const openVoyage = buildVoyage({
  id: 'open',
  departureTime: formatMarchTime('10T06:00'),
  arrivalTime: null,
});

describe('getDefaultReportTime', () => {
  it.each([
    [
      'the next noon after a departure report',
      openVoyage,
      ['10T06:00', '09T13:00'],
      '15T08:00',
      '10T13:00',
    ],
    [
      'the next noon after an arrival report',
      closedVoyage,
      ['08T06:00', '07T12:00'],
      '15T08:00',
      '08T12:00',
    ],
    ['24 h after the previous report', openVoyage, ['11T12:00'], '15T08:00', '12T12:00'],
    [
      'the current minute before 24 h have passed',
      openVoyage,
      ['11T12:00'],
      '12T11:02',
      '12T11:02',
    ],
    [
      'the current minute when 24 h later is in another voyage',
      openVoyage,
      ['07T12:00'],
      '15T08:00',
      '15T08:00',
    ],
    [
      'the next minute when the current one has a report',
      openVoyage,
      ['11T12:00'],
      '11T12:00',
      '11T12:01',
    ],
    ['the minute after a departure at the current minute', openVoyage, [], '10T06:00', '10T06:01'],
    ['the end of an earlier voyage', closedVoyage, ['09T12:00'], '15T08:00', '10T06:00'],
    [
      'the last free minute of an earlier voyage',
      closedVoyage,
      ['10T06:00'],
      '15T08:00',
      '10T05:59',
    ],
  ])('returns %s', (_description, voyage, reportTimes, currentMinute, expected) => {
    const context = {
      voyages: [openVoyage, closedVoyage],
      reportTimes: reportTimes.map(formatMarchTime),
      lockedYears: [],
      currentMinute: formatMarchTime(currentMinute),
    };

    expect(getDefaultReportTime(voyage, context)).toBe(formatMarchTime(expected));
  });

  it('skips a time in a locked year', () => {
    const voyage = buildVoyage({departureTime: '2025-12-20T06:00:00.000Z', arrivalTime: null});
    const currentMinute = '2026-01-05T08:00:00.000Z';
    const reportTimes = ['2025-12-28T12:00:00.000Z'];

    expect(
      getDefaultReportTime(voyage, {
        voyages: [voyage],
        reportTimes,
        lockedYears: [2025],
        currentMinute,
      }),
    ).toBe(currentMinute);
  });
});

describe('getNextReportTime', () => {
  it('continues the log in an earlier voyage', () => {
    const context = {
      voyages: [openVoyage, closedVoyage],
      reportTimes: [formatMarchTime('02T12:00')],
      lockedYears: [],
      currentMinute: formatMarchTime('15T08:00'),
    };

    expect(getNextReportTime(openVoyage, context)).toBe(formatMarchTime('03T12:00'));
  });
});

function buildSurroundings(voyage, previousStatus, previousTime, reportTime) {
  const previousReport = buildReport({
    status: previousStatus,
    reportTime: formatMarchTime(previousTime),
    latitude: -23.5,
  });
  return {voyage, previousReport, reportTime: formatMarchTime(reportTime)};
}

describe('getPrefilledStatus', () => {
  it.each([
    ['at_sea', 'after a departure', openVoyage, 'at_berth', '10T06:00', '10T12:00'],
    ['at_sea', 'at the arrival time', closedVoyage, 'at_sea', '07T12:00', '08T06:00'],
    ['at_anchor', 'while the vessel waits', closedVoyage, 'at_anchor', '06T12:00', '07T12:00'],
    ['at_berth', 'after the arrival', closedVoyage, 'at_sea', '08T06:00', '08T12:00'],
  ])('returns %s %s', (expected, _description, ...surroundings) => {
    expect(getPrefilledStatus(buildSurroundings(...surroundings))).toBe(expected);
  });
});

describe('getPrefilledValues', () => {
  it.each([
    ['23', '11T12:00', '12T11:00'],
    ['6,5', '09T12:00', '10T12:30'],
    ['24', '11T12:00', '15T12:00'],
  ])('gives %s hours at sea between %s and %s', (expected, previousTime, reportTime) => {
    const surroundings = buildSurroundings(openVoyage, 'at_sea', previousTime, reportTime);

    expect(getPrefilledValues(surroundings, 'at_sea', ',').hoursSteamed).toBe(expected);
  });

  it('repeats only the hemisphere at sea', () => {
    const surroundings = buildSurroundings(openVoyage, 'at_sea', '11T12:00', '12T12:00');

    expect(getPrefilledValues(surroundings, 'at_sea', '.').latitude).toEqual({
      degrees: '',
      minutes: '',
      isNegative: true,
    });
  });

  it('repeats the position on a second day at berth', () => {
    const surroundings = buildSurroundings(closedVoyage, 'at_berth', '08T12:00', '09T12:00');

    expect(getPrefilledValues(surroundings, 'at_berth', '.').latitude).toEqual({
      degrees: '23',
      minutes: '30',
      isNegative: true,
    });
  });
});
