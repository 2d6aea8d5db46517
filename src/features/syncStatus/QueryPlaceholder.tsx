import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';

import type {QueryError} from '../../api/failure';
import {describeFailure} from '../../api/failureMessages';
import {EmptyState} from '../../components/EmptyState';
import {Screen, ScrollContent} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton, type SkeletonShape} from '../../components/Skeleton';
import {useSync} from '../../sync/SyncContext';

interface QueryPlaceholderProps {
  error: QueryError | undefined;
  shape: SkeletonShape;
}

/** Takes the space of content that has no data yet: a shimmer, or the failure with Retry. */
export function QueryPlaceholder({error, shape}: QueryPlaceholderProps): ReactElement {
  const {refreshData} = useSync();
  return (
    <ScrollContent>
      {error ? (
        <EmptyState
          {...describeFailure(error)}
          icon={error.code === 'unreachable' ? CloudOff : TriangleAlert}
          action={{label: 'Retry', onPress: refreshData}}
        />
      ) : (
        <Skeleton shape={shape} />
      )}
    </ScrollContent>
  );
}

interface PlaceholderScreenProps {
  title: string;
  error: QueryError | undefined;
  isModal?: boolean;
}

/** A whole screen whose header also waits for the data. */
export function PlaceholderScreen({title, error, isModal}: PlaceholderScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} isModal={isModal} />
      <QueryPlaceholder error={error} shape="cards" />
    </Screen>
  );
}
