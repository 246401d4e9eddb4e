import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { useScrollProps } from './ScrollBody';

/** How many screen heights of rows a virtualized list keeps mounted. */
export const LIST_WINDOW_SIZE = 5;

// A `gap` on the container would lie between the measured cells, and a scroll offset that falls
// into one makes FlatList mount every earlier row.
function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualized page of cards. */
export function CardList<Item>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      {...useScrollProps()}
      windowSize={LIST_WINDOW_SIZE}
      initialNumToRender={8}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.header}
      {...props}
      ListFooterComponentStyle={[styles.footer, props.ListFooterComponentStyle]}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACING.cards },
  header: { marginBottom: SPACING.cards },
  footer: { marginTop: SPACING.cards },
});
