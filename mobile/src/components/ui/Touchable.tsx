import { type ReactElement, useRef, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { showErrorToast } from '../../services/toasts';
import { TOUCH_TARGET } from '../../theme/tokens';

export type PressHandler = () => unknown;

/** Runs `onPress`, ignoring further presses until it settles and showing a failure as a toast. */
export function useGuardedPress(onPress: PressHandler): {
  handlePress: () => void;
  isBusy: boolean;
} {
  const [isBusy, setIsBusy] = useState(false);
  // State updates after the next render, which is too late for a fast second tap.
  const isBusyRef = useRef(false);

  function handlePress(): void {
    if (isBusyRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isBusyRef.current = true;
    setIsBusy(true);
    void result.catch(showErrorToast).finally(() => {
      isBusyRef.current = false;
      setIsBusy(false);
    });
  }
  return { handlePress, isBusy };
}

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: a full-size target that dims while pressed or busy. */
export function Touchable({
  onPress,
  style,
  role = 'button',
  ...props
}: TouchableProps): ReactElement {
  const { handlePress, isBusy } = useGuardedPress(onPress);
  return (
    <Pressable
      {...props}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || isBusy) && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
