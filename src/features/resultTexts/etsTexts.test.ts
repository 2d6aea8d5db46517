import {listAllowanceLines, listEtsCardRows} from './etsTexts';
import {sumBy} from '../../../core/common/numbers';
import {buildConsumption, buildLog, buildVessel, PORTS} from '../../../core/testing/builders';
import {calculateResult} from '../../../core/testing/calculateResult';

describe('listEtsCardRows', () => {
  it('gives inbound and outbound voyages one row', () => {
    const log = buildLog(
      [
        {arrivalTime: '2026-03-03T00:00:00.000Z'},
        {
          departurePort: PORTS.houston,
          departureTime: '2026-03-04T00:00:00.000Z',
          arrivalPort: PORTS.hamburg,
        },
      ],
      [{}, {reportTime: '2026-03-05T00:00:00.000Z'}],
    );

    expect(listEtsCardRows(calculateResult(log, 2026).ets)).toEqual([
      {
        label: 'In or out of EU · 50\u00a0%',
        scopeFactor: 0.5,
        co2Tonnes: 124.56,
        inScopeCo2Tonnes: 62.28,
      },
    ]);
  });

  it.each([
    [PORTS.rotterdam, 'Arrival unknown · 50\u00a0%'],
    [PORTS.houston, 'Arrival unknown · 0\u00a0%'],
  ])('takes the share of an unknown arrival from the departure port %j', (departurePort, label) => {
    const log = buildLog([{departurePort, arrivalPort: null}], [{}]);

    expect(listEtsCardRows(calculateResult(log, 2026).ets)).toMatchObject([{label}]);
  });
});

describe('listAllowanceLines', () => {
  it('leads from the taxable tonnes to the allowances', () => {
    const log = buildLog([{}], [{fuelConsumptions: [buildConsumption(1000, 'LNG')]}]);
    const {ets} = calculateResult(log, 2026, {vessel: buildVessel({iceClass: 'ia'})});

    const adjustments = listAllowanceLines(ets).filter(line => !line.isTotal);

    expect(adjustments.map(line => line.value[0])).toEqual(['+', '−', '−']);
    expect(ets.taxableTonnes + sumBy(adjustments, line => line.tonnes)).toBeCloseTo(
      ets.allowanceTonnes,
      6,
    );
  });

  it('omits an adjustment of 0', () => {
    const {ets} = calculateResult(buildLog([{}], [{}]), 2026);

    expect(listAllowanceLines(ets).map(line => line.label)).toEqual([
      'Methane and nitrous oxide',
      'Allowances to surrender',
    ]);
  });
});
