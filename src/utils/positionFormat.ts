import type {Position} from '../../core/noonReport/greatCircle';

export type Axis = 'latitude' | 'longitude';

export const AXES = {
  latitude: {label: 'Latitude', maxDegrees: 90, digitCount: 2, positive: 'N', negative: 'S'},
  longitude: {label: 'Longitude', maxDegrees: 180, digitCount: 3, positive: 'E', negative: 'W'},
} as const;

/** Splits the magnitude of `coordinate`. Minutes that round to 60 carry into the degrees. */
export function splitCoordinate(
  coordinate: number,
  minuteDecimalCount: number,
): {degrees: number; minutes: number} {
  const unitsPerMinute = 10 ** minuteDecimalCount;
  const unitsPerDegree = 60 * unitsPerMinute;
  const units = Math.round(Math.abs(coordinate) * unitsPerDegree);
  return {
    degrees: Math.floor(units / unitsPerDegree),
    minutes: (units % unitsPerDegree) / unitsPerMinute,
  };
}

/** "020°48.0′ W" */
export function formatCoordinate(coordinate: number, axis: Axis): string {
  const {digitCount, positive, negative} = AXES[axis];
  const {degrees, minutes} = splitCoordinate(coordinate, 1);
  const degreesText = String(degrees).padStart(digitCount, '0');
  const minutesText = minutes.toFixed(1).padStart(4, '0');
  return `${degreesText}°${minutesText}′\u00a0${coordinate < 0 ? negative : positive}`;
}

export function formatPosition({latitude, longitude}: Position): string {
  return `${formatCoordinate(latitude, 'latitude')}, ${formatCoordinate(longitude, 'longitude')}`;
}
