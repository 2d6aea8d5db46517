import {buildReportInput, createReportEditValues, getReportFieldName} from './reportFormValues';
import {noonReportInputSchema} from '../../../../core/noonReport/noonReportSchemas';
import {buildReport} from '../../../../core/testing/builders';

const report = buildReport({
  latitude: -21.241667,
  shorePowerKwh: 1200,
  remarks: 'Bunkered at anchor',
  fuelConsumptions: [
    {fuelType: 'HFO', consumer: 'main_engine', tonnes: 20.125},
    {fuelType: 'LNG', consumer: 'other', tonnes: 0.5},
  ],
  remainingOnBoard: [{fuelType: 'MDO_MGO', tonnes: 0}],
  bunkerings: [{fuelType: 'HFO', tonnes: 800}],
});
const values = createReportEditValues(report, ['HFO', 'MDO_MGO'], ',');

describe('buildReportInput', () => {
  it('returns an unedited report unchanged, with a fuel that the vessel no longer lists', () => {
    const {id, vesselId, voyageId} = report;

    const input = buildReportInput(values, {id, vesselId, voyageId}, ',');

    expect(noonReportInputSchema.parse(input)).toEqual(report);
  });
});

describe('getReportFieldName', () => {
  it.each([
    ['fuelConsumptions.1.tonnes', 'fuels.2.other'],
    ['remainingOnBoard.0.tonnes', 'fuels.1.remainingOnBoard'],
    ['bunkerings.0.tonnes', 'fuels.0.bunkered'],
    ['distanceNm', 'distanceNm'],
  ])('maps %s to %s', (issuePath, expected) => {
    expect(getReportFieldName(issuePath, values)).toBe(expected);
  });
});
