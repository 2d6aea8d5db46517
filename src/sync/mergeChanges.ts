import {getChangedFields} from './recordChanges';
import type {NoonReportRecord} from '../../core/noonReport/noonReportSchemas';
import type {VoyageRecord} from '../../core/voyage/voyageSchemas';

/** An item of one of a report's lists: a photo id, or the tonnes of a fuel and consumer. */
type ListItem = string | {fuelType: string; consumer?: string; tonnes: number};

function indexByKey<Item extends ListItem>(items: readonly Item[]): Map<string, Item> {
  return new Map(
    items.map(item => [
      typeof item === 'string' ? item : `${item.consumer} ${item.fuelType}`,
      item,
    ]),
  );
}

function getItemValue(item: ListItem | undefined): string | number | undefined {
  return typeof item === 'object' ? item.tonnes : item;
}

function mergeLists<Item extends ListItem>(base: Item[], edited: Item[], target: Item[]): Item[] {
  const baseItems = indexByKey(base);
  const editedItems = indexByKey(edited);
  const mergedItems = indexByKey(target);
  for (const key of [...baseItems.keys()].filter(baseKey => !editedItems.has(baseKey))) {
    mergedItems.delete(key);
  }
  for (const [key, item] of editedItems) {
    if (getItemValue(item) !== getItemValue(baseItems.get(key))) {
      mergedItems.set(key, item);
    }
  }
  return [...mergedItems.values()];
}

/** Applies the changes from `base` to `edited` to `target`. Each fuel figure and photo is one value. */
export function mergeChanges<Record extends NoonReportRecord | VoyageRecord>(
  base: Record,
  edited: Record,
  target: Record,
): Record {
  const merged = {...edited, ...getChangedFields(base, target), ...getChangedFields(base, edited)};
  if (!('photoIds' in base && 'photoIds' in edited && 'photoIds' in target)) {
    return merged;
  }
  return {
    ...merged,
    fuelConsumptions: mergeLists(
      base.fuelConsumptions,
      edited.fuelConsumptions,
      target.fuelConsumptions,
    ),
    remainingOnBoard: mergeLists(
      base.remainingOnBoard,
      edited.remainingOnBoard,
      target.remainingOnBoard,
    ),
    bunkerings: mergeLists(base.bunkerings, edited.bunkerings, target.bunkerings),
    photoIds: mergeLists(base.photoIds, edited.photoIds, target.photoIds),
  };
}
