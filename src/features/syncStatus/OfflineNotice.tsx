import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';

import {selectIsReachable} from '../../api/connectionSlice';
import {Notice} from '../../components/Notice';
import {useAppSelector} from '../../utils/storeHooks';

/** For the top of a form that cannot be saved without the server. */
export function OfflineNotice(): ReactElement | null {
  return useAppSelector(selectIsReachable) ? null : (
    <Notice
      tone="warning"
      icon={CloudOff}
      title="Offline."
      message="Saving this needs a connection."
    />
  );
}
