import {getChangedFields} from './recordChanges';
import {buildConsumption, buildReport, buildVoyage} from '../../core/testing/builders';

describe('getChangedFields', () => {
  it('includes a report’s status', () => {
    expect(getChangedFields(buildReport(), buildReport({status: 'at_berth'}))).toEqual({
      status: 'at_berth',
    });
  });

  it('omits a voyage’s status, which the server derives', () => {
    const voyage = {...buildVoyage(), status: 'open'};

    expect(getChangedFields(voyage, {...voyage, status: 'closed'})).toEqual({});
  });

  it('omits a report’s voyageId, which the server assigns', () => {
    expect(getChangedFields(buildReport(), buildReport({voyageId: 'other'}))).toEqual({});
  });

  it('ignores the order of fuelConsumptions', () => {
    const [hfo, lng] = [buildConsumption(20), buildConsumption(5, 'LNG')];
    const before = buildReport({fuelConsumptions: [hfo, lng]});

    expect(getChangedFields(before, {...before, fuelConsumptions: [lng, hfo]})).toEqual({});
  });
});
