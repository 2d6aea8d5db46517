import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';

import {useCompliance} from '../../api/cachedQueries';
import {Notice} from '../../components/Notice';
import {formatPersonName} from '../../utils/labels';
import type {VesselYearParams} from '../../utils/routes';
import {formatDateTime} from '../../utils/timeFormat';

/** Says who locked `year` and when. Show it on a record that the lock makes read-only. */
export function LockNotice({vesselId, year}: VesselYearParams): ReactElement {
  const {data} = useCompliance(vesselId, year);
  const lockText = data?.lockedAt
    ? `${year} was locked by ${formatPersonName(data.lockedByName)} on ${formatDateTime(data.lockedAt)}.`
    : `${year} is locked.`;
  return (
    <Notice icon={Lock} title="Period locked." message={`${lockText} An admin can unlock it.`} />
  );
}
