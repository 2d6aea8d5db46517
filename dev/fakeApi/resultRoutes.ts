import {type Company, listVesselRows, type LockRow, type VesselRow} from './database';
import {assertPermission, getRow} from './refusals';
import {type FakeResponse, type MemberContext, requireMember, type Routes} from './routing';
import {DEFAULT_CII_REFERENCE_ROWS} from '../../core/cii/defaultCiiReference';
import {getCurrentTime, getUtcYear} from '../../core/common/time';
import type {YearFigures, YearResult} from '../../core/compliance/complianceSchemas';
import {hasChangedSinceLock} from '../../core/compliance/lockComparison';
import {calculateFleetTotals, calculateYearFigures} from '../../core/compliance/yearFigures';
import {calculateYearResult} from '../../core/compliance/yearResult';
import {DEFAULT_EMISSION_FACTORS} from '../../core/factors/defaultFactors';
import {canManageCompany, canViewFleetReport} from '../../core/permissions/permissions';
import {aggregateVesselYear, type VesselYearTotals} from '../../core/totals/aggregateVesselYear';
import type {
  AuditPage,
  Compliance,
  FactorTable,
  FleetReport,
  LockInput,
  PeriodLock,
} from '../../src/api/generated';

const TABLES = {
  factors: DEFAULT_EMISSION_FACTORS,
  ciiReference: {version: 1, rows: DEFAULT_CII_REFERENCE_ROWS},
};

interface VesselYear {
  company: Company;
  vessel: VesselRow;
  year: number;
}

function findLock({company, vessel, year}: VesselYear): LockRow | undefined {
  return company.locks.find(lock => lock.vesselId === vessel.id && lock.year === year);
}

function aggregateTotals({company, vessel, year}: VesselYear): VesselYearTotals {
  const reports = listVesselRows(company.reports, vessel.id);
  return aggregateVesselYear({reports, voyages: listVesselRows(company.voyages, vessel.id)}, year);
}

export function getYearFigures(vesselYear: VesselYear): YearFigures {
  return (
    findLock(vesselYear)?.figures ??
    calculateYearFigures(vesselYear.vessel, aggregateTotals(vesselYear).summary, TABLES)
  );
}

function calculateResult(vesselYear: VesselYear): YearResult {
  const {company, vessel} = vesselYear;
  const reports = listVesselRows(company.reports, vessel.id);
  const earlierFigures = [...new Set(reports.map(report => getUtcYear(report.reportTime)))]
    .filter(year => year < vesselYear.year)
    .sort()
    .map(year => getYearFigures({company, vessel, year}));
  const totals = aggregateTotals(vesselYear);
  const calculatedAt = getCurrentTime();
  return calculateYearResult({vessel, totals, tables: TABLES, earlierFigures, calculatedAt});
}

function presentLock(vesselYear: VesselYear): PeriodLock {
  const lock = findLock(vesselYear);
  const {year, hasData, findingCount} = getYearFigures(vesselYear);
  return {
    vesselId: vesselYear.vessel.id,
    vesselName: vesselYear.vessel.name,
    year,
    hasData,
    findingCount,
    isLocked: lock !== undefined,
    hasChangedSinceLock: lock
      ? hasChangedSinceLock(lock.result, aggregateTotals(vesselYear))
      : false,
    lockedBy: lock?.lockedBy.userId ?? null,
    lockedByName: lock?.lockedBy.displayName ?? null,
    lockedAt: lock?.result.calculatedAt ?? null,
  };
}

function listFleetYear({company, params}: MemberContext): VesselYear[] {
  return [...company.vessels.values()]
    .map(vessel => ({company, vessel, year: Number(params?.year)}))
    .filter(vesselYear => !vesselYear.vessel.isArchived || getYearFigures(vesselYear).hasData);
}

function getCompliance({company, params}: MemberContext): FakeResponse<Compliance> {
  const vessel = getRow(company.vessels, params?.vessel);
  const vesselYear = {company, vessel, year: Number(params?.year)};
  const result = findLock(vesselYear)?.result ?? calculateResult(vesselYear);
  return {status: 200, data: {...presentLock(vesselYear), ...result}};
}

function getFleetReport(context: MemberContext): FakeResponse<FleetReport> {
  assertPermission(canViewFleetReport(context.actor));
  const vessels = listFleetYear(context).map(vesselYear => ({
    ...vesselYear.vessel,
    ...presentLock(vesselYear),
    ...getYearFigures(vesselYear),
  }));
  const year = Number(context.params?.year);
  const totals = calculateFleetTotals(vessels);
  return {status: 200, data: {year, calculatedAt: getCurrentTime(), vessels, totals}};
}

function listLocks(context: MemberContext): FakeResponse<PeriodLock[]> {
  return {status: 200, data: listFleetYear(context).map(presentLock)};
}

function setLock({actor, company, session, body}: MemberContext): FakeResponse<PeriodLock> {
  assertPermission(canManageCompany(actor));
  const {vesselId, year, isLocked} = body as LockInput;
  const vesselYear = {company, vessel: getRow(company.vessels, vesselId), year};
  const lock = findLock(vesselYear);
  if (!isLocked) {
    company.locks = company.locks.filter(other => other !== lock);
  } else if (!lock) {
    const snapshot = {result: calculateResult(vesselYear), figures: getYearFigures(vesselYear)};
    company.locks.push({vesselId, year, lockedBy: session.user, ...snapshot});
  }
  return {status: 200, data: presentLock(vesselYear)};
}

function listFactors({company}: MemberContext): FakeResponse<FactorTable> {
  const factors = TABLES.factors.map(factor => {
    const locks = company.locks.filter(({result}) =>
      result.dcs.fuels.some(fuel => fuel.fuelType === factor.fuelType),
    );
    return {...factor, lockedYears: [...new Set(locks.map(lock => lock.year))]};
  });
  return {status: 200, data: {factors}};
}

function listAuditEntries({actor}: MemberContext): FakeResponse<AuditPage> {
  assertPermission(canManageCompany(actor));
  return {status: 200, data: {items: [], nextCursor: null}};
}

export const resultRoutes: Routes = {
  'GET /compliance': requireMember(getCompliance),
  'GET /fleet-report': requireMember(getFleetReport),
  'GET /locks': requireMember(listLocks),
  'PUT /locks': requireMember(setLock),
  'GET /factors': requireMember(listFactors),
  'GET /audit': requireMember(listAuditEntries),
};
