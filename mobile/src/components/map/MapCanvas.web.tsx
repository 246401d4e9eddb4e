import 'leaflet/dist/leaflet.css';
import './map.css';
import * as Leaflet from 'leaflet';
import type { Position } from '@wirehand/core';
import { clsx } from 'clsx';
import {
  type ReactElement,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { useSession } from '../../api/session-context';
import { ScreenContext } from '../../navigation/screen-context';
import { useIsDarkTheme } from '../../theme/use-theme';
import { type MapCanvasProps, type MapPin, PIN_COLORS } from './map-model';

function createMarker(pin: MapPin): Leaflet.Marker {
  const dot = document.createElement('div');
  dot.style.background = PIN_COLORS[pin.kind];
  const icon = Leaflet.divIcon({
    html: dot,
    iconSize: [18, 18],
    className: clsx('wirehand-pin', pin.kind === 'site' && 'wirehand-pin-site'),
  });
  const marker = Leaflet.marker(pin, { icon, title: pin.label, keyboard: false });
  return pin.kind === 'outside'
    ? marker.bindTooltip('Outside', {
        permanent: true,
        direction: 'right',
        offset: [8, 0],
        opacity: 1,
      })
    : marker;
}

export default function MapCanvas({
  fences,
  pins,
  bounds: { south, north, west, east },
  onPress,
}: MapCanvasProps): ReactElement {
  const { mapTiles } = useSession();
  const { isFocused } = useContext(ScreenContext);
  const colorScheme = useIsDarkTheme() ? 'dark' : 'light';
  const [map, setMap] = useState<Leaflet.Map | null>(null);
  const handleClick = useEffectEvent(({ lat, lng }: Position) => onPress?.({ lat, lng }));

  const attachMap = useCallback((container: HTMLDivElement) => {
    const newMap = Leaflet.map(container, {
      scrollWheelZoom: false,
      zoomSnap: 0.25,
      maxZoom: 19,
      zoomAnimation: false,
      zoomControl: false,
    });
    Leaflet.control.zoom({ position: 'topright' }).addTo(newMap);
    newMap.attributionControl.setPrefix(false);
    Leaflet.control.scale({ imperial: false }).addTo(newMap);
    setMap(newMap);
    return () => void newMap.remove();
  }, []);

  useEffect(() => {
    map?.on('click', ({ latlng }) => handleClick(latlng));
  }, [map]);

  useEffect(() => {
    // A hidden screen has no size to fit the bounds into.
    if (isFocused)
      map?.invalidateSize().fitBounds(
        [
          [south, west],
          [north, east],
        ],
        { animate: false, padding: [10, 10] },
      );
  }, [map, isFocused, south, north, west, east]);

  useEffect(() => {
    if (!map || !mapTiles) return;
    const tiles = Leaflet.tileLayer(mapTiles.urlTemplate, {
      attribution: mapTiles.attribution,
      maxZoom: 19,
    }).addTo(map);
    return () => void tiles.remove();
  }, [map, mapTiles]);

  useEffect(() => {
    if (!map) return;
    const circles = fences.map((fence) =>
      Leaflet.circle(fence, {
        radius: fence.geofenceM,
        color: PIN_COLORS.site,
        weight: 2,
        fillOpacity: 0.13,
        interactive: false,
      }),
    );
    const overlay = Leaflet.layerGroup([...circles, ...pins.map(createMarker)]).addTo(map);
    return () => void overlay.remove();
  }, [map, fences, pins]);

  return (
    <div
      ref={attachMap}
      role="group"
      aria-label="Map"
      className="wirehand-map"
      style={{ flex: 1, colorScheme }}
    />
  );
}
