import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { RADII, TEXT_STYLES } from '../../theme/tokens';
import { useColors, useToneColors } from '../../theme/use-theme';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';

interface InputFrameProps {
  icon?: IconName;
  trailing?: ReactNode;
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

export function InputFrame({
  icon,
  trailing,
  isFocused = false,
  hasError,
  children,
}: InputFrameProps): ReactElement {
  const colors = useColors();
  const highlightColor = useToneColors(hasError ? 'bad' : undefined).text;
  const borderColor = isFocused || hasError ? highlightColor : colors.inputBorder;
  return (
    <Row
      gap={0}
      style={[
        styles.frame,
        { borderColor, backgroundColor: colors.page },
        isFocused && { boxShadow: `inset 0 0 0 1px ${highlightColor}` },
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="hint" />
        </View>
      )}
      {children}
      {trailing}
    </Row>
  );
}

export interface InputProps
  extends TextInputProps, Pick<InputFrameProps, 'icon' | 'trailing' | 'hasError'> {
  ref?: Ref<TextInput>;
}

export function Input({ icon, trailing, hasError, style, ...props }: InputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame icon={icon} trailing={trailing} hasError={hasError} isFocused={isFocused}>
      <TextInput
        {...props}
        aria-invalid={hasError}
        placeholderTextColor={colors.hint}
        style={[
          TEXT_STYLES.input,
          styles.input,
          props.multiline && styles.multiline,
          { color: colors.heading },
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
      />
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 50, borderWidth: 1, borderRadius: RADII.control },
  icon: { paddingLeft: 12 },
  // The frame draws the focus ring.
  input: { flex: 1, minWidth: 0, padding: 12, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
});
