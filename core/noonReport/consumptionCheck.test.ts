import {
  calculateExpectedRobTonnes,
  checkConsumption,
  checkReportConsumption,
} from './consumptionCheck.ts';
import {buildConsumption, buildReport} from '../testing/builders.ts';

describe('checkConsumption', () => {
  it.each`
    opening | closing   | bunkered | reported  | difference | isBalanced
    ${500}  | ${475}    | ${0}     | ${20}     | ${-5}      | ${false}
    ${500}  | ${1280}   | ${800}   | ${20}     | ${0}       | ${true}
    ${500}  | ${450}    | ${0}     | ${49}     | ${-1}      | ${true}
    ${500}  | ${450}    | ${0}     | ${48.999} | ${-1.001}  | ${false}
    ${500}  | ${450}    | ${0}     | ${51}     | ${1}       | ${true}
    ${500}  | ${450}    | ${0}     | ${51.001} | ${1.001}   | ${false}
    ${80}   | ${79.904} | ${0}     | ${0.1}    | ${0.004}   | ${true}
    ${80}   | ${79.909} | ${0}     | ${0.1}    | ${0.009}   | ${true}
    ${80}   | ${79.91}  | ${0}     | ${0.1}    | ${0.01}    | ${false}
    ${240}  | ${243.5}  | ${0}     | ${0}      | ${3.5}     | ${false}
    ${240}  | ${240}    | ${0}     | ${0}      | ${0}       | ${true}
  `(
    'returns isBalanced $isBalanced for ROB $opening to $closing, $bunkered bunkered, $reported reported',
    ({opening, closing, bunkered, reported, difference, isBalanced}) => {
      const check = checkConsumption({
        openingTonnes: opening,
        closingTonnes: closing,
        bunkeredTonnes: bunkered,
        reportedTonnes: reported,
      });

      expect(check).toMatchObject({differenceTonnes: difference, isBalanced});
    },
  );
});

describe('checkReportConsumption', () => {
  const reportWithRob = buildReport({remainingOnBoard: [{fuelType: 'HFO', tonnes: 25}]});

  it.each([
    ['there is no previous report', reportWithRob, undefined],
    ['the previous report has no ROB', reportWithRob, buildReport()],
    ['the report has no ROB', buildReport(), reportWithRob],
  ])('returns null when %s', (_name, report, previousReport) => {
    expect(checkReportConsumption(report, previousReport, 'HFO')).toBeNull();
  });

  it('treats an ROB of 0 as a reading', () => {
    const report = buildReport({remainingOnBoard: [{fuelType: 'HFO', tonnes: 0}]});

    expect(checkReportConsumption(report, reportWithRob, 'HFO')?.expectedTonnes).toBe(25);
  });

  it('sums every consumer of fuelType and no other fuel', () => {
    const fuelConsumptions = [
      buildConsumption(20),
      buildConsumption(1.5, 'HFO', 'boiler'),
      buildConsumption(2, 'MDO_MGO'),
    ];
    const report = {...reportWithRob, fuelConsumptions};

    expect(checkReportConsumption(report, reportWithRob, 'HFO')?.reportedTonnes).toBe(21.5);
  });
});

describe('calculateExpectedRobTonnes', () => {
  it.each([
    [500, 800, 20.1, 1279.9],
    [0.7, 0.1, 0.8, 0],
  ])('calculates %d + %d − %d as %d', (openingTonnes, bunkeredTonnes, reportedTonnes, expected) => {
    const movement = {openingTonnes, bunkeredTonnes, reportedTonnes};

    expect(calculateExpectedRobTonnes(movement)).toBe(expected);
  });
});
