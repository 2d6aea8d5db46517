import {Image, type ImageContentFit, type ImageSource} from 'expo-image';
import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';

import {useApiClient} from '../../api/ApiClient';
import {selectIsReachable} from '../../api/connectionSlice';
import {useDevice} from '../../device/DeviceServices';
import {selectQueueItem} from '../../sync/queueSlice';
import {useAppSelector} from '../../utils/storeHooks';

interface PhotoProps {
  photoId: string;
  contentFit?: ImageContentFit;
  /** Shown when the photo is neither on the phone nor available from the server. */
  fallback: ReactNode;
}

type LoadState = 'initial' | 'retrying' | 'failed';

function PhotoLoader({photoId, contentFit, fallback}: PhotoProps): ReactNode {
  const {photos} = useDevice();
  const client = useApiClient();
  const [source, setSource] = useState<ImageSource | null>(null);
  const [loadState, setLoadState] = useState<LoadState>('initial');

  useEffect(() => {
    photos.findPhotoUri(photoId).then(uri => {
      setSource(
        uri ? {uri} : {...client.createImageSource(`/media/${photoId}`), cacheKey: photoId},
      );
    });
  }, [client, photos, photoId, loadState]);

  // An image view does not report the HTTP status, so the first failure is taken as an expired token.
  async function handleError(): Promise<void> {
    const canRetry = loadState === 'initial' && (await client.refreshTokens().catch(() => false));
    setSource(null);
    setLoadState(canRetry ? 'retrying' : 'failed');
  }

  if (loadState === 'failed') {
    return fallback;
  }
  return (
    source && (
      <Image
        source={source}
        contentFit={contentFit}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

/** Fills its parent with a photo: the phone's copy while it is unsent, and the server's after that. */
export function Photo(props: PhotoProps): ReactElement {
  const isQueued = useAppSelector(state => selectQueueItem(state, props.photoId) !== undefined);
  const isReachable = useAppSelector(selectIsReachable);
  return <PhotoLoader key={`${props.photoId} ${isQueued} ${isReachable}`} {...props} />;
}
