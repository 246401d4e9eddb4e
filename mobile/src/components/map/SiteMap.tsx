import type { Position } from '@wirehand/core';
import { lazy, type ReactElement } from 'react';
import { View } from 'react-native';
import { RADII } from '../../theme/tokens';
import { useColors } from '../../theme/use-theme';
import { LazyContent } from '../ui/LazyContent';
import { getBounds, type MapCanvasProps, type MapCircle, type MapPin } from './map-model';

const MapCanvas = lazy(() => import('./MapCanvas'));

const PIN_MARGIN_METERS = 70;
const AREA_RADIUS_METERS = 1500;

interface SiteMapProps extends Pick<MapCanvasProps, 'fences' | 'onPress'> {
  pins?: MapPin[];
  /** An area to show while there is nothing to draw. */
  areaCenter?: Position | null;
  height?: number;
}

/** Job pins with their fences, and other pins around them. Renders nothing without a position. */
export function SiteMap({
  fences,
  pins = [],
  areaCenter,
  height = 200,
  onPress,
}: SiteMapProps): ReactElement | null {
  const { inset } = useColors();
  const circles: MapCircle[] = [
    ...fences.map((fence) => ({ ...fence, radiusM: fence.geofenceM * 1.2 })),
    ...pins.map((pin) => ({ ...pin, radiusM: PIN_MARGIN_METERS })),
  ];
  if (circles.length === 0 && areaCenter)
    circles.push({ ...areaCenter, radiusM: AREA_RADIUS_METERS });
  if (circles.length === 0) return null;

  const sitePins = fences.map(({ id, lat, lng, title }): MapPin => ({
    id,
    lat,
    lng,
    label: title,
    kind: 'site',
  }));
  return (
    <View style={{ height, borderRadius: RADII.card, overflow: 'hidden', backgroundColor: inset }}>
      <LazyContent name="map">
        <MapCanvas
          fences={fences}
          pins={[...sitePins, ...pins]}
          bounds={getBounds(circles)}
          onPress={onPress}
        />
      </LazyContent>
    </View>
  );
}
