import {isBefore} from '../../../../core/common/time';
import type {VoyageRecord} from '../../../../core/voyage/voyageSchemas';
import type {PortReportOffer} from '../../../utils/routes';

interface VoyageSave {
  /** The voyage before the save; undefined for a new one. */
  before: VoyageRecord | undefined;
  after: VoyageRecord;
  /** The voyage before this one, as it is after the save. */
  previousVoyage: VoyageRecord | undefined;
  isPreviousClosedBySave: boolean;
}

/** Returns the reports that mark the arrivals and departures of a save, oldest first. */
export function listPortReportOffers(save: VoyageSave): PortReportOffer[] {
  const {before, after, previousVoyage, isPreviousClosedBySave} = save;
  const previousArrivalTime = previousVoyage?.arrivalTime;
  const offers: PortReportOffer[] = [];
  if (previousArrivalTime && isPreviousClosedBySave) {
    offers.push({kind: 'arrival', reportTime: previousArrivalTime});
  }
  if (!before && previousArrivalTime && isBefore(previousArrivalTime, after.departureTime)) {
    offers.push({kind: 'departure', reportTime: after.departureTime});
  }
  if (!before?.arrivalTime && after.arrivalTime) {
    offers.push({kind: 'arrival', reportTime: after.arrivalTime});
  }
  return offers;
}
