import {calculateFleetTotals} from '../../../../core/compliance/yearFigures';
import {generateId} from '../../../../core/testing/builders';
import type {FleetReport, FleetReportRow} from '../../../api/generated';

export const NO_DATA_FIGURES: Partial<FleetReportRow> = {
  hasData: false,
  co2Tonnes: 0,
  etsTaxableTonnes: 0,
  ciiStatus: 'no_data',
  ciiRating: null,
};

/** By default each vessel is an unlocked bulk carrier that is rated C. */
export function buildFleetReport(rowOverrides: Partial<FleetReportRow>[]): FleetReport {
  const vessels = rowOverrides.map((overrides): FleetReportRow => ({
    vesselId: generateId(),
    name: 'Northern Tern',
    imoNumber: '9074729',
    shipType: 'bulk',
    isArchived: false,
    isLocked: false,
    hasChangedSinceLock: false,
    year: 2026,
    hasData: true,
    findingCount: 0,
    co2Tonnes: 18_372.6,
    fuelTonnes: 5900,
    distanceNm: 60_000,
    isEtsInScope: true,
    etsTaxableTonnes: 9186.3,
    ciiStatus: 'rated',
    isCiiIndicative: false,
    attainedCii: 3.7343,
    requiredCii: 3.7088,
    ciiRating: 'C',
    ...overrides,
  }));
  return {
    year: 2026,
    calculatedAt: '2027-01-08T12:02:00.000Z',
    vessels,
    totals: calculateFleetTotals(vessels),
  };
}
