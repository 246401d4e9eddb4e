import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { useScrollProps } from './ScrollBody';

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
      windowSize={5}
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
