import {type Company, listLockedYears, listVesselRows, type VoyageRow} from './database';
import {
  assertPermission,
  assertUnusedId,
  assertVersion,
  getRow,
  parseInput,
  Refusal,
} from './refusals';
import {
  createPage,
  type FakeResponse,
  type MemberContext,
  NO_CONTENT,
  requireMember,
  type Routes,
} from './routing';
import {sumBy} from '../../core/common/numbers';
import {getUtcYear} from '../../core/common/time';
import {classifyVoyages} from '../../core/ets/voyageScope';
import {calculateCo2Tonnes} from '../../core/factors/co2';
import {DEFAULT_EMISSION_FACTORS} from '../../core/factors/defaultFactors';
import {canReportForVessel} from '../../core/permissions/permissions';
import {aggregateVesselYear} from '../../core/totals/aggregateVesselYear';
import type {EtsLegTotals} from '../../core/totals/etsLegs';
import {
  findOverlappingVoyage,
  findVoyageForReport,
  getVoyageStatus,
  isVoyageWriteLocked,
} from '../../core/voyage/voyageRules';
import {voyageInputSchema, voyagePatchSchema} from '../../core/voyage/voyageSchemas';
import type {Voyage, VoyagePage} from '../../src/api/generated';
import {hasSameValues} from '../../src/sync/recordChanges';

function sumCo2Tonnes(legs: EtsLegTotals[]): number {
  return sumBy(legs, leg => calculateCo2Tonnes(leg.fuelConsumptions, DEFAULT_EMISSION_FACTORS));
}

function presentVoyage(company: Company, id: string): Voyage {
  const voyage = getRow(company.voyages, id);
  const voyages = listVesselRows(company.voyages, voyage.vesselId);
  const reports = listVesselRows(company.reports, voyage.vesselId);
  const legs = [...new Set(reports.map(report => getUtcYear(report.reportTime)))]
    .flatMap(year => aggregateVesselYear({reports, voyages}, year).etsLegs)
    .filter(leg => leg.voyageId === id);
  return {
    ...voyage,
    status: getVoyageStatus(voyage, listLockedYears(company, voyage.vesselId)),
    etsScope: getRow(classifyVoyages(voyages, getUtcYear(voyage.departureTime)), id).voyage,
    co2Tonnes: sumCo2Tonnes(legs.filter(leg => leg.kind === 'voyage')),
    portStayCo2Tonnes: sumCo2Tonnes(legs.filter(leg => leg.kind !== 'voyage')),
  };
}

/** Replaces the voyage `id` with `after`, or deletes it for null, and reassigns the reports. */
function writeVoyage(company: Company, {id, vesselId}: VoyageRow, after: VoyageRow | null): void {
  const lockedYears = listLockedYears(company, vesselId);
  if (isVoyageWriteLocked(company.voyages.get(id) ?? null, after, lockedYears)) {
    throw new Refusal(423, 'period_locked', {lockedYears});
  }
  const otherVoyages = listVesselRows(company.voyages, vesselId).filter(other => other.id !== id);
  const conflictingVoyage = after && findOverlappingVoyage(otherVoyages, after);
  if (conflictingVoyage) {
    throw new Refusal(409, 'voyage_overlap', {conflictingVoyage});
  }
  const reports = listVesselRows(company.reports, vesselId).map(report => {
    const voyage = findVoyageForReport(otherVoyages.concat(after ?? []), report.reportTime);
    if (!voyage) {
      throw new Refusal(409, 'has_reports');
    }
    return {...report, voyageId: voyage.id};
  });
  reports.forEach(report => company.reports.set(report.id, report));
  company.usedIds.add(id);
  if (after) {
    company.voyages.set(id, after);
  } else {
    company.voyages.delete(id);
  }
}

function getWritableVoyage({actor, company, id}: MemberContext): VoyageRow {
  const stored = getRow(company.voyages, id);
  assertPermission(canReportForVessel(actor, stored.vesselId));
  return stored;
}

function listVoyages({company, params}: MemberContext): FakeResponse<VoyagePage> {
  const rows = listVesselRows(company.voyages, getRow(company.vessels, params?.vessel).id);
  const voyages = rows.map(({id}) => presentVoyage(company, id));
  return {status: 200, data: createPage(voyages, voyage => voyage.departureTime, params)};
}

function createVoyage({actor, company, body}: MemberContext): FakeResponse<Voyage> {
  const voyage = {...parseInput(voyageInputSchema, body), version: 1, createdBy: actor.userId};
  const vessel = getRow(company.vessels, voyage.vesselId);
  const isNew = company.voyages.get(voyage.id)?.createdBy !== actor.userId;
  if (isNew) {
    assertPermission(canReportForVessel(actor, vessel.id));
    assertUnusedId(company.usedIds, voyage.id);
    writeVoyage(company, voyage, voyage);
  }
  return {status: isNew ? 201 : 200, data: presentVoyage(company, voyage.id)};
}

function updateVoyage(context: MemberContext): FakeResponse<Voyage> {
  const {version, ...changes} = parseInput(voyagePatchSchema, context.body);
  const stored = getWritableVoyage(context);
  const voyage = parseInput(voyageInputSchema, {...stored, ...changes});
  if (!hasSameValues(voyage, stored)) {
    assertVersion(stored, version);
    writeVoyage(context.company, stored, {...stored, ...voyage, version: version + 1});
  }
  return {status: 200, data: presentVoyage(context.company, stored.id)};
}

function deleteVoyage(context: MemberContext): FakeResponse {
  writeVoyage(context.company, getWritableVoyage(context), null);
  return NO_CONTENT;
}

export const voyageRoutes: Routes = {
  'GET /voyages': requireMember(listVoyages),
  'POST /voyages': requireMember(createVoyage),
  'PATCH /voyages/:id': requireMember(updateVoyage),
  'DELETE /voyages/:id': requireMember(deleteVoyage),
};
