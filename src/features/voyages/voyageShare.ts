import {getUtcYear} from '../../../core/common/time';
import {getEtsOutOfScopeReason} from '../../../core/ets/etsRules';
import {classifyVoyages} from '../../../core/ets/voyageScope';
import type {Vessel} from '../../api/generated';
import type {LocalVoyage} from '../../sync/localRecords';
import {formatShare} from '../../utils/numberFormat';
import {getCurrentYear} from '../../utils/timeFormat';

/** Returns "EU ETS 50 %" for one of `voyages`, or null where EU ETS does not apply. */
export function formatEtsShare(
  {record, stored}: LocalVoyage,
  voyages: readonly LocalVoyage[],
  vessel: Vessel,
): string | null {
  const year = record.arrivalTime ? getUtcYear(record.arrivalTime) : getCurrentYear();
  // An unsent voyage can also change the share of its neighbours.
  const scope = voyages.some(voyage => voyage.queueItem)
    ? classifyVoyages(
        voyages.map(voyage => voyage.record),
        year,
      ).get(record.id)?.voyage
    : stored?.etsScope;
  if (!scope || getEtsOutOfScopeReason(vessel.grossTonnage, year)) {
    return null;
  }
  if (scope.category === 'exempt') {
    return 'EU ETS exempt';
  }
  const share = `EU ETS ${formatShare(scope.scopeFactor)}`;
  return scope.category === 'arrival_unknown' ? `${share}, provisional` : share;
}
