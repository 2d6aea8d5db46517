import {groupBy} from '../../../core/common/collections';
import type {AuditEntry} from '../../api/generated';
import {formatLongDate} from '../../utils/timeFormat';

export type AuditRow =
  | {kind: 'day'; key: string; title: string}
  | {kind: 'entry'; key: string; entry: AuditEntry; isFirst: boolean; isLast: boolean};

/** Puts a header above the entries of each UTC day. */
export function buildAuditRows(entries: readonly AuditEntry[]): AuditRow[] {
  const entriesByDay = groupBy(entries, entry => formatLongDate(entry.at));
  return [...entriesByDay].flatMap(([title, dayEntries]): AuditRow[] => [
    {kind: 'day', key: title, title},
    ...dayEntries.map((entry, index): AuditRow => ({
      kind: 'entry',
      key: entry.id,
      entry,
      isFirst: index === 0,
      isLast: index === dayEntries.length - 1,
    })),
  ]);
}
