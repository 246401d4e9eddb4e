import { formatDistance, type Position } from '@wirehand/core';
import { type ReactElement, useState } from 'react';
import { Pressable } from 'react-native';
import Svg, { Circle, G, Line, Text } from 'react-native-svg';
import { FIXED_COLORS } from '../../theme/tokens';
import { useColors } from '../../theme/use-theme';
import { layoutStyles } from '../ui/layout';
import {
  FENCE_FILL,
  getMetersPerLongitudeDegree,
  type MapCanvasProps,
  METERS_PER_DEGREE,
  PIN_COLORS,
} from './map-model';

const SCALE_BAR_WIDTH = 60;

/** Fences, pins and a scale on a plain background, for builds without a map provider. */
export function SchematicMap({ fences, pins, bounds, onPress }: MapCanvasProps): ReactElement {
  const colors = useColors();
  const [{ width, height }, setSize] = useState({ width: 300, height: 200 });
  const center = { lat: (bounds.south + bounds.north) / 2, lng: (bounds.west + bounds.east) / 2 };
  const metersPerLongitude = getMetersPerLongitudeDegree(center.lat);
  const metersPerPoint = Math.max(
    ((bounds.north - bounds.south) * METERS_PER_DEGREE) / height,
    ((bounds.east - bounds.west) * metersPerLongitude) / width,
  );

  const toX = (lng: number): number =>
    width / 2 + ((lng - center.lng) * metersPerLongitude) / metersPerPoint;
  const toY = (lat: number): number =>
    height / 2 - ((lat - center.lat) * METERS_PER_DEGREE) / metersPerPoint;
  const toPosition = (x: number, y: number): Position => ({
    lat: center.lat - ((y - height / 2) * metersPerPoint) / METERS_PER_DEGREE,
    lng: center.lng + ((x - width / 2) * metersPerPoint) / metersPerLongitude,
  });

  return (
    <Pressable
      accessible={false}
      style={layoutStyles.fill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onPress={({ nativeEvent }) =>
        onPress?.(toPosition(nativeEvent.locationX, nativeEvent.locationY))
      }
    >
      <Svg width={width} height={height} pointerEvents="none">
        {fences.map((fence) => (
          <Circle
            key={fence.id}
            cx={toX(fence.lng)}
            cy={toY(fence.lat)}
            r={fence.geofenceM / metersPerPoint}
            stroke={PIN_COLORS.site}
            fill={FENCE_FILL}
          />
        ))}
        {pins.map((pin) => (
          <G key={pin.id} accessible accessibilityLabel={pin.label}>
            <Circle
              cx={toX(pin.lng)}
              cy={toY(pin.lat)}
              r={8}
              fill={PIN_COLORS[pin.kind]}
              stroke={FIXED_COLORS.onGradient}
              strokeWidth={2}
            />
            {pin.kind === 'outside' && (
              <Text
                transform={`translate(${toX(pin.lng) + 12} ${toY(pin.lat) + 4})`}
                fontSize={12}
                fill={colors.tones.bad.text}
              >
                Outside
              </Text>
            )}
          </G>
        ))}
        <Line
          x1={12}
          x2={12 + SCALE_BAR_WIDTH}
          y1={height - 12}
          y2={height - 12}
          stroke={colors.secondary}
          strokeWidth={2}
        />
        <Text transform={`translate(12 ${height - 18})`} fontSize={12} fill={colors.secondary}>
          {formatDistance(SCALE_BAR_WIDTH * metersPerPoint)}
        </Text>
      </Svg>
    </Pressable>
  );
}
