import type {ReactElement} from 'react';
import {Circle, Path, Svg} from 'react-native-svg';

import {ShipShape} from './ShipSilhouette';
import {useTheme} from '../../theme/useTheme';

export function SeaIllustration(): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg width={168} height={168} viewBox="0 0 168 168">
      <Circle cx={84} cy={84} r={84} fill={colors.primaryTint} />
      <Circle cx={116} cy={42} r={12} fill={colors.accent} />
      <ShipShape
        shipType="container"
        color={colors.primary}
        transform="translate(32 59) scale(2.24)"
      />
      <Path
        d="M6.34 116q19.4-8 38.83 0t38.83 0t38.83 0t38.83 0A84 84 0 0 1 6.34 116Z"
        fill={colors.sea}
      />
    </Svg>
  );
}
