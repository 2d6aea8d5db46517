import {calculateCo2Tonnes} from './co2.ts';
import {DEFAULT_EMISSION_FACTORS} from './defaultFactors.ts';
import {buildConsumption} from '../testing/builders.ts';

describe('calculateCo2Tonnes', () => {
  it.each([
    [20, 2, 'auxiliary_engine', 68.692],
    [12, 8, 'main_engine', 63.016],
  ] as const)('converts %d t HFO and %d t MDO/MGO (%s) to %d t', (hfo, mdo, consumer, expected) => {
    const consumptions = [buildConsumption(hfo), buildConsumption(mdo, 'MDO_MGO', consumer)];

    expect(calculateCo2Tonnes(consumptions, DEFAULT_EMISSION_FACTORS)).toBe(expected);
  });

  it('throws for a fuelType without a factor', () => {
    const consumptions = [buildConsumption(1, 'B30')];

    expect(() => calculateCo2Tonnes(consumptions, DEFAULT_EMISSION_FACTORS)).toThrow('B30');
  });
});
