import { type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  KeyboardAvoidingView,
  Platform,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenContext } from '../../navigation/screen-context';
import { RADII, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { createStylesHook } from '../../theme/use-theme';
import { useIsKeyboardVisible } from '../../utils/use-is-keyboard-visible';
import { AppText } from './AppText';
import { GradientView } from './GradientView';
import { IconButton } from './IconButton';
import { Column, layoutStyles, Row } from './layout';

const ENTRANCE_MS = 220;

function useEntranceStyle(): Animated.WithAnimatedValue<ViewStyle> {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      Animated.timing(progress, {
        toValue: 1,
        duration: isReduced ? 0 : ENTRANCE_MS,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
  }, [progress]);
  return {
    opacity: progress,
    transform: [{ translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [-8, 0] }) }],
  };
}

interface ScreenProps {
  title: string;
  subtitle?: string | null;
  actions?: ReactNode;
  /** Shown on the gradient, under the title. */
  headerContent?: ReactNode;
  children: ReactNode;
}

/** A gradient header above a rounded page that shrinks to clear the keyboard. */
export function Screen({
  title,
  subtitle,
  actions,
  headerContent,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { goBack } = useContext(ScreenContext);
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <GradientView hasCircles style={{ paddingTop: top }}>
        <Animated.View style={[layoutStyles.readableWidth, styles.header, useEntranceStyle()]}>
          <Row gap={10} style={styles.titleRow}>
            {goBack && (
              <IconButton isOnGradient icon="chevron-back" label="Back" onPress={goBack} />
            )}
            <Column fill gap={0}>
              <AppText
                role="heading"
                variant={goBack ? 'section' : 'title'}
                color="onGradient"
                numberOfLines={3}
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </AppText>
              {subtitle ? (
                <AppText color="onGradient" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                  {subtitle}
                </AppText>
              ) : null}
            </Column>
            {actions}
          </Row>
          {!isKeyboardVisible && headerContent}
        </Animated.View>
      </GradientView>
      <View style={styles.page}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    gap: 12,
    paddingHorizontal: SPACING.header,
    paddingTop: 12,
    paddingBottom: 14 + RADII.dialog,
  },
  titleRow: { minHeight: TOUCH_TARGET },
  page: {
    flex: 1,
    marginTop: -RADII.dialog,
    borderTopLeftRadius: RADII.dialog,
    borderTopRightRadius: RADII.dialog,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
}));
