import {randomUUID} from 'node:crypto';

import {type Company, listLockedYears, listVesselRows, type VesselRow} from './database';
import {assertPermission, getRow, parseInput, Refusal} from './refusals';
import {getYearFigures} from './resultRoutes';
import {type FakeResponse, type MemberContext, requireMember, type Routes} from './routing';
import {getCurrentTime, getUtcYear} from '../../core/common/time';
import {sortReports} from '../../core/noonReport/reportPeriod';
import {canManageCompany} from '../../core/permissions/permissions';
import {vesselInputSchema} from '../../core/vessel/vesselSchemas';
import {sortVoyages} from '../../core/voyage/voyageRules';
import type {Vessel} from '../../src/api/generated';

const VESSEL_DEFAULTS = {
  photoId: null,
  isArchived: false,
  netTonnage: null,
  mainEnginePowerKw: null,
  auxiliaryEnginePowerKw: null,
  attainedEedi: null,
  attainedEexi: null,
  iceClass: null,
  fuelMeasurementMethod: null,
  mainEngineMethaneSlipPercent: null,
  auxiliaryEngineMethaneSlipPercent: null,
};

function presentVessel(company: Company, vessel: VesselRow): Vessel {
  const reports = sortReports(listVesselRows(company.reports, vessel.id));
  return {
    ...vessel,
    ciiRating: getYearFigures({company, vessel, year: getUtcYear(getCurrentTime())}).ciiRating,
    currentVoyage: sortVoyages(listVesselRows(company.voyages, vessel.id)).at(-1) ?? null,
    latestReportTime: reports.at(-1)?.reportTime ?? null,
    latestReportStatus: reports.at(-1)?.status ?? null,
    firstDataYear: reports[0] ? getUtcYear(reports[0].reportTime) : null,
    lockedYears: listLockedYears(company, vessel.id),
  };
}

function storeVessel({actor, company}: MemberContext, vessel: VesselRow): Vessel {
  assertPermission(canManageCompany(actor));
  const otherVessels = [...company.vessels.values()].filter(({id}) => id !== vessel.id);
  if (otherVessels.some(({imoNumber}) => imoNumber === vessel.imoNumber)) {
    throw new Refusal(409, 'duplicate_imo_number');
  }
  company.vessels.set(vessel.id, vessel);
  return presentVessel(company, vessel);
}

function listVessels({company}: MemberContext): FakeResponse<Vessel[]> {
  const vessels = [...company.vessels.values()].map(vessel => presentVessel(company, vessel));
  return {status: 200, data: vessels.sort((left, right) => left.name.localeCompare(right.name))};
}

function createVessel(context: MemberContext): FakeResponse<Vessel> {
  const input = parseInput(vesselInputSchema, context.body);
  const vessel = {...VESSEL_DEFAULTS, ...input, id: randomUUID()};
  return {status: 201, data: storeVessel(context, vessel)};
}

function updateVessel(context: MemberContext): FakeResponse<Vessel> {
  const changes = parseInput(vesselInputSchema.partial(), context.body);
  const stored = getRow(context.company.vessels, context.id);
  return {status: 200, data: storeVessel(context, {...stored, ...changes})};
}

export const vesselRoutes: Routes = {
  'GET /vessels': requireMember(listVessels),
  'POST /vessels': requireMember(createVessel),
  'PATCH /vessels/:id': requireMember(updateVessel),
};
