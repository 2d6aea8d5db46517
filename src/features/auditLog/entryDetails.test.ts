import {listEntryDetails} from './entryDetails';
import {findFieldFormat} from './fieldFormats';
import {buildAuditEntry, type ChangeTuple} from './testing/auditFixtures';
import {buildVessel} from '../../../core/testing/builders';
import type {AuditEntry} from '../../api/generated';

function listDetails(changes: ChangeTuple[], overrides: Partial<AuditEntry> = {}) {
  const details = listEntryDetails(buildAuditEntry(overrides, changes), fuelType =>
    fuelType.replace('_', '/'),
  );
  return details.map(detail => detail.replaceAll('\u00a0', ' '));
}

describe('listEntryDetails', () => {
  it.each<[...ChangeTuple, string]>([
    ['distanceNm', 288, 0, 'Distance changed from 288 nm to 0 nm.'],
    ['status', 'at_sea', 'at_berth', 'Status changed from At sea to At berth.'],
    ['longitude', 20.8, -20.8, 'Longitude changed from 020°48.0′ E to 020°48.0′ W.'],
    ['latitude', 40, 40.0001, 'Latitude changed from 40.000000° to 40.000100°.'],
    ['remarks', null, 'Heavy swell', 'Remarks set to “Heavy swell”.'],
    ['shorePowerKwh', 1200, null, 'Shore power removed (was 1,200 kWh).'],
    [
      'fuelConsumptions.boiler.MDO_MGO',
      2,
      2.001,
      'MDO/MGO (boiler) changed from 2.00 t to 2.001 t.',
    ],
    ['remainingOnBoard.B0.5', null, 0, 'B0.5 remaining on board set to 0.00 t.'],
    ['bunkerings.HFO', null, 650, 'HFO bunkering set to 650.00 t.'],
    ['fuelTypes', 'HFO', 'HFO, MDO_MGO', 'Fuel types changed from HFO to HFO, MDO/MGO.'],
    ['flagCountryCode', 'NO', 'MT', 'Flag changed from Norway to Malta.'],
    ['buildYear', 2015, 2016, 'Build year changed from 2015 to 2016.'],
    ['isArrivalPortOfCall', true, false, 'Stop changed from port of call to no port of call.'],
    ['ch4Factor', 0.00005, 0.000055, 'CH₄ factor changed from 0.00005 t/t to 0.000055 t/t.'],
    ['photoId', null, 'photo-id', 'Photo added.'],
    ['photoIds', 'photo-id', 'other-photo-id', 'Photo replaced.'],
    ['fieldOfNewerServer', 1, 2, 'Update the app to see one more value.'],
  ])('describes an update of %s', (field, oldValue, newValue, expected) => {
    expect(listDetails([[field, oldValue, newValue]])).toEqual([expected]);
  });

  it('describes an added photo once', () => {
    expect(
      listDetails([
        ['photoCount', 0, 1],
        ['photoIds', null, 'photo-id'],
      ]),
    ).toEqual(['Number of photos changed from 0 to 1.']);
  });

  it('lists the last values of a deleted record', () => {
    expect(listDetails([['distanceNm', 288, null]], {action: 'delete'})).toEqual([
      'Distance: 288 nm',
    ]);
  });

  it('gives only the reason for an unlock', () => {
    const changes: ChangeTuple[] = [
      ['isLocked', true, false],
      ['reason', null, 'Late delivery note'],
    ];

    expect(listDetails(changes, {entity: 'period_lock', action: 'delete'})).toEqual([
      'Reason: “Late delivery note”',
    ]);
  });
});

describe('listEntryDetails for the CII reference table', () => {
  const listTableDetails = (changes: ChangeTuple[]) =>
    listDetails([['version', 1, 2], ...changes], {entity: 'cii_reference'});

  it('names the row of a changed value', () => {
    expect(listTableDetails([['bulk.2790.5.d1', 0.86, 0.9]])).toEqual([
      'Bulk carrier from 2,790.5: A/B boundary changed from 0.86 to 0.90.',
    ]);
  });

  it('gives one sentence for a reduction factor that changed in many rows', () => {
    const changes = ['bulk', 'gas', 'lng', 'roro'].map((shipType): ChangeTuple => [
      `${shipType}.0.reductionPercent.2027`,
      13.625,
      14,
    ]);

    expect(listTableDetails(changes)).toEqual([
      '4 rows: 2027 reduction factor changed from 13.625 % to 14 %.',
    ]);
  });

  it('gives one sentence for an added row', () => {
    expect(
      listTableDetails([
        ['other.0.capacityBasis', null, 'gt'],
        ['other.0.coefficientA', null, 930],
      ]),
    ).toEqual(['Other: row added (capacity basis: gross tonnage; coefficient a: 930).']);
  });
});

describe('findFieldFormat', () => {
  it('has a format for every vessel particular', () => {
    expect(Object.keys(buildVessel()).filter(field => !findFieldFormat(field, String))).toEqual([]);
  });
});
