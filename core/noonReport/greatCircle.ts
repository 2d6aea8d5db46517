const EARTH_RADIUS_NM = 3440.065;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Position {
  latitude: number;
  longitude: number;
}

/** Haversine distance on a sphere of the Earth's mean radius. */
export function calculateGreatCircleNm(start: Position, end: Position): number {
  const startLatitude = start.latitude * RADIANS_PER_DEGREE;
  const endLatitude = end.latitude * RADIANS_PER_DEGREE;
  const longitudeDelta = (end.longitude - start.longitude) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((endLatitude - startLatitude) / 2) ** 2 +
    Math.cos(startLatitude) * Math.cos(endLatitude) * Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
