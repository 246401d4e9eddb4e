import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Area } from '../theme/tokens';

interface ScreenState {
  isFocused: boolean;
  /** Null on a tab's own screen and outside the navigator. */
  goBack: (() => void) | null;
  /** The tab bar already clears the home indicator. */
  isAboveTabBar: boolean;
}

/** Separate from `ScreenContext`, so that a focus change does not re-render every text and icon. */
export const AreaContext = createContext<Area>('brand');

export const ScreenContext = createContext<ScreenState>({
  isFocused: true,
  goBack: null,
  isAboveTabBar: false,
});

/** The space that content at the bottom of the screen must leave free. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(ScreenContext).isAboveTabBar ? 0 : bottom;
}
