import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRADIENTS, RADII } from '../../theme/tokens';
import { AppText } from './AppText';

export function formatLabelWithCount(label: string, count: number | undefined): string {
  return count ? `${label}, ${count} waiting` : label;
}

/** A red count on its parent's top right corner. The parent's label announces it. */
export function CountBadge({ count }: { count: number | undefined }): ReactElement | null {
  if (!count) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <AppText variant="captionStrong" color="onGradient" maxFontSizeMultiplier={1.2}>
        {count > 9 ? '9+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -4,
    right: -6,
    minWidth: 18,
    paddingHorizontal: 3,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    alignItems: 'center',
    backgroundColor: GRADIENTS.bad[0],
  },
});
