import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';

import {StatusNotice} from './StatusNotice';
import {selectIsReachable} from '../../api/connectionSlice';
import type {Compliance} from '../../api/generated';
import {Caption} from '../../components/AppText';
import {Notice} from '../../components/Notice';
import {useAppSelector} from '../../utils/storeHooks';
import {formatDateTime} from '../../utils/timeFormat';
import {CHANGED_SINCE_LOCK_TEXT, describeLock} from '../resultTexts/lockTexts';
import {UnsentRecordsNotice} from '../syncStatus/UnsentRecordsNotice';

export function formatResultTime({calculatedAt}: Compliance): string {
  return `As of ${formatDateTime(calculatedAt)}`;
}

export function LockStateNotices({compliance}: {compliance: Compliance}): ReactElement {
  return (
    <>
      {compliance.isLocked && <Notice icon={Lock} message={describeLock(compliance)} />}
      {compliance.hasChangedSinceLock && (
        <StatusNotice tone="warning" icon={TriangleAlert} text={CHANGED_SINCE_LOCK_TEXT} />
      )}
    </>
  );
}

/** Each reason why a result may differ from the vessel's log. */
export function ResultNotices({compliance}: {compliance: Compliance}): ReactElement {
  return compliance.isLocked ? (
    <LockStateNotices compliance={compliance} />
  ) : (
    <UnsentRecordsNotice vesselId={compliance.vesselId} />
  );
}

/** For the top of a detail screen, which names the result's time only while it cannot refresh. */
export function DetailNotices({compliance}: {compliance: Compliance}): ReactElement {
  const isReachable = useAppSelector(selectIsReachable);
  return (
    <>
      {!isReachable && <Caption align="center">{formatResultTime(compliance)}</Caption>}
      <ResultNotices compliance={compliance} />
    </>
  );
}
