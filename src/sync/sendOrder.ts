import type {QueueItem, VoyageItem} from './queueItems';
import {findOverlappingVoyage} from '../../core/voyage/voyageRules';

/** On a satellite link the round trip costs more than the bytes, so new reports overlap. */
const MAX_CONCURRENT_REPORT_COUNT = 4;

/** Returns whether the server would refuse `item` until it has the changes of `other`. */
function overlapsStoredVoyage(item: VoyageItem, other: VoyageItem): boolean {
  return (
    other.base !== null && findOverlappingVoyage([other.base.record], item.record) !== undefined
  );
}

function dependsOn(item: QueueItem, other: QueueItem): boolean {
  switch (item.kind) {
    case 'voyage':
      return (
        other.kind === 'voyage' &&
        other.vesselId === item.vesselId &&
        other.sequence < item.sequence &&
        overlapsStoredVoyage(item, other)
      );
    case 'noonReport':
      return (
        other.kind === 'voyage' &&
        other.id === item.record.voyageId &&
        (other.base === null || other.failure === null)
      );
    case 'photo':
      return (
        other.kind === 'noonReport' &&
        other.id === item.ownerId &&
        !other.base?.record.photoIds.includes(item.id)
      );
  }
}

/** Returns the item that has to reach the server before `item` can. */
export function findPrerequisite(
  item: QueueItem,
  items: readonly QueueItem[],
): QueueItem | undefined {
  return items.find(other => dependsOn(item, other));
}

/** Returns whether `item` waits, directly or not, for an item that failed. */
export function isBlockedByFailure(item: QueueItem, items: readonly QueueItem[]): boolean {
  const prerequisite = findPrerequisite(item, items);
  return (
    prerequisite !== undefined &&
    (prerequisite.failure !== null || isBlockedByFailure(prerequisite, items))
  );
}

function isNewReport(item: QueueItem): boolean {
  return item.kind === 'noonReport' && item.base === null && item.earlierRecords.length === 0;
}

/** Returns the items to send together next: oldest first, and photos after all records. */
export function selectNextBatch(items: readonly QueueItem[]): QueueItem[] {
  const readyItems = items.filter(item => !item.failure && !findPrerequisite(item, items));
  const records = readyItems.filter(item => item.kind !== 'photo');
  if (records.length === 0) {
    return readyItems.slice(0, 1);
  }
  const candidates = records.slice(0, MAX_CONCURRENT_REPORT_COUNT);
  const firstOrderedIndex = candidates.findIndex(item => !isNewReport(item));
  return firstOrderedIndex === -1 ? candidates : candidates.slice(0, firstOrderedIndex || 1);
}
