import type {FuelQuantity, NoonReportRecord} from './noonReportSchemas.ts';
import {convertToKilograms, roundToDecimals, sumBy} from '../common/numbers.ts';

const TOLERANCE_PERCENT = 2;
/** A smaller difference would be displayed as 0.00 t. */
const MIN_IMBALANCE_KILOGRAMS = 10;

export type ReportFuel = Pick<
  NoonReportRecord,
  'fuelConsumptions' | 'remainingOnBoard' | 'bunkerings'
>;

/** One fuel between two readings of the quantity remaining on board (ROB). */
export interface FuelMovement {
  openingTonnes: number;
  bunkeredTonnes: number;
  closingTonnes: number;
  reportedTonnes: number;
}

export interface ConsumptionCheck extends FuelMovement {
  expectedTonnes: number;
  /** Reported minus expected consumption. */
  differenceTonnes: number;
  isBalanced: boolean;
}

export function sumFuelTonnes(quantities: readonly FuelQuantity[], fuelType: string): number {
  return sumBy(quantities, quantity => (quantity.fuelType === fuelType ? quantity.tonnes : 0));
}

/** Returns undefined when `report` has no reading for `fuelType`, which is not a reading of 0. */
export function findRobTonnes(
  report: Pick<ReportFuel, 'remainingOnBoard'> | undefined,
  fuelType: string,
): number | undefined {
  return report?.remainingOnBoard.find(quantity => quantity.fuelType === fuelType)?.tonnes;
}

export function calculateExpectedRobTonnes(movement: Omit<FuelMovement, 'closingTonnes'>): number {
  const {openingTonnes, bunkeredTonnes, reportedTonnes} = movement;
  return roundToDecimals(openingTonnes + bunkeredTonnes - reportedTonnes, 3);
}

/** Compares in integer kilograms, so that a difference of exactly 2 % is balanced. */
export function checkConsumption(movement: FuelMovement): ConsumptionCheck {
  const {openingTonnes, bunkeredTonnes, closingTonnes, reportedTonnes} = movement;
  const expectedKilograms =
    convertToKilograms(openingTonnes) +
    convertToKilograms(bunkeredTonnes) -
    convertToKilograms(closingTonnes);
  const differenceKilograms = convertToKilograms(reportedTonnes) - expectedKilograms;
  const imbalanceKilograms = Math.abs(differenceKilograms);
  return {
    openingTonnes,
    bunkeredTonnes,
    closingTonnes,
    reportedTonnes,
    expectedTonnes: expectedKilograms / 1000,
    differenceTonnes: differenceKilograms / 1000,
    isBalanced:
      imbalanceKilograms < MIN_IMBALANCE_KILOGRAMS ||
      imbalanceKilograms * 100 <= Math.abs(expectedKilograms) * TOLERANCE_PERCENT,
  };
}

/** Returns null unless both reports have an ROB reading for `fuelType`. */
export function checkReportConsumption(
  report: ReportFuel,
  previousReport: ReportFuel | undefined,
  fuelType: string,
): ConsumptionCheck | null {
  const openingTonnes = findRobTonnes(previousReport, fuelType);
  const closingTonnes = findRobTonnes(report, fuelType);
  if (openingTonnes === undefined || closingTonnes === undefined) {
    return null;
  }
  return checkConsumption({
    openingTonnes,
    closingTonnes,
    bunkeredTonnes: sumFuelTonnes(report.bunkerings, fuelType),
    reportedTonnes: sumFuelTonnes(report.fuelConsumptions, fuelType),
  });
}
