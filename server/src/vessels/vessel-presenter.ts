import type {VesselOverview} from './vessels.repository.ts';
import type {Vessel} from './vessels.schemas.ts';
import type {ReferenceTables} from '../../../core/compliance/yearFigures.ts';
import {resolveYearFigures} from '../vessel-years/year-results.service.ts';

export function presentVessel(row: VesselOverview, year: number, tables: ReferenceTables): Vessel {
  return {
    id: row.id,
    name: row.name,
    imoNumber: row.imoNumber,
    shipType: row.shipType,
    deadweightTonnes: row.deadweightTonnes,
    grossTonnage: row.grossTonnage,
    flagCountryCode: row.flagCountryCode,
    buildYear: row.buildYear,
    netTonnage: row.netTonnage,
    mainEnginePowerKw: row.mainEnginePowerKw,
    auxiliaryEnginePowerKw: row.auxiliaryEnginePowerKw,
    attainedEedi: row.attainedEedi,
    attainedEexi: row.attainedEexi,
    iceClass: row.iceClass,
    fuelMeasurementMethod: row.fuelMeasurementMethod,
    mainEngineMethaneSlipPercent: row.mainEngineMethaneSlipPercent,
    auxiliaryEngineMethaneSlipPercent: row.auxiliaryEngineMethaneSlipPercent,
    fuelTypes: row.fuelTypes,
    photoId: row.photoId,
    isArchived: row.isArchived,
    latestReportTime: row.activity?.latestReportTime ?? null,
    latestReportStatus: row.activity?.latestReportStatus ?? null,
    firstDataYear: row.activity?.firstDataYear ?? null,
    lockedYears: row.lockedYears,
    currentVoyage: row.activity?.currentVoyage ?? null,
    ciiRating: resolveYearFigures(row, year, row, tables).ciiRating,
  };
}
