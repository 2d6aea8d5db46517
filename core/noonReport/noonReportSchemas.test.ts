import {noonReportInputSchema, noonReportPatchSchema} from './noonReportSchemas.ts';
import {buildConsumption, buildReport, generateId} from '../testing/builders.ts';
import {listIssues} from '../testing/listIssues.ts';

function listReportIssues(fields: object) {
  return listIssues(noonReportInputSchema, {...buildReport(), ...fields});
}

describe('noonReportInputSchema', () => {
  describe.each([
    ['latitude', -90, 90],
    ['longitude', -180, 180],
    ['distanceNm', 0, 700],
    ['hoursSteamed', 0, 30],
    ['cargoTonnes', 0, 1_000_000],
    ['shorePowerKwh', 0, 10_000_000],
  ])('%s', (field, min, max) => {
    it.each([
      [min - 0.001, [`${field}: too_small`]],
      [min, []],
      [max, []],
      [max + 0.001, [`${field}: too_big`]],
    ])('gives %d the issues %j', (value, expectedIssues) => {
      expect(listReportIssues({[field]: value})).toEqual(expectedIssues);
    });
  });

  describe.each([
    ['fuelConsumptions', 10_000],
    ['remainingOnBoard', 1_000_000],
    ['bunkerings', 1_000_000],
  ])('%s', (field, maxTonnes) => {
    it.each([
      [-0.001, [`${field}.0.tonnes: too_small`]],
      [0, []],
      [maxTonnes, []],
      [maxTonnes + 0.001, [`${field}.0.tonnes: too_big`]],
    ])('gives %d t the issues %j', (tonnes, expectedIssues) => {
      expect(listReportIssues({[field]: [buildConsumption(tonnes)]})).toEqual(expectedIssues);
    });

    it('rejects a repeated entry', () => {
      const issues = listReportIssues({[field]: [buildConsumption(1), buildConsumption(2)]});

      expect(issues).toEqual([`${field}.1: duplicate_entry`]);
    });
  });

  it('accepts one fuel for two consumers', () => {
    const fuelConsumptions = [buildConsumption(20), buildConsumption(1, 'HFO', 'boiler')];

    expect(listReportIssues({fuelConsumptions})).toEqual([]);
  });

  it.each([
    ['id: invalid_format', {id: '42'}],
    ['status: invalid_value', {status: 'drifting'}],
    ['reportTime: time_in_future', {reportTime: '9999-01-01T00:00:00Z'}],
    ['remarks: invalid_character', {remarks: 'a\0'}],
    ['remarks: too_big', {remarks: 'x'.repeat(5001)}],
    ['photoIds: too_big', {photoIds: Array.from({length: 21}, generateId)}],
  ])('reports %s', (expectedIssue, fields) => {
    expect(listReportIssues(fields)).toEqual([expectedIssue]);
  });

  it.each([
    ['shorePowerKwh', null],
    ['remarks', null],
    ['photoIds', []],
    ['remainingOnBoard', []],
    ['bunkerings', []],
  ])('defaults %s to %j', (field, expected) => {
    const report = noonReportInputSchema.parse({...buildReport(), [field]: undefined});

    expect(report).toHaveProperty(field, expected);
  });
});

describe('noonReportPatchSchema', () => {
  it('adds no default for an omitted field', () => {
    expect(noonReportPatchSchema.parse({version: 1})).toEqual({version: 1});
  });

  it.each([
    [undefined, 'version: invalid_type'],
    [0, 'version: too_small'],
    [2 ** 31, 'version: too_big'],
  ])('rejects version %p', (version, expectedIssue) => {
    expect(listIssues(noonReportPatchSchema, {version})).toEqual([expectedIssue]);
  });
});
