import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Platform, RefreshControl, type ScrollViewProps } from 'react-native';
import { useBottomInset } from '../../navigation/screen-context';
import { SPACING } from '../../theme/tokens';
import { FormScrollView } from './FormScrollView';
import { layoutStyles } from './layout';
import { useGuardedPress } from './Touchable';

/** The props that every scrolling page shares, including pull to refresh. */
export function useScrollProps(gap = 0): ScrollViewProps {
  const queryClient = useQueryClient();
  const { handlePress: refreshQueries, isBusy } = useGuardedPress(() =>
    queryClient.invalidateQueries(),
  );
  const paddingBottom = useBottomInset() + SPACING.page;
  return {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
    // Lets a keyboard scroll a page that has nothing to focus.
    tabIndex: Platform.OS === 'web' ? 0 : undefined,
    contentContainerStyle: [
      layoutStyles.readableWidth,
      { padding: SPACING.page, paddingBottom, gap },
    ],
    refreshControl: <RefreshControl refreshing={isBusy} onRefresh={refreshQueries} />,
  };
}

export function ScrollBody(props: ScrollViewProps): ReactElement {
  return <FormScrollView {...useScrollProps(SPACING.cards)} {...props} />;
}
