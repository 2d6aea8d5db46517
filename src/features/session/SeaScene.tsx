import type {ReactElement} from 'react';
import {Path, Svg} from 'react-native-svg';

import {ShipShape} from '../../components/artwork/ShipSilhouette';
import {lightColors} from '../../theme/colors';

const WAVES = [
  {color: '#115A7D', path: 'M-20 92q45-14 90 0t90 0t90 0t90 0t90 0V170H-20Z'},
  {color: '#0E4062', path: 'M-60 120q45-14 90 0t90 0t90 0t90 0t90 0V170H-60Z'},
  {color: lightColors.header, path: 'M-10 150q45 14 90 0t90 0t90 0t90 0t90 0V171H-10Z'},
];

/** A ship on three waves. The front wave has the colour of the ground below it. */
export function SeaScene(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 170" preserveAspectRatio="xMaxYMax slice">
      <ShipShape
        shipType="container"
        color={lightColors.sea}
        transform="translate(184 11) scale(3.3)"
      />
      {WAVES.map(({color, path}) => (
        <Path key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
}
