import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useIsOnline } from '../../stores/connectivity-store';
import { RADII } from '../../theme/tokens';
import { useToneColors } from '../../theme/use-theme';
import { AppText, useTextColor } from './AppText';
import { GradientView } from './GradientView';
import { Icon, type IconName } from './Icon';
import { type PressHandler, Touchable, useGuardedPress } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: PressHandler;
  icon?: IconName;
  variant?: 'filled' | 'tinted' | 'text';
  /** Defaults to the screen's accent. */
  tone?: 'good' | 'bad';
  isDisabled?: boolean;
  /** Shows the spinner for work that something other than this button started. */
  isLoading?: boolean;
  requiresConnection?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  tone,
  isDisabled = false,
  isLoading = false,
  requiresConnection = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { handlePress, isBusy } = useGuardedPress(onPress);
  const isOnline = useIsOnline();
  const { tint } = useToneColors(tone);
  const color = variant === 'filled' ? 'onGradient' : (tone ?? 'accent');
  const spinnerColor = useTextColor(color);

  const content = (
    <>
      {isBusy || isLoading ? (
        <ActivityIndicator aria-hidden size={18} color={spinnerColor} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText variant={variant === 'filled' ? 'cardTitle' : 'label'} color={color} align="center">
        {label}
      </AppText>
    </>
  );
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || (requiresConnection && !isOnline)}
      onPress={handlePress}
    >
      {variant === 'filled' ? (
        <GradientView gradient={tone} style={styles.content}>
          {content}
        </GradientView>
      ) : (
        <View style={[styles.content, variant === 'tinted' && { backgroundColor: tint }]}>
          {content}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.control,
  },
});
