import {parse} from 'papaparse';

import {buildYearLog} from '../../../../core/compliance/yearLog';
import {buildLog, buildVessel, VESSEL_ID} from '../../../../core/testing/builders';
import {calculateResult} from '../../../../core/testing/calculateResult';
import type {VesselLog} from '../../../../core/totals/logEntries';
import type {Compliance, ComplianceLog, VesselParticulars} from '../../../api/generated';

const DRAFT_STATE = {
  isLocked: false,
  hasChangedSinceLock: false,
  lockedBy: null,
  lockedByName: null,
  lockedAt: null,
};

export const LOCKED_STATE = {
  isLocked: true,
  lockedByName: 'Ada Lindqvist',
  lockedAt: '2027-01-15T09:30:00.000Z',
};

export interface ExportFixture {
  log?: VesselLog;
  vessel?: Partial<VesselParticulars>;
  state?: Partial<Compliance>;
}

/** Returns the server's response for the year 2026, by default of one day at sea on 20 t of HFO. */
export function buildComplianceLog(fixture: ExportFixture = {}): ComplianceLog {
  const {log = buildLog([{}], [{}]), vessel, state} = fixture;
  const result = calculateResult(log, 2026, {vessel: buildVessel(vessel)});
  return {
    compliance: {...result, vesselId: VESSEL_ID, ...DRAFT_STATE, ...state},
    entries: buildYearLog(result, log.reports),
    voyages: [...log.voyages],
  };
}

export function getFuelName(fuelType: string): string {
  return fuelType.replace('_', '/');
}

/** Returns the fields after `label` in each row that starts with it, without the padding. */
export function findCsvRows(csv: string, label: string): string[][] {
  return parse<string[]>(csv)
    .data.filter(row => row[0] === label)
    .map(row => row.slice(1, row.findLastIndex(field => field !== '') + 1));
}
