import type {ReactElement} from 'react';
import {Circle, Path, Svg} from 'react-native-svg';

import {darkColors} from '../../theme/colors';

/** The sun at the top of its arc, over a meridian and the horizon. Drawn for a navy ground. */
export function Logo({width}: {width: number}): ReactElement {
  return (
    <Svg width={width} height={(width * 56) / 64} viewBox="0 0 64 56" fill="none">
      <Path
        d="M6 42A26 30 0 0 1 32 12M58 42A26 30 0 0 0 32 12"
        stroke={darkColors.primary}
        strokeWidth={2.6}
        strokeDasharray="0.01 7.6"
        strokeDashoffset={1.5}
        strokeLinecap="round"
      />
      <Circle cx={32} cy={11} r={8} fill={darkColors.accent} />
      <Path
        d="M32 25V43M3 43H61M19 52H45"
        stroke={darkColors.onHeader}
        strokeWidth={3.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
