import type { Position } from '@wirehand/core';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { Platform } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { buildConfig } from '../../services/build-config';
import { layoutStyles } from '../ui/layout';
import { FENCE_FILL, type MapCanvasProps, PIN_COLORS } from './map-model';
import { SchematicMap } from './SchematicMap';

function toLatLng({ lat, lng }: Position): { latitude: number; longitude: number } {
  return { latitude: lat, longitude: lng };
}

function NativeMap({
  fences,
  pins,
  bounds: { south, north, west, east },
  onPress,
}: MapCanvasProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const region = useMemo(
    () => ({
      latitude: (south + north) / 2,
      longitude: (west + east) / 2,
      latitudeDelta: north - south,
      longitudeDelta: east - west,
    }),
    [south, north, west, east],
  );
  useEffect(() => {
    mapRef.current?.animateToRegion(region, 250);
  }, [region]);

  return (
    <MapView
      ref={mapRef}
      initialRegion={region}
      showsScale
      toolbarEnabled={false}
      style={layoutStyles.fill}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {fences.map((fence) => (
        <Circle
          key={fence.id}
          center={toLatLng(fence)}
          radius={fence.geofenceM}
          strokeColor={PIN_COLORS.site}
          fillColor={FENCE_FILL}
        />
      ))}
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={toLatLng(pin)}
          title={pin.label}
          accessibilityLabel={pin.label}
          pinColor={PIN_COLORS[pin.kind]}
        />
      ))}
    </MapView>
  );
}

export default function MapCanvas(props: MapCanvasProps): ReactElement {
  // Google Maps crashes the app when it starts without an API key.
  const hasMapProvider = Platform.OS === 'ios' || buildConfig.hasAndroidMapsKey;
  return hasMapProvider ? <NativeMap {...props} /> : <SchematicMap {...props} />;
}
