import {
  findOverlappingVoyage,
  findVoyageForReport,
  getVoyageStatus,
  isVoyageWriteLocked,
} from './voyageRules.ts';
import {buildVoyage, generateId, PORTS} from '../testing/builders.ts';

function buildDatedVoyage(departureDate: string, arrivalDate: string | null) {
  return buildVoyage({
    id: generateId(),
    departureTime: `${departureDate}T12:00:00Z`,
    arrivalTime: arrivalDate && `${arrivalDate}T12:00:00Z`,
  });
}

const closedVoyage = buildDatedVoyage('2026-03-01', '2026-03-10');
const openVoyage = buildDatedVoyage('2026-03-15', null);
const voyages = [openVoyage, closedVoyage];

describe('findVoyageForReport', () => {
  it.each([
    ['no voyage at the first departure time', '2026-03-01T12:00:00Z', undefined],
    ['the voyage that arrived during a port stay', '2026-03-12T12:00:00Z', closedVoyage],
    ['the voyage that arrived at the next departure time', '2026-03-15T12:00:00Z', closedVoyage],
    ['the next voyage after its departure time', '2026-03-15T12:01:00Z', openVoyage],
  ])('returns %s', (_name, reportTime, expectedVoyage) => {
    expect(findVoyageForReport(voyages, reportTime)).toBe(expectedVoyage);
  });
});

describe('findOverlappingVoyage', () => {
  it.each([
    ['2026-03-09', '2026-03-11', closedVoyage],
    ['2026-02-20', '2026-03-02', closedVoyage],
    ['2026-02-20', '2026-03-12', closedVoyage],
    ['2026-03-12', null, openVoyage],
    ['2026-04-01', '2026-04-05', openVoyage],
  ])('finds the overlap of a voyage from %s to %s', (departureDate, arrivalDate, expected) => {
    const voyage = buildDatedVoyage(departureDate, arrivalDate);

    expect(findOverlappingVoyage(voyages, voyage)).toBe(expected);
  });

  it('allows a voyage that exactly fills the time between two others', () => {
    const voyage = buildDatedVoyage('2026-03-10', '2026-03-15');

    expect(findOverlappingVoyage(voyages, voyage)).toBeUndefined();
  });

  it('ignores the stored version of the same voyage', () => {
    expect(findOverlappingVoyage(voyages, {...closedVoyage})).toBeUndefined();
  });
});

describe('getVoyageStatus with 2025 locked', () => {
  it.each([
    ['2025-12-20', null, 'open'],
    ['2025-12-20', '2026-01-05', 'locked'],
    ['2024-12-20', '2025-01-05', 'locked'],
    ['2026-01-06', '2026-01-20', 'closed'],
  ])('gives a voyage from %s to %s the status %s', (departureDate, arrivalDate, expected) => {
    expect(getVoyageStatus(buildDatedVoyage(departureDate, arrivalDate), [2025])).toBe(expected);
  });
});

describe('isVoyageWriteLocked with 2025 locked', () => {
  const openIn2025 = buildDatedVoyage('2025-12-20', null);
  const closedIn2025 = {...openIn2025, arrivalTime: '2025-12-30T12:00:00Z'};
  const closedIn2026 = {...openIn2025, arrivalTime: '2026-01-05T12:00:00Z'};

  it.each([
    ['creating a voyage in 2025', null, openIn2025],
    ['deleting a voyage from 2025', openIn2025, null],
    ['moving a voyage into 2025', openVoyage, openIn2025],
    ['moving a voyage out of 2025', openIn2025, openVoyage],
    ['closing an open voyage in 2025', openIn2025, closedIn2025],
    ['changing a departure port', openIn2025, {...openIn2025, departurePort: PORTS.lagos}],
    ['editing a locked voyage', closedIn2026, {...closedIn2026, arrivalPort: PORTS.lagos}],
    ['reopening a locked voyage', closedIn2026, openIn2025],
  ])('refuses %s', (_name, before, after) => {
    expect(isVoyageWriteLocked(before, after, [2025])).toBe(true);
  });

  it.each([
    ['closing an open voyage of 2025 in 2026', openIn2025, closedIn2026],
    ['diverting an open voyage of 2025', openIn2025, {...openIn2025, arrivalPort: PORTS.lagos}],
    ['creating a voyage in 2026', null, closedVoyage],
    ['deleting a voyage from 2026', closedVoyage, null],
  ])('allows %s', (_name, before, after) => {
    expect(isVoyageWriteLocked(before, after, [2025])).toBe(false);
  });
});
