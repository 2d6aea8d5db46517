import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactElement} from 'react';

import {Notice} from '../../components/Notice';
import {selectUnsentRecordCount} from '../../sync/queueSlice';
import {formatCount} from '../../utils/numberFormat';
import {useRootNavigation} from '../../utils/routes';
import {useAppSelector} from '../../utils/storeHooks';

/** Warns that a result lacks this phone's unsent records, of one vessel or of the whole fleet. */
export function UnsentRecordsNotice({vesselId}: {vesselId?: string}): ReactElement | null {
  const navigation = useRootNavigation();
  const count = useAppSelector(state => selectUnsentRecordCount(state, vesselId));
  if (count === 0) {
    return null;
  }
  const subject = formatCount(count, 'unsent report or voyage is', 'unsent reports or voyages are');
  return (
    <Notice
      tone="primary"
      icon={CloudUpload}
      message={`${subject} not counted yet.`}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
