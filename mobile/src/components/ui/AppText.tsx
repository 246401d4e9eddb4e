import { type ComponentProps, type ReactElement, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { AreaContext } from '../../navigation/screen-context';
import { FIXED_COLORS, TEXT_STYLES, type Tone } from '../../theme/tokens';
import { useColors } from '../../theme/use-theme';

export type TextColor = 'heading' | 'secondary' | 'hint' | 'onGradient' | 'accent' | Tone;

export function useTextColor(color: TextColor): string {
  const colors = useColors();
  const area = useContext(AreaContext);
  if (color === 'accent') return colors.accents[area].text;
  if (color === 'onGradient') return FIXED_COLORS.onGradient;
  return color === 'heading' || color === 'secondary' || color === 'hint'
    ? colors[color]
    : colors.tones[color].text;
}

interface AppTextProps extends Omit<ComponentProps<typeof Text>, 'variant'> {
  variant?: keyof typeof TEXT_STYLES;
  color?: TextColor;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'heading',
  align = 'left',
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      {...props}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: useTextColor(color), textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' } });
