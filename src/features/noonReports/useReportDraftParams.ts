import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {findNewReportDraft} from './form/reportDrafts';
import {useDevice} from '../../device/DeviceServices';
import type {RootStackParams} from '../../utils/routes';
import {useCurrentUser} from '../session/sessionContext';

/** Returns the form parameters of a new report that the user has left half typed, if there is one. */
export function useReportDraftParams(vesselId: string): RootStackParams['NoonReportForm'] | null {
  const {storage} = useDevice();
  const {userId} = useCurrentUser();
  const [params, setParams] = useState<RootStackParams['NoonReportForm'] | null>(null);

  useFocusEffect(
    useCallback(() => {
      findNewReportDraft(storage, userId, vesselId).then(setParams, () => setParams(null));
    }, [storage, userId, vesselId]),
  );

  return params;
}
