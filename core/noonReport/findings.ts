import {checkReportConsumption} from './consumptionCheck.ts';
import type {Finding, FindingSource} from './findingSchemas.ts';
import {calculateGreatCircleNm} from './greatCircle.ts';
import type {NoonReportRecord} from './noonReportSchemas.ts';
import {getReportPeriod} from './reportPeriod.ts';
import {flatMap} from '../common/collections.ts';
import {roundToDecimals} from '../common/numbers.ts';
import {calculateElapsedHours, isBefore} from '../common/time.ts';
import {compareFuelTypes} from '../factors/defaultFactors.ts';
import type {VoyageRecord} from '../voyage/voyageSchemas.ts';

const HOURS_TOLERANCE = 0.1;
const MAX_SPEED_KNOTS = 45;
const POSITION_TOLERANCE_FACTOR = 1.1;
const POSITION_TOLERANCE_NM = 20;
/** A report that mixes more hours of sea passage and port stay needs one report for each. */
const MAX_MIXED_HOURS = 6;

export interface FindingInput {
  report: NoonReportRecord;
  previousReport: NoonReportRecord | undefined;
  voyage: Pick<VoyageRecord, 'departureTime' | 'arrivalTime'>;
}

interface CheckContext extends FindingInput {
  source: FindingSource;
  periodStartTime: string | null;
}

function checkGap({report, previousReport, periodStartTime, source}: CheckContext): Finding[] {
  if (!previousReport || periodStartTime !== null) {
    return [];
  }
  const previousReportTime = previousReport.reportTime;
  const gapHours = calculateElapsedHours(previousReportTime, report.reportTime);
  return [{...source, kind: 'report_gap', previousReportTime, gapHours}];
}

function checkFuelBalances({report, previousReport, source}: CheckContext): Finding[] {
  const fuelTypes = report.remainingOnBoard.map(({fuelType}) => fuelType).sort(compareFuelTypes);
  return flatMap(fuelTypes, (fuelType): Finding[] => {
    const check = checkReportConsumption(report, previousReport, fuelType);
    if (!check || check.isBalanced) {
      return [];
    }
    const {bunkeredTonnes, reportedTonnes, expectedTonnes, differenceTonnes} = check;
    const figures = {bunkeredTonnes, reportedTonnes, expectedTonnes, differenceTonnes};
    return [{...source, kind: 'fuel_imbalance', fuelType, ...figures}];
  });
}

function checkDeliveryNote({report, source}: CheckContext): Finding[] {
  const bunkerings = report.bunkerings.filter(({tonnes}) => tonnes > 0);
  return bunkerings.length > 0 && report.photoIds.length === 0
    ? [{...source, kind: 'missing_delivery_note', bunkerings}]
    : [];
}

function checkHours({report, periodStartTime, source}: CheckContext): Finding[] {
  if (periodStartTime === null) {
    return [];
  }
  const {hoursSteamed} = report;
  const periodHours = calculateElapsedHours(periodStartTime, report.reportTime);
  return roundToDecimals(hoursSteamed - periodHours, 6) > HOURS_TOLERANCE
    ? [{...source, kind: 'hours_exceed_period', hoursSteamed, periodHours}]
    : [];
}

function checkSpeed({report, source}: CheckContext): Finding[] {
  const {distanceNm, hoursSteamed, status} = report;
  const isImplausible =
    hoursSteamed > 0
      ? roundToDecimals(distanceNm / hoursSteamed, 6) > MAX_SPEED_KNOTS
      : status === 'at_sea' && distanceNm > 0;
  return isImplausible ? [{...source, kind: 'implausible_speed', distanceNm, hoursSteamed}] : [];
}

function checkPosition({report, previousReport, periodStartTime, source}: CheckContext): Finding[] {
  if (!previousReport || periodStartTime === null) {
    return [];
  }
  const {distanceNm} = report;
  const greatCircleNm = calculateGreatCircleNm(previousReport, report);
  return greatCircleNm > POSITION_TOLERANCE_FACTOR * distanceNm + POSITION_TOLERANCE_NM
    ? [{...source, kind: 'position_discontinuity', distanceNm, greatCircleNm}]
    : [];
}

function checkFuelUnderWay({report, source}: CheckContext): Finding[] {
  const {status, distanceNm, fuelConsumptions} = report;
  const hasFuel = fuelConsumptions.some(({tonnes}) => tonnes > 0);
  return status === 'at_sea' && distanceNm > 0 && !hasFuel
    ? [{...source, kind: 'no_fuel_under_way', distanceNm}]
    : [];
}

/** Returns whether the voyage arrived strictly between the previous report and `report`. */
export function isFirstReportAfterArrival({report, previousReport, voyage}: FindingInput): boolean {
  return (
    voyage.arrivalTime !== null &&
    isBefore(voyage.arrivalTime, report.reportTime) &&
    (!previousReport || isBefore(previousReport.reportTime, voyage.arrivalTime))
  );
}

function checkArrivalReport(context: CheckContext): Finding[] {
  const {status, hoursSteamed} = context.report;
  if (status === 'at_sea' || hoursSteamed <= MAX_MIXED_HOURS) {
    return [];
  }
  const arrivalTime = isFirstReportAfterArrival(context) ? context.voyage.arrivalTime : null;
  return [{...context.source, kind: 'missing_arrival_report', hoursSteamed, arrivalTime}];
}

function checkDepartureReport({report, voyage, periodStartTime, source}: CheckContext): Finding[] {
  const {departureTime} = voyage;
  return report.status === 'at_sea' &&
    periodStartTime !== null &&
    calculateElapsedHours(periodStartTime, departureTime) > MAX_MIXED_HOURS
    ? [{...source, kind: 'missing_departure_report', departureTime}]
    : [];
}

function checkVoyageIsOpen({report, voyage: {arrivalTime}, source}: CheckContext): Finding[] {
  return report.status === 'at_sea' && arrivalTime && isBefore(arrivalTime, report.reportTime)
    ? [{...source, kind: 'at_sea_after_arrival', arrivalTime}]
    : [];
}

const CHECKS = [
  checkGap,
  checkFuelBalances,
  checkDeliveryNote,
  checkHours,
  checkSpeed,
  checkPosition,
  checkFuelUnderWay,
  checkArrivalReport,
  checkDepartureReport,
  checkVoyageIsOpen,
];

export function collectReportFindings({report, previousReport, voyage}: FindingInput): Finding[] {
  const context: CheckContext = {
    report,
    previousReport,
    voyage,
    source: {noonReportId: report.id, voyageId: report.voyageId, reportTime: report.reportTime},
    periodStartTime: getReportPeriod(report, previousReport).startTime,
  };
  return flatMap(CHECKS, runCheck => runCheck(context));
}
