import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactElement} from 'react';

import {describeFailure} from '../../api/failureMessages';
import {Chip} from '../../components/Chip';
import type {QueueItem} from '../../sync/queueItems';

export function SyncChip({item}: {item: QueueItem}): ReactElement {
  return item.failure ? (
    <Chip
      tone="danger"
      icon={CircleAlert}
      label={`Not sent: ${describeFailure(item.failure).title}`}
    />
  ) : (
    <Chip tone="primary" icon={CloudUpload} label="Pending sync" />
  );
}
