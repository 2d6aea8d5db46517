import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Photo} from './Photo';
import {Caption} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {selectIsSending, selectQueueItem} from '../../sync/queueSlice';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {createThemedStyles} from '../../theme/useTheme';
import {useRootNavigation} from '../../utils/routes';
import {useAppSelector} from '../../utils/storeHooks';

function UploadState({photoId}: {photoId: string}): ReactElement | null {
  const styles = useStyles();
  const item = useAppSelector(state => selectQueueItem(state, photoId));
  const isSending = useAppSelector(state => selectIsSending(state, photoId));
  if (!item) {
    return null;
  }
  const pendingText = isSending ? 'Sending…' : 'Waiting';
  return (
    <Caption
      weight="medium"
      align="center"
      color={item.failure ? 'danger' : 'primary'}
      style={[styles.state, item.failure && styles.failedState]}>
      {item.failure ? 'Not sent' : pendingText}
    </Caption>
  );
}

interface PhotoThumbnailsProps {
  photoIds: string[];
  onRemove?: (photoId: string) => void;
}

export function PhotoThumbnails({photoIds, onRemove}: PhotoThumbnailsProps): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  return (
    <Row canWrap>
      {photoIds.map((photoId, index) => (
        <View key={photoId}>
          <Touchable
            aria-label={`Open photo ${index + 1}`}
            onPress={() => navigation.navigate('PhotoViewer', {photoIds, initialIndex: index})}
            style={styles.thumbnail}>
            <Photo photoId={photoId} fallback={<Icon icon={ImageOff} size={24} />} />
            <UploadState photoId={photoId} />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photoId)}
              style={styles.removeTarget}>
              <View style={styles.removeDisc}>
                <Icon icon={X} size={14} color="onHeader" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  thumbnail: {
    width: 100,
    height: 100,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inset,
  },
  state: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingVertical: 2,
    backgroundColor: colors.primaryTint,
  },
  failedState: {backgroundColor: colors.dangerTint},
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: 4,
  },
  removeDisc: {padding: 5, borderRadius: 12, backgroundColor: colors.header},
}));
