import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AreaContext } from '../../navigation/screen-context';
import { FIXED_COLORS, type GradientName, GRADIENTS } from '../../theme/tokens';

interface GradientViewProps {
  /** Defaults to the screen's area. */
  gradient?: GradientName;
  hasCircles?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function GradientView({
  gradient,
  hasCircles,
  style,
  children,
}: GradientViewProps): ReactElement {
  const area = useContext(AreaContext);
  return (
    <LinearGradient colors={GRADIENTS[gradient ?? area]} start={[0, 0]} end={[1, 1]} style={style}>
      {hasCircles && (
        <View style={styles.circles}>
          <View style={[styles.circle, styles.largeCircle]} />
          <View style={[styles.circle, styles.smallCircle]} />
        </View>
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  circles: {
    position: 'absolute',
    width: '100%',
    top: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  circle: { position: 'absolute', borderRadius: 999, backgroundColor: FIXED_COLORS.gradientCircle },
  largeCircle: { width: 220, height: 220, top: -120, right: -50 },
  smallCircle: { width: 140, height: 140, bottom: -70, left: -40 },
});
