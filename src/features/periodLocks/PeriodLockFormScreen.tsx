import {type ComponentProps, type ReactElement, useState} from 'react';

import {LockConfirmation} from './LockConfirmation';
import {UnlockForm} from './UnlockForm';
import {useGetComplianceQuery} from '../../api/generated';
import type {ScreenProps} from '../../utils/routes';
import {PlaceholderScreen} from '../syncStatus/QueryPlaceholder';

function PeriodLockForm(props: ComponentProps<typeof LockConfirmation>): ReactElement {
  // Fixed at mount, so that another admin's change cannot invert the button under the user's thumb.
  const [isUnlocking] = useState(props.compliance.isLocked);
  return isUnlocking ? (
    <UnlockForm compliance={props.compliance} />
  ) : (
    <LockConfirmation {...props} />
  );
}

/** Locks an unlocked year, or unlocks a locked one. It never shows a cached result. */
export function PeriodLockFormScreen({route}: ScreenProps<'PeriodLockForm'>): ReactElement {
  const {vesselId, year} = route.params;
  const [mountedAtMs] = useState(Date.now);
  const {
    data,
    error,
    isFetching,
    fulfilledTimeStamp = 0,
    refetch,
  } = useGetComplianceQuery({vessel: vesselId, year}, {refetchOnMountOrArgChange: true});
  if (!data || fulfilledTimeStamp < mountedAtMs) {
    return (
      <PlaceholderScreen
        isModal
        title={`Period lock ${year}`}
        error={isFetching ? undefined : error}
      />
    );
  }
  return <PeriodLockForm compliance={data} refetchCompliance={refetch} />;
}
