import type {ReactElement} from 'react';
import {G, Path, Svg} from 'react-native-svg';

import type {ShipType} from '../../../core/vessel/vesselSchemas';

const HULL_PATH = 'M0 19H39L41 16H48L42.5 28H3Z';
const BRIDGE_PATH = 'M4 6H6V1H9.5V6H12V17.5H4Z';

const DECK_PATHS = {
  hatches: 'M15 14h6v3.5h-6zM23.5 14h6v3.5h-6zM32 14h6v3.5h-6z',
  containers:
    'M14.5 12.5h7.5v5h-7.5zM23.2 12.5h7.5v5h-7.5zM31.9 12.5h7.5v5h-7.5zM14.5 6.3h7.5v5h-7.5zM23.2 6.3h7.5v5h-7.5z',
  pipes: 'M14 15.5h24v2h-24zM25 9h1.8v6.5H25z',
  spheres:
    'M14 17.5v-2a4 4 0 0 1 8 0v2zM22.7 17.5v-2a4 4 0 0 1 8 0v2zM31.4 17.5v-2a4 4 0 0 1 8 0v2z',
  cranes:
    'M16 8h2v9.5h-2zM18 11l7-5 .8 1.2-7.8 5.6zM29 8h2v9.5h-2zM31 11l7-5 .8 1.2-7.8 5.6zM20 15h7v2.5h-7z',
  garage: 'M13.5 8H35l4 9.5H13.5z',
  cabins: 'M13.5 14.3H38l1.5 3.2h-26zM13.5 10.1H34.5l1.5 3.2H13.5zM13.5 6H30l1.5 3.2h-18z',
};

const DECK_BY_SHIP_TYPE: Record<ShipType, keyof typeof DECK_PATHS> = {
  bulk: 'hatches',
  combination_carrier: 'hatches',
  tanker: 'pipes',
  container: 'containers',
  general_cargo: 'cranes',
  refrigerated_cargo: 'cranes',
  other: 'cranes',
  gas: 'spheres',
  lng: 'spheres',
  roro: 'garage',
  vehicle_carrier: 'garage',
  ropax: 'cabins',
  high_speed_ropax: 'cabins',
  cruise: 'cabins',
};

interface ShipShapeProps {
  shipType: ShipType;
  color: string;
  transform?: string;
}

/** A ship in a 48 × 28 box, for use inside an `Svg`. */
export function ShipShape({shipType, color, transform}: ShipShapeProps): ReactElement {
  return (
    <G fill={color} transform={transform}>
      <Path d={HULL_PATH} />
      <Path d={BRIDGE_PATH} />
      <Path d={DECK_PATHS[DECK_BY_SHIP_TYPE[shipType]]} opacity={0.58} />
    </G>
  );
}

export function ShipSilhouette({width, ...props}: ShipShapeProps & {width: number}): ReactElement {
  return (
    <Svg width={width} height={(width * 28) / 48} viewBox="0 0 48 28">
      <ShipShape {...props} />
    </Svg>
  );
}
