import {getEmissionFactor} from './co2.ts';
import {compareFuelTypes, DEFAULT_EMISSION_FACTORS} from './defaultFactors.ts';

describe('DEFAULT_EMISSION_FACTORS', () => {
  it.each([
    ['HFO', 3.114, 0.00005, 0.00018],
    ['LFO', 3.151, 0.00005, 0.00018],
    ['MDO_MGO', 3.206, 0.00005, 0.00018],
    ['LNG', 2.75, 0, 0.00011],
    ['METHANOL', 1.375, 0.00005, 0.00018],
    ['ETHANOL', 1.913, 0.00005, 0.00018],
    ['ETHANE', 2.927, 0.00005, 0.00018],
    ['LPG_PROPANE', 3, 0.00005, 0.00018],
    ['LPG_BUTANE', 3.03, 0.00005, 0.00018],
  ])('has the published factors of %s', (fuelType, co2Factor, ch4Factor, n2oFactor) => {
    const factor = getEmissionFactor(DEFAULT_EMISSION_FACTORS, fuelType);

    expect(factor).toMatchObject({co2Factor, ch4Factor, n2oFactor, version: 1});
  });
});

describe('compareFuelTypes', () => {
  it('sorts default fuels in table order before added fuels', () => {
    const fuelTypes = ['B30', 'LNG', 'AMMONIA', 'MDO_MGO', 'HFO'];

    expect(fuelTypes.sort(compareFuelTypes)).toEqual(['HFO', 'MDO_MGO', 'LNG', 'AMMONIA', 'B30']);
  });

  it('orders two identifiers that differ only in Unicode normalization', () => {
    expect(compareFuelTypes('\u00d6L', 'O\u0308L')).toBeGreaterThan(0);
  });
});
