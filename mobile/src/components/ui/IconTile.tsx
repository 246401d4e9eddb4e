import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { GradientName, Tone } from '../../theme/tokens';
import { useToneColors } from '../../theme/use-theme';
import { GradientView } from './GradientView';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  /** Without `tone` or `gradient`, the tile takes the screen's accent. */
  tone?: Tone;
  gradient?: GradientName;
  size?: number;
}

export function IconTile({ icon, tone, gradient, size = 40 }: IconTileProps): ReactElement {
  const { tint } = useToneColors(tone);
  const shape: ViewStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    alignItems: 'center',
    justifyContent: 'center',
  };
  if (gradient)
    return (
      <GradientView gradient={gradient} style={shape}>
        <Icon name={icon} size={size / 2} color="onGradient" />
      </GradientView>
    );
  return (
    <View style={[shape, { backgroundColor: tint }]}>
      <Icon name={icon} size={size / 2} color={tone ?? 'accent'} />
    </View>
  );
}
