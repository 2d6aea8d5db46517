import {buildSummaryDocument} from './summaryDocument';
import {buildLog} from '../../../../core/testing/builders';
import {renderCsv} from '../formats/csv';
import {renderHtml} from '../formats/html';
import {
  buildComplianceLog,
  type ExportFixture,
  findCsvRows,
  getFuelName,
  LOCKED_STATE,
} from '../testing/exportFixtures';

function buildDocument(fixture?: ExportFixture) {
  return buildSummaryDocument(
    buildComplianceLog(fixture).compliance,
    'Halden Shipping',
    getFuelName,
  );
}

function findRows(label: string, fixture?: ExportFixture) {
  return findCsvRows(renderCsv(buildDocument(fixture)), label);
}

const IMBALANCED_LOG = buildLog(
  [{}],
  [
    {remainingOnBoard: [{fuelType: 'HFO', tonnes: 500}]},
    {reportTime: '2026-03-03T12:00:00.000Z', remainingOnBoard: [{fuelType: 'HFO', tonnes: 475}]},
  ],
);

describe('buildSummaryDocument', () => {
  it('names the file after the vessel, the year and the status', () => {
    expect(buildDocument().fileBaseName).toBe('northern-tern-imo9074729-2026-summary-draft');
  });

  it.each([
    ['Draft', {}],
    ['Locked', LOCKED_STATE],
    ['Locked, changed since lock', {...LOCKED_STATE, hasChangedSinceLock: true}],
  ])('shows the status %s in both formats', (expected, state) => {
    expect(findRows('Status', {state})).toEqual([[expected]]);
    expect(renderHtml(buildDocument({state}))).toContain(`>${expected}<`);
  });

  it('says who locked the year and when', () => {
    expect(renderHtml(buildDocument({state: LOCKED_STATE}))).toContain(
      'Locked by Ada Lindqvist on 15 Jan 2027, 09:30 UTC.',
    );
  });

  it('shows how a fuel’s CO₂ follows from its tonnes', () => {
    expect(findRows('HFO')).toContainEqual(['20', '3.114', '62.28']);
  });

  it('lists a fuel’s factors with their version', () => {
    expect(findRows('HFO')).toContainEqual(['3.114', '0.00005', '0.00018', '1']);
  });

  it('lists the CO₂ of an ETS category with its share', () => {
    expect(findRows('EU to non-EU')).toEqual([['62.28', '0.5', '31.14']]);
  });

  it('lists the annual balance of a fuel', () => {
    expect(findRows('HFO', {log: IMBALANCED_LOG})).toContainEqual([
      '500',
      '0',
      '475',
      '25',
      '20',
      '-5',
      'Out of balance',
    ]);
  });

  it('lists an open finding at its report time', () => {
    expect(findRows('3 Mar 2026, 12:00 UTC', {log: IMBALANCED_LOG})).toEqual([
      ['HFO is 5.00 t out of balance', 'Fuel on board fell by 25.00 t, but 20.00 t is logged.'],
    ]);
  });

  it('gives no balance figures for a fuel without readings', () => {
    expect(findRows('HFO')).toContainEqual(['', '', '', '', '', '', 'Too few readings']);
  });

  it.each(['January', 'Net tonnage'])('leaves the missing value of %s empty', label => {
    expect(findRows(label)).toEqual([[]]);
  });

  it('gives no taxable tonnes when grossTonnage is 4999', () => {
    expect(findRows('EU ETS taxable', {vessel: {grossTonnage: 4999}})).toEqual([['Not in scope']]);
  });

  it('says why a ship type without a reference row has no rating', () => {
    expect(renderHtml(buildDocument({vessel: {shipType: 'other'}}))).toContain(
      'Reference data missing',
    );
  });

  it('holds only the particulars for a year without reports', () => {
    const {keyFigures, sections} = buildDocument({log: buildLog([], [])});

    expect(keyFigures).toEqual([]);
    expect(sections.map(section => section.title)).toEqual(['Vessel particulars']);
  });
});
