import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {getDraftKey, readDraft} from './form/reportDrafts';
import {useDevice} from '../../device/DeviceServices';
import {useCurrentUser} from '../session/sessionContext';

/** Returns whether the user has left the vessel's next report half typed. */
export function useHasReportDraft(vesselId: string): boolean {
  const {storage} = useDevice();
  const draftKey = getDraftKey(useCurrentUser().userId, {vesselId});
  const [hasDraft, setHasDraft] = useState(false);

  useFocusEffect(
    useCallback(() => {
      readDraft(storage, draftKey).then(
        draft => setHasDraft(draft !== null),
        () => setHasDraft(false),
      );
    }, [storage, draftKey]),
  );

  return hasDraft;
}
