import type {PeriodLock} from '../../api/generated';
import {compareNames} from '../../utils/nameOrder';
import {matchesSearch} from '../../utils/textSearch';
import {CHANGED_SINCE_LOCK_TEXT} from '../resultTexts/lockTexts';
import {NO_DATA_TEXT} from '../resultTexts/statusText';

export type LockListRow =
  | {kind: 'header'; key: string; title: string; vesselCount: number}
  | {kind: 'vessel'; key: string; lock: PeriodLock};

/** The sections that need an admin's action come first. */
const SECTIONS: {title: string; includesLock: (lock: PeriodLock) => boolean}[] = [
  {title: CHANGED_SINCE_LOCK_TEXT.title, includesLock: lock => lock.hasChangedSinceLock},
  {title: 'Not locked', includesLock: lock => !lock.isLocked && lock.hasData},
  {title: 'Locked', includesLock: lock => lock.isLocked && !lock.hasChangedSinceLock},
  {title: NO_DATA_TEXT.title, includesLock: lock => !lock.isLocked && !lock.hasData},
];

/** Returns the vessels whose name matches `query`, by lock state and then by name. */
export function buildLockRows(locks: readonly PeriodLock[], query: string): LockListRow[] {
  const matchingLocks = locks
    .filter(lock => matchesSearch(lock.vesselName, query))
    .sort((left, right) => compareNames(left.vesselName, right.vesselName));
  return SECTIONS.flatMap(({title, includesLock}): LockListRow[] => {
    const rows = matchingLocks
      .filter(includesLock)
      .map(lock => ({kind: 'vessel' as const, key: lock.vesselId, lock}));
    return rows.length > 0
      ? [{kind: 'header', key: title, title, vesselCount: rows.length}, ...rows]
      : [];
  });
}
