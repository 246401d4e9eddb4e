import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FIXED_COLORS, RADII } from '../../theme/tokens';
import { useToneColors } from '../../theme/use-theme';
import { CountBadge, formatLabelWithCount } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { type PressHandler, Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  isOnGradient?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  isOnGradient,
  isDisabled,
  badgeCount,
}: IconButtonProps): ReactElement {
  const { tint } = useToneColors();
  return (
    <Touchable
      aria-label={formatLabelWithCount(label, badgeCount)}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: isOnGradient ? FIXED_COLORS.gradientPanel : tint }]}
    >
      <Icon name={icon} size={22} color={isOnGradient ? 'onGradient' : 'accent'} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: RADII.control } });
