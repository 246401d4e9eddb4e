import type { Position } from '@wirehand/core';
import { GRADIENTS } from '../../theme/tokens';

export interface MapFence extends Position {
  id: string;
  title: string;
  geofenceM: number;
}

export interface MapPin extends Position {
  id: string;
  label: string;
  kind: 'site' | 'inside' | 'outside' | 'user';
}

export interface MapCircle extends Position {
  radiusM: number;
}

interface MapBounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

export interface MapCanvasProps {
  fences: MapFence[];
  /** Includes a `site` pin for each fence. */
  pins: MapPin[];
  bounds: MapBounds;
  onPress?: (position: Position) => void;
}

export const METERS_PER_DEGREE = 111_195;

export const PIN_COLORS: Record<MapPin['kind'], string> = {
  site: GRADIENTS.jobs[0],
  inside: GRADIENTS.good[0],
  outside: GRADIENTS.bad[0],
  user: GRADIENTS.timecards[0],
};
export const FENCE_FILL = `${PIN_COLORS.site}22`;

export function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** Returns the box that holds every circle. */
export function getBounds(circles: MapCircle[]): MapBounds {
  const latitudes = circles.flatMap(({ lat, radiusM }) => [
    lat - radiusM / METERS_PER_DEGREE,
    lat + radiusM / METERS_PER_DEGREE,
  ]);
  const longitudes = circles.flatMap(({ lat, lng, radiusM }) => [
    lng - radiusM / getMetersPerLongitudeDegree(lat),
    lng + radiusM / getMetersPerLongitudeDegree(lat),
  ]);
  return {
    south: Math.min(...latitudes),
    north: Math.max(...latitudes),
    west: Math.min(...longitudes),
    east: Math.max(...longitudes),
  };
}
