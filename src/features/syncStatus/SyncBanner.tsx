import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {selectIsReachable} from '../../api/connectionSlice';
import {Caption} from '../../components/AppText';
import {TextButton} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Layout';
import {useSync} from '../../sync/SyncContext';
import {selectQueueItems} from '../../sync/queueSlice';
import {type Tone, toneColorNames} from '../../theme/colors';
import {GUTTER} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {formatCount} from '../../utils/numberFormat';
import {useRootNavigation} from '../../utils/routes';
import {useAppSelector} from '../../utils/storeHooks';

interface SyncSummary {
  text: string;
  tone: Tone;
  icon: LucideIcon;
}

/** Returns null while the app is online with nothing to send. */
export function useSyncSummary(): SyncSummary | null {
  const isReachable = useAppSelector(selectIsReachable);
  const items = useAppSelector(selectQueueItems);
  const failedCount = items.filter(item => item.failure).length;
  if (failedCount > 0) {
    return {
      text: `${formatCount(failedCount, 'item')} not sent`,
      tone: 'danger',
      icon: CircleAlert,
    };
  }
  const waitingText = `${formatCount(items.length, 'item')} waiting`;
  if (!isReachable) {
    const text = items.length > 0 ? `Offline · ${waitingText}` : 'Offline';
    return {text, tone: 'warning', icon: CloudOff};
  }
  return items.length > 0 ? {text: waitingText, tone: 'primary', icon: CloudUpload} : null;
}

/** A slim strip under a header, while the app is offline or has items to send. */
export function SyncBanner(): ReactElement | null {
  const {colors} = useTheme();
  const navigation = useRootNavigation();
  const {refreshData} = useSync();
  const summary = useSyncSummary();
  const isReachable = useAppSelector(selectIsReachable);
  const hasItems = useAppSelector(selectQueueItems).length > 0;
  if (!summary) {
    return null;
  }
  const {foreground, background} = toneColorNames[summary.tone];
  return (
    <Row aria-live="polite" style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Icon icon={summary.icon} size={16} color={foreground} />
      <Caption isFlexible weight="medium" color={foreground}>
        {summary.text}
      </Caption>
      {hasItems && (
        <TextButton
          label="View"
          accessibilityLabel="View unsent items"
          color={foreground}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      )}
      {!isReachable && <TextButton label="Retry" color={foreground} onPress={refreshData} />}
    </Row>
  );
}

const styles = StyleSheet.create({banner: {paddingHorizontal: GUTTER}});
