import type {StatusText} from './statusText';
import type {Compliance} from '../../api/generated';
import {formatPersonName} from '../../utils/labels';
import {formatFullDateTime} from '../../utils/timeFormat';

export const CHANGED_SINCE_LOCK_TEXT: StatusText = {
  title: 'Changed since lock',
  message:
    'Later reports or voyages would alter this year. The locked figures stay until an admin unlocks it and locks it again.',
};

/** "Draft", "Locked" or "Locked, changed since lock". */
export function formatLockStatus(
  state: Pick<Compliance, 'isLocked' | 'hasChangedSinceLock'>,
): string {
  if (!state.isLocked) {
    return 'Draft';
  }
  return state.hasChangedSinceLock ? 'Locked, changed since lock' : 'Locked';
}

/** One sentence: who locked the year and when, or that it can still change. */
export function describeLock(state: Pick<Compliance, 'lockedAt' | 'lockedByName'>): string {
  return state.lockedAt
    ? `Locked by ${formatPersonName(state.lockedByName)} on ${formatFullDateTime(state.lockedAt)}.`
    : 'The year is not locked, so its figures can still change.';
}
