import {getUtcYear, isBefore, parseUtc} from '../../../../core/common/time';
import {findOverlappingVoyage, isVoyageWriteLocked} from '../../../../core/voyage/voyageRules';
import type {Port, VoyageRecord} from '../../../../core/voyage/voyageSchemas';
import {describeOverlap} from '../../../api/failureMessages';
import type {FieldMessages} from '../../../utils/formResolver';
import {describeRuleCode} from '../../../utils/issueMessages';
import {formatLockedYear} from '../../../utils/labels';
import {getCurrentMinute, getLaterTime} from '../../../utils/timeFormat';

export interface VoyageFormValues extends Omit<VoyageRecord, 'arrivalPort'> {
  /** An empty name, on an open voyage, means that the port is not known yet. */
  arrivalPort: Port;
  /** Closes an earlier voyage that is still open. */
  previousArrivalTime: string | null;
  isPreviousArrivalPortOfCall: boolean;
}

export const EMPTY_PORT: Port = {name: '', countryCode: '', isEuPort: false};

/** `voyages` is newest first. A voyage that goes between two others starts out filling the gap. */
export function createNewVoyageValues(
  ids: Pick<VoyageRecord, 'id' | 'vesselId'>,
  voyages: readonly VoyageRecord[],
  previousVoyageId = voyages[0]?.id,
): VoyageFormValues {
  const previousIndex = voyages.findIndex(({id}) => id === previousVoyageId);
  const previousVoyage = voyages[previousIndex];
  const nextVoyage = voyages[previousIndex - 1];
  const earliestTime = previousVoyage
    ? (previousVoyage.arrivalTime ?? getDefaultArrival(previousVoyage))
    : getCurrentMinute();
  return {
    ...ids,
    departurePort: previousVoyage?.arrivalPort ?? EMPTY_PORT,
    departureTime: nextVoyage ? earliestTime : getLaterTime(getCurrentMinute(), earliestTime),
    arrivalPort: nextVoyage?.departurePort ?? EMPTY_PORT,
    arrivalTime: nextVoyage?.departureTime ?? null,
    isArrivalPortOfCall: true,
    etsExemption: null,
    previousArrivalTime: null,
    isPreviousArrivalPortOfCall: previousVoyage?.isArrivalPortOfCall ?? true,
  };
}

function getDefaultArrival({departureTime}: VoyageRecord): string {
  return getLaterTime(getCurrentMinute(), parseUtc(departureTime).add(1, 'minute').toISOString());
}

export function createVoyageEditValues(voyage: VoyageRecord, isClosing: boolean): VoyageFormValues {
  return {
    ...voyage,
    arrivalPort: voyage.arrivalPort ?? EMPTY_PORT,
    arrivalTime: voyage.arrivalTime ?? (isClosing ? getDefaultArrival(voyage) : null),
    previousArrivalTime: null,
    isPreviousArrivalPortOfCall: true,
  };
}

export function buildVoyageInput(values: VoyageFormValues): VoyageRecord {
  const hasArrivalPort = values.arrivalPort.name.trim() !== '' || values.arrivalTime !== null;
  return hasArrivalPort ? values : {...values, arrivalPort: null, isArrivalPortOfCall: true};
}

/** Returns the open voyage that departed before this one, which this form has to close. */
export function findEarlierOpenVoyage(
  {id, departureTime}: Pick<VoyageRecord, 'id' | 'departureTime'>,
  voyages: readonly VoyageRecord[],
): VoyageRecord | undefined {
  return voyages.find(
    other => other.id !== id && !other.arrivalTime && isBefore(other.departureTime, departureTime),
  );
}

/** Returns the earlier open voyage, closed at this voyage's departure port. */
export function closeEarlierVoyage(
  values: VoyageFormValues,
  voyages: readonly VoyageRecord[],
): VoyageRecord | undefined {
  const voyage = findEarlierOpenVoyage(values, voyages);
  if (!voyage) {
    return undefined;
  }
  const arrivalPort = {...values.departurePort, name: values.departurePort.name.trim()};
  const isDiverted = voyage.arrivalPort !== null && voyage.arrivalPort.name !== arrivalPort.name;
  return {
    ...voyage,
    arrivalPort,
    arrivalTime: values.previousArrivalTime,
    isArrivalPortOfCall: values.isPreviousArrivalPortOfCall,
    // An exemption belongs to the planned route.
    etsExemption: isDiverted ? null : voyage.etsExemption,
  };
}

function validatePreviousArrival(
  {departureTime, arrivalTime}: VoyageRecord,
  nextDepartureTime: string,
  lockedYears: readonly number[],
): string | undefined {
  if (!arrivalTime) {
    return 'Enter when the vessel arrived';
  }
  if (!isBefore(departureTime, arrivalTime)) {
    return describeRuleCode('arrival_before_departure');
  }
  if (isBefore(nextDepartureTime, arrivalTime)) {
    return 'The arrival cannot be after the new voyage’s departure';
  }
  const year = getUtcYear(arrivalTime);
  return lockedYears.includes(year) ? formatLockedYear(year) : undefined;
}

/** Checks the voyage against the vessel's other voyages and locks, as the server will. */
export function validateVoyageContext(
  values: VoyageFormValues,
  voyages: readonly VoyageRecord[],
  lockedYears: readonly number[],
): FieldMessages {
  const voyage = buildVoyageInput(values);
  const before = voyages.find(({id}) => id === voyage.id) ?? null;
  if (isVoyageWriteLocked(before, voyage, lockedYears)) {
    const arrivalYear = voyage.arrivalTime && getUtcYear(voyage.arrivalTime);
    return arrivalYear && lockedYears.includes(arrivalYear)
      ? {arrivalTime: formatLockedYear(arrivalYear)}
      : {departureTime: 'Period locked: a departure in a locked year cannot be added or changed'};
  }

  const earlierVoyage = closeEarlierVoyage(values, voyages);
  const messages: FieldMessages = {
    previousArrivalTime:
      earlierVoyage && validatePreviousArrival(earlierVoyage, voyage.departureTime, lockedYears),
  };
  const overlap = findOverlappingVoyage(
    voyages.filter(({id}) => id !== earlierVoyage?.id),
    voyage,
  );
  if (overlap) {
    const isLater = isBefore(voyage.departureTime, overlap.departureTime);
    messages[isLater ? 'arrivalTime' : 'departureTime'] = describeOverlap(overlap);
  }
  return messages;
}
