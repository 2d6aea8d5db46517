import type {EtsExemption} from '../../../core/voyage/voyageSchemas.ts';

export type Coordinates = [latitude: number, longitude: number];

export interface RouteStop {
  name: string;
  countryCode: string;
  position: Coordinates;
  stayHours: number;
  isAnchorage?: boolean;
  isBunkerStop?: boolean;
}

/** One voyage of a round trip. It starts at the previous leg's stop. */
export interface RouteLeg {
  waypoints: Coordinates[];
  stop: RouteStop;
  isLaden: boolean;
  etsExemption?: EtsExemption;
}

function createStop(
  name: string,
  countryCode: string,
  position: Coordinates,
  stayHours: number,
): RouteStop {
  return {name, countryCode, position, stayHours};
}

/** Parses pairs such as "51,1.5 49.9,-3". */
function parseWaypoints(text: string): Coordinates[] {
  return text.split(' ').map(pair => {
    const [latitude, longitude] = pair.split(',');
    return [Number(latitude), Number(longitude)];
  });
}

const BERGEN = createStop('Bergen', 'NO', [60.39, 5.31], 26);
const FELIXSTOWE = createStop('Felixstowe', 'GB', [51.95, 1.31], 34);
const GDANSK = createStop('Gdańsk', 'PL', [54.4, 18.7], 44);
const HAMBURG = createStop('Hamburg', 'DE', [53.54, 9.92], 40);
const HELSINKI = createStop('Helsinki', 'FI', [60.21, 25.19], 30);
const HOUSTON = createStop('Houston', 'US', [29.61, -94.99], 70);
const LAGOS = createStop('Lagos', 'NG', [6.4, 3.39], 110);
const LAS_PALMAS = createStop('Las Palmas', 'ES', [28.13, -15.4], 16);
const LISBON = createStop('Lisbon', 'PT', [38.7, -9.16], 50);
const NARVIK = createStop('Narvik', 'NO', [68.42, 17.4], 60);
const PONTA_DELGADA = createStop('Ponta Delgada', 'PT', [37.73, -25.66], 45);
const ROTTERDAM = createStop('Rotterdam', 'NL', [51.95, 4.05], 100);
const SABINE_PASS = createStop('Sabine Pass', 'US', [29.74, -93.87], 40);
const SANTOS = createStop('Santos', 'BR', [-23.98, -46.3], 190);
const TROMSO = createStop('Tromsø', 'NO', [69.65, 18.96], 20);
const ZEEBRUGGE = createStop('Zeebrugge', 'BE', [51.42, 3.1], 50);

const BUNKER_STOP = {...LAS_PALMAS, isAnchorage: true, isBunkerStop: true};

const CHANNEL = parseWaypoints('51,1.5 50.4,0 49.9,-3 48.7,-5.8');
const TO_CANARIES = [...CHANNEL, ...parseWaypoints('43.3,-10 36,-12.5 28.2,-15')];
const CANARIES_TO_SANTOS = parseWaypoints(
  '27,-15.3 21,-19 12,-22 0,-29 -9,-33.5 -20,-38 -23.5,-42',
);
const CANARIES_TO_LAGOS = parseWaypoints('27,-15.3 21,-18 12,-18 6,-13 3.8,-7.5 4.2,-2');
const TO_US_GULF = [
  ...CHANNEL,
  ...parseWaypoints('45,-20 41,-35 36,-50 31,-65 27.5,-79.5 24.5,-80.3 24,-83 27.5,-91'),
];
const SKAGEN_TO_GDANSK = parseWaypoints('57.9,10.8 56.2,12.3 55.3,12.8 55.4,14.6 55,18.8');
const NARVIK_TO_GDANSK = [...parseWaypoints('67.5,13 63,5 60,4 57.7,7'), ...SKAGEN_TO_GDANSK];
const BERGEN_TO_TROMSO = parseWaypoints('60.8,4.4 62.4,4.8 65,10 68,12.2 69.8,17.3');

export const SOUTH_ATLANTIC_ROUTE: RouteLeg[] = [
  {waypoints: [...TO_CANARIES, ...CANARIES_TO_SANTOS], stop: SANTOS, isLaden: true},
  {waypoints: CANARIES_TO_SANTOS.toReversed(), stop: BUNKER_STOP, isLaden: true},
  {
    waypoints: [...TO_CANARIES.toReversed(), [53.6, 4.8]],
    stop: {...HAMBURG, stayHours: 130},
    isLaden: true,
  },
  {waypoints: parseWaypoints('54,8 53.6,4.8'), stop: ROTTERDAM, isLaden: false},
];

export const BALTIC_ROUTE: RouteLeg[] = [
  {waypoints: parseWaypoints('53.6,4.8 54,8'), stop: HAMBURG, isLaden: true},
  {waypoints: [...parseWaypoints('54,8 57,7.8'), ...SKAGEN_TO_GDANSK], stop: GDANSK, isLaden: true},
  {waypoints: parseWaypoints('57,20 59.3,22'), stop: HELSINKI, isLaden: true},
  {
    waypoints: parseWaypoints('59.3,22 56.5,18.8 55.3,12.8 57.9,10.8 57,7.5'),
    stop: FELIXSTOWE,
    isLaden: true,
  },
];

export const TANKER_ROUTE: RouteLeg[] = [
  {waypoints: TO_US_GULF, stop: HOUSTON, isLaden: false},
  {
    waypoints: parseWaypoints('27.5,-91 24,-83 24.5,-80.3 27.5,-79.5 30,-58 30,-36'),
    stop: BUNKER_STOP,
    isLaden: true,
  },
  {waypoints: CANARIES_TO_LAGOS, stop: LAGOS, isLaden: true},
  {waypoints: [...TO_CANARIES, ...CANARIES_TO_LAGOS].toReversed(), stop: ROTTERDAM, isLaden: true},
];

export const LNG_ROUTE: RouteLeg[] = [
  {waypoints: TO_US_GULF.toReversed(), stop: {...ZEEBRUGGE, isAnchorage: true}, isLaden: true},
  {waypoints: TO_US_GULF, stop: SABINE_PASS, isLaden: false},
];

export const ORE_ROUTE: RouteLeg[] = [
  {waypoints: NARVIK_TO_GDANSK, stop: GDANSK, isLaden: true},
  {waypoints: NARVIK_TO_GDANSK.toReversed(), stop: NARVIK, isLaden: false},
];

export const COASTAL_ROUTE: RouteLeg[] = [
  {waypoints: BERGEN_TO_TROMSO, stop: TROMSO, isLaden: true},
  {waypoints: BERGEN_TO_TROMSO.toReversed(), stop: BERGEN, isLaden: true},
];

export const AZORES_ROUTE: RouteLeg[] = [
  {waypoints: [], stop: PONTA_DELGADA, isLaden: true, etsExemption: 'outermost_region'},
  {waypoints: CHANNEL.toReversed(), stop: ROTTERDAM, isLaden: false},
  {waypoints: [...CHANNEL, [43.3, -10], [38.7, -9.8]], stop: LISBON, isLaden: true},
];
