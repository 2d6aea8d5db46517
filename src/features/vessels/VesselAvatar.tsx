import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import type {Vessel} from '../../api/generated';
import {ShipSilhouette} from '../../components/artwork/ShipSilhouette';
import {NARROW_SCREEN_WIDTH} from '../../theme/metrics';
import {createThemedStyles, useTheme} from '../../theme/useTheme';
import {Photo} from '../photos/Photo';

/** The vessel's photo, or the silhouette of its ship type. */
export function VesselAvatar({vessel}: {vessel: Vessel}): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const size = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 44 : 64;
  const silhouette = (
    <ShipSilhouette shipType={vessel.shipType} width={size * 0.72} color={colors.primary} />
  );
  return (
    <View aria-hidden style={[styles.tile, {width: size, height: size}]}>
      {vessel.photoId ? <Photo photoId={vessel.photoId} fallback={silhouette} /> : silhouette}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    borderRadius: 12,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
}));
