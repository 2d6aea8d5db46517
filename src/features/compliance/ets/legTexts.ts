import type {EtsCategory} from '../../../../core/ets/etsRules';
import type {EtsLeg} from '../../../../core/ets/etsSchemas';
import {ETS_EXEMPTION_LABELS} from '../../../utils/labels';
import {formatDateTime} from '../../../utils/timeFormat';

const ROUTE_REASONS: Partial<Record<EtsCategory, string>> = {
  eu_to_eu: 'Between two EU/EEA ports, so all of it counts.',
  eu_to_non_eu: 'Leaves the EU/EEA, so half counts.',
  non_eu_to_eu: 'Enters the EU/EEA, so half counts.',
  non_eu: 'Starts and ends outside the EU/EEA, so none counts.',
};

function explainVoyageShare(leg: EtsLeg): string {
  const {category, startPortOfCall, endPortOfCall, hasIntermediateStop} = leg;
  const routeReason = ROUTE_REASONS[category];
  if (!endPortOfCall || !routeReason) {
    return `No port of call after ${startPortOfCall.name} yet, so ${leg.scopeFactor > 0 ? 'half' : 'none'} counts for now.`;
  }
  return hasIntermediateStop
    ? `Part of ${startPortOfCall.name} → ${endPortOfCall.name}, with no port of call in between. ${routeReason}`
    : routeReason;
}

/** Returns the reason for the share of `leg` that is in scope, in the user's words. */
export function explainLegShare(leg: EtsLeg): string {
  const isVoyage = leg.kind === 'voyage';
  if (leg.exemption) {
    const route = ETS_EXEMPTION_LABELS[leg.exemption].toLowerCase();
    return `${isVoyage ? 'Marked as' : 'A port stay on'} an exempt ${route}, so none counts.`;
  }
  if (isVoyage) {
    return explainVoyageShare(leg);
  }
  return leg.category === 'eu_berth'
    ? 'In an EU/EEA port, so all of it counts.'
    : 'In a port outside the EU/EEA, so none counts.';
}

/** Dates in `year` omit it. */
export function formatLegTime({kind, departureTime, arrivalTime}: EtsLeg, year: number): string {
  switch (kind) {
    case 'departure_stay':
      return `Around departure on ${formatDateTime(departureTime, year)}`;
    case 'voyage':
      return `Departed ${formatDateTime(departureTime, year)}`;
    case 'arrival_stay':
      return arrivalTime ? `Arrived ${formatDateTime(arrivalTime, year)}` : 'No arrival time yet';
  }
}
