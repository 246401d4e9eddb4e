import { Children, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { CARD_SHADOW, RADII } from '../../theme/tokens';
import { createStylesHook } from '../../theme/use-theme';
import { type PressHandler, Touchable } from './Touchable';

interface CardProps {
  onPress?: PressHandler;
  accessibilityLabel?: string;
  /** Cream, for something that waits for the user. */
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  onPress,
  accessibilityLabel,
  isHighlighted,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

/** A card of rows with dividers between them. */
export function RowsCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.rows}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          <View style={styles.row}>{row}</View>
        </>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: 12,
    padding: 16,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
  highlighted: {
    backgroundColor: colors.highlight,
    borderWidth: 1,
    borderColor: colors.tones.waiting.tint,
  },
  rows: { gap: 0, paddingVertical: 4 },
  row: { paddingVertical: 10 },
}));
