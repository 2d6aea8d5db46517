import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';

import {EmptyState} from '../components/EmptyState';
import {Screen, ScrollContent} from '../components/Screen';
import {TabHeader} from '../components/ScreenHeader';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => unknown;
}

/** For a failure that leaves no other screen usable. */
export function FailureScreen({title, message, onRetry}: FailureScreenProps): ReactElement {
  return (
    <Screen>
      <TabHeader title="Noonmark" />
      <ScrollContent>
        <EmptyState
          icon={TriangleAlert}
          title={title}
          message={message}
          action={{label: 'Retry', onPress: onRetry}}
        />
      </ScrollContent>
    </Screen>
  );
}
