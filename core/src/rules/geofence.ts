export interface Position {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_METERS = 6_371_008.8;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
function getDistanceMeters(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Compares whole meters, so that the distance shown never contradicts the verdict. */
export function checkFence(
  site: Position & { geofenceM: number },
  position: Position,
): { distanceM: number; insideFence: boolean } {
  const distanceM = Math.round(getDistanceMeters(site, position));
  return { distanceM, insideFence: distanceM <= site.geofenceM };
}

/** A bounding-box test. It catches swapped or unsigned coordinates, not points just over the border. */
export function isNearCalifornia({ lat, lng }: Position): boolean {
  return lat >= 32.4 && lat <= 42.1 && lng >= -124.6 && lng <= -114;
}

const COORDINATES_PATTERN = /^\(?(-?\d+\.\d+)°?\s*N?[,\s]+(-?\d+\.\d+)°?\s*(W?)\)?$/i;

/** Parses decimal coordinates as map apps copy them: `37.77, -122.41` or `37.77° N, 122.41° W`. */
export function parseCoordinates(text: string): Position | null {
  const match = COORDINATES_PATTERN.exec(text.trim().replaceAll('−', '-'));
  if (!match) return null;
  const [, lat, lng, westSuffix] = match;
  return { lat: Number(lat), lng: westSuffix ? -Math.abs(Number(lng)) : Number(lng) };
}
