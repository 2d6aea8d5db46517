import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';

import {FailedItemNotice} from './FailedItemNotice';
import {describeItem} from './useItemActions';
import {useVessel} from '../../api/cachedQueries';
import {selectIsReachable} from '../../api/connectionSlice';
import {AppText, Caption} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconTile} from '../../components/Icon';
import {Row, Stack} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {BottomBar, Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useSync} from '../../sync/SyncContext';
import type {QueueItem} from '../../sync/queueItems';
import {selectIsSending, selectQueueItems} from '../../sync/queueSlice';
import {isBlockedByFailure} from '../../sync/sendOrder';
import {formatCount} from '../../utils/numberFormat';
import {useAppSelector} from '../../utils/storeHooks';

const KIND_ICONS = {noonReport: ClipboardList, voyage: Route, photo: Camera};

function useItemStatus(item: QueueItem): string {
  const isSending = useAppSelector(state => selectIsSending(state, item.id));
  const items = useAppSelector(selectQueueItems);
  if (item.failure) {
    return 'Not sent';
  }
  if (isBlockedByFailure(item, items)) {
    return 'Waiting for an item that was not sent';
  }
  return isSending ? 'Sending…' : 'Pending sync';
}

function QueueItemCard({item}: {item: QueueItem}): ReactElement {
  const {data: vessel} = useVessel(item.vesselId);
  const status = useItemStatus(item);
  return (
    <Card padding={12}>
      <Row gap={12}>
        <IconTile icon={KIND_ICONS[item.kind]} tone={item.failure ? 'danger' : 'primary'} />
        <Stack isFlexible>
          <AppText weight="medium">{describeItem(item)}</AppText>
          <Caption>{vessel ? `${vessel.name} · ${status}` : status}</Caption>
        </Stack>
      </Row>
      <FailedItemNotice item={item} />
    </Card>
  );
}

export function SyncStatusScreen(): ReactElement {
  const {queue, flushQueue, refreshData} = useSync();
  const items = useAppSelector(selectQueueItems);
  const isReachable = useAppSelector(selectIsReachable);
  const failedFirst = [...items].sort(
    (left, right) => Number(!left.failure) - Number(!right.failure),
  );

  return (
    <Screen>
      <ScreenHeader
        title="Sync"
        subtitle={
          items.length > 0 ? `${formatCount(items.length, 'item')} on this phone` : undefined
        }
      />
      <ScrollContent onRefresh={refreshData}>
        {!isReachable && (
          <Notice
            tone="warning"
            icon={CloudOff}
            title="Offline."
            message="What you save stays on this phone, and is sent when the app is open with a connection."
          />
        )}
        {queue.unreadableItemCount > 0 && (
          <Notice
            tone="danger"
            title={`${formatCount(queue.unreadableItemCount, 'saved item')} cannot be read.`}
            message="The phone’s storage is damaged. Check the vessel’s reports for a gap, and file what is missing again."
          />
        )}
        {failedFirst.map(item => (
          <QueueItemCard key={item.id} item={item} />
        ))}
        {items.length === 0 && (
          <EmptyState
            icon={CloudCheck}
            title="Nothing is waiting"
            message="Reports, voyages and photos appear here until the server has them."
          />
        )}
      </ScrollContent>
      <BottomBar>
        <Button
          icon={RefreshCw}
          label="Sync now"
          onPress={() => Promise.all([flushQueue(), refreshData()])}
        />
      </BottomBar>
    </Screen>
  );
}
