import {type CoordinateValues, createCoordinateValues} from './coordinateValues';
import {createFuelValues, type ReportFormValues} from './reportFormValues';
import {roundToDecimals} from '../../../../core/common/numbers';
import {calculateElapsedHours, isBefore} from '../../../../core/common/time';
import {
  MAX_HOURS_STEAMED,
  type NoonReportRecord,
  type ReportStatus,
} from '../../../../core/noonReport/noonReportSchemas';
import type {VoyageRecord} from '../../../../core/voyage/voyageSchemas';
import {
  type DecimalSeparator,
  formatLargeNumberInput,
  formatNumberInput,
} from '../../../utils/numberParsing';

const HOURS_PER_DAY = 24;

/** What a report at `reportTime` follows on from. */
export interface ReportSurroundings {
  reportTime: string;
  previousReport: NoonReportRecord | undefined;
  voyage: VoyageRecord | undefined;
}

export function getPrefilledStatus({
  reportTime,
  previousReport,
  voyage,
}: ReportSurroundings): ReportStatus {
  const hasArrived = Boolean(voyage?.arrivalTime && isBefore(voyage.arrivalTime, reportTime));
  const lastEventTime = hasArrived ? voyage?.arrivalTime : voyage?.departureTime;
  if (previousReport && lastEventTime && isBefore(lastEventTime, previousReport.reportTime)) {
    return previousReport.status;
  }
  return hasArrived ? 'at_berth' : 'at_sea';
}

/** The hours since the previous report or the departure, which is 23 or 25 when clocks change. */
function getHoursAtSea({reportTime, previousReport, voyage}: ReportSurroundings): number {
  const startTimes = [previousReport?.reportTime, voyage?.departureTime];
  const hours = Math.min(
    ...startTimes.map(startTime =>
      startTime ? calculateElapsedHours(startTime, reportTime) : Infinity,
    ),
  );
  return hours <= MAX_HOURS_STEAMED ? roundToDecimals(hours, 1) : HOURS_PER_DAY;
}

export type PrefilledValues = Pick<
  ReportFormValues,
  'latitude' | 'longitude' | 'distanceNm' | 'hoursSteamed' | 'cargoTonnes'
>;

/** The position is repeated only for a vessel that lay still; otherwise only its hemispheres are. */
export function getPrefilledValues(
  surroundings: ReportSurroundings,
  status: ReportStatus,
  separator: DecimalSeparator,
): PrefilledValues {
  const {previousReport, voyage} = surroundings;
  const isAtSea = status === 'at_sea';
  const isStationary =
    !isAtSea &&
    (previousReport?.status === status || previousReport?.reportTime === voyage?.arrivalTime);

  function prefillCoordinate(previousValue: number | undefined): CoordinateValues {
    return isStationary && previousValue !== undefined
      ? createCoordinateValues(previousValue, separator)
      : {degrees: '', minutes: '', isNegative: (previousValue ?? 0) < 0};
  }

  return {
    latitude: prefillCoordinate(previousReport?.latitude),
    longitude: prefillCoordinate(previousReport?.longitude),
    distanceNm: isAtSea ? '' : '0',
    hoursSteamed: formatNumberInput(isAtSea ? getHoursAtSea(surroundings) : 0, separator),
    cargoTonnes: formatLargeNumberInput(previousReport?.cargoTonnes ?? 0, separator),
  };
}

export function createNewReportValues(
  surroundings: ReportSurroundings,
  vesselFuelTypes: readonly string[],
  separator: DecimalSeparator,
): ReportFormValues {
  const status = getPrefilledStatus(surroundings);
  const fuelsOnBoard =
    surroundings.previousReport?.remainingOnBoard.filter(({tonnes}) => tonnes > 0) ?? [];
  const fuelTypes = [...vesselFuelTypes, ...fuelsOnBoard.map(fuel => fuel.fuelType)];
  return {
    ...getPrefilledValues(surroundings, status, separator),
    reportTime: surroundings.reportTime,
    status,
    shorePowerKwh: '',
    fuels: createFuelValues(fuelTypes, undefined, separator),
    photoIds: [],
    remarks: '',
  };
}
