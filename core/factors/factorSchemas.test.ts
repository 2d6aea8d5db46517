import {DEFAULT_EMISSION_FACTORS} from './defaultFactors.ts';
import {factorInputSchema, factorTableInputSchema} from './factorSchemas.ts';
import {listIssues} from '../testing/listIssues.ts';

const factor = {fuelType: 'AMMONIA', name: 'Ammonia', co2Factor: 0};

describe('factorInputSchema', () => {
  it.each([
    [{co2Factor: 0}, []],
    [{co2Factor: -0.1}, ['co2Factor: too_small']],
    [{co2Factor: 3114}, ['co2Factor: too_big']],
    [{ch4Factor: 0.11}, ['ch4Factor: too_big']],
    [{n2oFactor: 0.11}, ['n2oFactor: too_big']],
    [{name: ' '}, ['name: too_small']],
  ])('gives %j the issues %j', (fields, expectedIssues) => {
    expect(listIssues(factorInputSchema, {...factor, ...fields})).toEqual(expectedIssues);
  });
});

describe('factorTableInputSchema', () => {
  it('accepts the default table', () => {
    expect(listIssues(factorTableInputSchema, {factors: DEFAULT_EMISSION_FACTORS})).toEqual([]);
  });

  it('rejects a repeated fuelType', () => {
    const issues = listIssues(factorTableInputSchema, {factors: [factor, factor]});

    expect(issues).toEqual(['factors.1: duplicate_entry']);
  });
});
