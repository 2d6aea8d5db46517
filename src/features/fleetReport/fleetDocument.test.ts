import {buildFleetDocument} from './fleetDocument';
import {buildFleetReport, NO_DATA_FIGURES} from './testing/fleetFixtures';
import type {FleetReportRow} from '../../api/generated';
import {renderCsv} from '../exports/formats/csv';
import {findCsvRows} from '../exports/testing/exportFixtures';

function buildDocument(rows: Partial<FleetReportRow>[]) {
  return buildFleetDocument(buildFleetReport(rows), 'Halden Shipping');
}

function findVesselRows(row: Partial<FleetReportRow>) {
  return findCsvRows(renderCsv(buildDocument([row])), 'Northern Tern');
}

describe('buildFleetDocument', () => {
  it('names the file after the company, the year and the status', () => {
    expect(buildDocument([{}]).fileBaseName).toBe('halden-shipping-fleet-report-2026-draft');
  });

  it('lists a vessel’s unrounded figures', () => {
    expect(findVesselRows({findingCount: 2})).toEqual([
      ['9074729', 'Bulk carrier', 'Draft', '2', '18372.6', '9186.3', 'C'],
    ]);
  });

  it('gives a vessel without reports a remark instead of zeros', () => {
    expect(findVesselRows(NO_DATA_FIGURES)).toEqual([
      ['9074729', 'Bulk carrier', 'Draft'],
      ['9074729', 'No data for this year'],
    ]);
  });

  it('gives a vessel outside EU ETS a remark instead of taxable tonnes', () => {
    expect(findVesselRows({isEtsInScope: false, etsTaxableTonnes: 0})).toEqual([
      ['9074729', 'Bulk carrier', 'Draft', '0', '18372.6', '', 'C'],
      ['9074729', 'Not in scope of EU ETS'],
    ]);
  });

  it.each([
    ['Draft', [{isLocked: true}, {}]],
    ['Locked', [{isLocked: true}, NO_DATA_FIGURES]],
    ['Locked, changed since lock', [{isLocked: true, hasChangedSinceLock: true}]],
  ])('has the status %s for the vessels %j', (expected, rows) => {
    expect(buildDocument(rows).status.label).toBe(expected);
  });
});
