import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_COLORS, RADII } from '../../theme/tokens';
import { createStylesHook, useIsWideLayout } from '../../theme/use-theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { FormScrollView } from './FormScrollView';
import { Column, Row } from './layout';

export interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  primaryAction?: ReactNode;
  /** Shown above the buttons, outside the scrolling content. */
  status?: ReactNode;
  children?: ReactNode;
}

/**
 * A bottom card on phones, centered on wide screens. It uses the platform's modal, which traps
 * focus and keeps React context, where Paper's portal does neither.
 */
export function Dialog({
  title,
  message,
  onClose,
  primaryAction,
  status,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const justifyContent = useIsWideLayout() ? 'center' : 'flex-end';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={[styles.frame, { justifyContent, marginTop: top, marginBottom: bottom }]}>
          <View style={styles.card}>
            <AppText role="heading" aria-level={2} variant="section" style={styles.title}>
              {title}
            </AppText>
            <FormScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              {message ? <AppText color="secondary">{message}</AppText> : null}
              {children}
            </FormScrollView>
            <Column gap={8}>
              {status}
              <Row align="stretch">
                <Column fill={!primaryAction}>
                  <Button
                    variant="tinted"
                    label={primaryAction ? 'Go back' : 'Close'}
                    onPress={onClose}
                  />
                </Column>
                {primaryAction ? <Column fill>{primaryAction}</Column> : null}
              </Row>
            </Column>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: FIXED_COLORS.backdrop },
  frame: { flex: 1, alignItems: 'center', padding: 8 },
  card: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    gap: 12,
    padding: 16,
    borderRadius: RADII.dialog,
    backgroundColor: colors.card,
  },
  title: { flexShrink: 0 },
  scroll: { flexGrow: 0 },
  content: { gap: 12 },
}));
