import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Photo} from './Photo';
import {ZoomableView} from './ZoomableView';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {ScreenHeader} from '../../components/ScreenHeader';
import {darkColors} from '../../theme/colors';
import type {ScreenProps} from '../../utils/routes';

export function PhotoViewerScreen({route}: ScreenProps<'PhotoViewer'>): ReactElement {
  const {photoIds, initialIndex} = route.params;
  const [index, setIndex] = useState(initialIndex);
  const paddingBottom = useSafeAreaInsets().bottom;
  const photoId = photoIds[index];

  function moveIndex(offset: number): void {
    setIndex((index + offset + photoIds.length) % photoIds.length);
  }

  return (
    <View style={[styles.screen, {paddingBottom}]}>
      <ScreenHeader
        isModal
        title={`Photo ${index + 1} of ${photoIds.length}`}
        subtitle="Pinch or double-tap to zoom"
        actions={
          photoIds.length > 1 && (
            <>
              <IconButton
                icon={ChevronLeft}
                accessibilityLabel="Previous photo"
                onPress={() => moveIndex(-1)}
              />
              <IconButton
                icon={ChevronRight}
                accessibilityLabel="Next photo"
                onPress={() => moveIndex(1)}
              />
            </>
          )
        }
      />
      {photoId && (
        <ZoomableView key={photoId}>
          <Photo
            photoId={photoId}
            contentFit="contain"
            fallback={
              <AppText color="onHeaderSecondary" align="center" style={styles.fallback}>
                This photo is not available. You may be offline, or the ship has not sent it yet.
              </AppText>
            }
          />
        </ZoomableView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: darkColors.background},
  fallback: {padding: 32},
});
