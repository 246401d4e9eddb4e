import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { RADII, RAISED_SHADOW } from '../../theme/tokens';
import { Notice } from './Notice';

/** Toasts appear below the title row, leaving its buttons reachable. */
const HEADER_CLEARANCE = 64;

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: 480, borderRadius: RADII.control, boxShadow: RAISED_SHADOW },
  // A confirmation slides in across the header, where it would intercept a press on Back.
  confirmation: { pointerEvents: 'none' },
});

const TOAST_CONFIG: ToastConfig = {
  good: ({ text1 = '', isVisible }) =>
    isVisible && (
      <View style={[styles.toast, styles.confirmation]}>
        <Notice tone="good" message={text1} />
      </View>
    ),
  bad: ({ text1 = '', isVisible }) =>
    isVisible && (
      <View style={styles.toast}>
        <Notice tone="bad" message={text1} />
      </View>
    ),
};

export function ToastHost(): ReactElement {
  return (
    <Toast
      config={TOAST_CONFIG}
      type="good"
      topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE}
    />
  );
}
