import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../../navigation/screen-context';
import { useIsOnline } from '../../stores/connectivity-store';
import { SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/use-theme';
import { useIsKeyboardVisible } from '../../utils/use-is-keyboard-visible';
import { AppText } from './AppText';
import { Column, layoutStyles } from './layout';

interface FooterProps {
  /** Completes "You're offline. Reconnect to ...", shown while the buttons are disabled. */
  offlineAction?: string;
  children: ReactNode;
}

export function OfflineHint({ action }: { action: string }): ReactElement | null {
  return useIsOnline() ? null : (
    <AppText
      variant="captionStrong"
      color="waiting"
      align="center"
    >{`You're offline. Reconnect to ${action}.`}</AppText>
  );
}

/** A bar of actions fixed under the scrolling page. */
export function Footer({ offlineAction, children }: FooterProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.footer, !useIsKeyboardVisible() && { paddingBottom: bottomInset }]}>
      <Column gap={8} style={[layoutStyles.readableWidth, styles.content]}>
        {offlineAction ? <OfflineHint action={offlineAction} /> : null}
        {children}
      </Column>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
  content: { paddingHorizontal: SPACING.page, paddingVertical: 10 },
}));
