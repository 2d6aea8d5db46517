import fc from 'fast-check';

import {calculateFleetTotals, calculateYearFigures} from './yearFigures.ts';
import {assertProperty, logSampleArbitrary, vesselArbitrary} from '../testing/arbitraries.ts';
import {buildLog, buildVessel} from '../testing/builders.ts';
import {calculateResult, DEFAULT_TABLES} from '../testing/calculateResult.ts';
import {aggregateVesselYear} from '../totals/aggregateVesselYear.ts';

describe('calculateYearFigures', () => {
  it('equals the figures of calculateYearResult', () => {
    assertProperty(
      fc.property(logSampleArbitrary, vesselArbitrary, ({log, year}, vessel) => {
        const {summary} = aggregateVesselYear(log, year);
        const {hasData, findings, dcs, ets, cii} = calculateResult(log, year, {vessel});

        expect(calculateYearFigures(vessel, summary, DEFAULT_TABLES)).toEqual({
          year,
          hasData,
          findingCount: findings.length,
          co2Tonnes: dcs.co2Tonnes,
          fuelTonnes: dcs.fuelTonnes,
          distanceNm: dcs.distanceNm,
          isEtsInScope: ets.isInScope,
          etsTaxableTonnes: ets.taxableTonnes,
          ciiStatus: cii.status,
          isCiiIndicative: cii.isIndicative,
          attainedCii: cii.attainedCii,
          requiredCii: cii.requiredCii,
          ciiRating: cii.rating,
        });
      }),
    );
  });
});

describe('calculateFleetTotals', () => {
  // Each vessel burns 20 t of HFO (62.28 t of CO₂) over 300 nm from the EU to a non-EU port.
  const {summary} = aggregateVesselYear(buildLog([{}], [{}]), 2026);
  const vessels = [
    buildVessel(),
    buildVessel({grossTonnage: 4999}),
    buildVessel({shipType: 'other'}),
  ];
  const rows = vessels.map(vessel => calculateYearFigures(vessel, summary, DEFAULT_TABLES));

  it('includes a vessel that is out of scope in every total but etsTaxableTonnes', () => {
    expect(calculateFleetTotals(rows)).toMatchObject({
      fuelTonnes: 60,
      distanceNm: 900,
      co2Tonnes: 186.84,
      etsTaxableTonnes: 62.28,
    });
  });

  it('counts the rated vessels for each rating from A to E', () => {
    const {ratings} = calculateFleetTotals(rows);

    expect(ratings.map(({vesselCount}) => vesselCount)).toEqual([2, 0, 0, 0, 0]);
  });
});
