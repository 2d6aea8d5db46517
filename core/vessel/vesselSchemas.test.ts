import {vesselInputSchema} from './vesselSchemas.ts';
import {buildVessel} from '../testing/builders.ts';
import {listIssues} from '../testing/listIssues.ts';

const input = {...buildVessel(), fuelTypes: ['HFO']};

describe('vesselInputSchema', () => {
  it.each([
    '9074729',
    ' 907 4729 ',
    'IMO 9074729',
    'imo9074729',
    'IMO No. 9074729',
    'IMO: 9074729',
  ])('normalizes imoNumber %j', imoNumber => {
    expect(vesselInputSchema.parse({...input, imoNumber}).imoNumber).toBe('9074729');
  });

  it('accepts the check digit 0', () => {
    // 9×7 + 1×6 + 1×5 + 0×4 + 0×3 + 3×2 = 80
    expect(listIssues(vesselInputSchema, {...input, imoNumber: '9110030'})).toEqual([]);
  });

  it.each([
    [{imoNumber: '9074728'}, 'imoNumber: invalid_check_digit'],
    [{imoNumber: '907472'}, 'imoNumber: invalid_imo_length'],
    [{imoNumber: '90747290'}, 'imoNumber: invalid_imo_length'],
    [{imoNumber: '9O74729'}, 'imoNumber: invalid_imo_length'],
    [{name: ' '}, 'name: too_small'],
    [{name: 'Tern\0'}, 'name: invalid_character'],
    [{shipType: 'yacht'}, 'shipType: invalid_value'],
    [{deadweightTonnes: 0}, 'deadweightTonnes: too_small'],
    [{grossTonnage: 1_000_001}, 'grossTonnage: too_big'],
    [{buildYear: 16}, 'buildYear: too_small'],
    [{buildYear: 2016.5}, 'buildYear: invalid_type'],
    [{fuelTypes: []}, 'fuelTypes: too_small'],
    [{fuelTypes: ['HFO', ' HFO']}, 'fuelTypes.1: duplicate_entry'],
    [{mainEngineMethaneSlipPercent: 31}, 'mainEngineMethaneSlipPercent: too_big'],
  ])('rejects %j', (fields, expectedIssue) => {
    expect(listIssues(vesselInputSchema, {...input, ...fields})).toEqual([expectedIssue]);
  });
});
