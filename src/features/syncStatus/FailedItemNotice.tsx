import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';

import {useItemActions} from './useItemActions';
import {describeFailure} from '../../api/failureMessages';
import {Notice} from '../../components/Notice';
import type {QueueItem} from '../../sync/queueItems';

interface FailedItemNoticeProps {
  item: QueueItem;
  /** Called after the user deleted a record that the server never had. */
  onDiscard?: () => void;
}

export function FailedItemNotice({item, onDiscard}: FailedItemNoticeProps): ReactElement | null {
  const actions = useItemActions(item, onDiscard);
  if (!item.failure) {
    return null;
  }
  const {title, message} = describeFailure(item.failure);
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      title={`${title}.`}
      message={message}
      actions={actions}
    />
  );
}
