import type {FuelNameLookup} from '../../../api/cachedQueries';
import type {Compliance} from '../../../api/generated';
import {formatLockStatus} from '../../resultTexts/lockTexts';
import {buildFileBaseName} from '../formats/fileName';

/** "aurora-bay-imo9074729-2026-summary-locked" */
export function buildVesselFileBaseName(
  compliance: Compliance,
  content: 'summary' | 'log',
): string {
  const {vessel, year} = compliance;
  const status = formatLockStatus(compliance);
  return buildFileBaseName([vessel.name, `IMO${vessel.imoNumber}`, year, content, status]);
}

/** Prefers the names in the result, so that a fuel renamed after a lock has one name in its export. */
export function createFuelNameLookup(
  {dcs}: Compliance,
  getCurrentFuelName: FuelNameLookup,
): FuelNameLookup {
  return fuelType =>
    dcs.fuels.find(fuel => fuel.fuelType === fuelType)?.name ?? getCurrentFuelName(fuelType);
}
