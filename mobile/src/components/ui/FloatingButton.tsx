import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../navigation/screen-context';
import { RADII, RAISED_SHADOW, SPACING } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';

/** The space that a list leaves at its end for the button. */
export const FLOATING_BUTTON_CLEARANCE = 56;

export function FloatingButton({
  label,
  onPress,
}: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  return (
    <View style={[styles.button, { bottom: useBottomInset() + SPACING.page }]}>
      <Button icon="add" label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.page,
    borderRadius: RADII.control,
    boxShadow: RAISED_SHADOW,
  },
});
