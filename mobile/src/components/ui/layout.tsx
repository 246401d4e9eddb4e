import { Children, type ReactElement, type ReactNode } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { CONTENT_MAX_WIDTH } from '../../theme/tokens';

interface LayoutProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Column({ gap = 12, align, fill, style, children }: LayoutProps): ReactElement {
  return (
    <View style={[{ gap, alignItems: align }, fill && layoutStyles.fill, style]}>{children}</View>
  );
}

interface RowProps extends LayoutProps {
  wrap?: boolean;
  justify?: ViewStyle['justifyContent'];
}

export function Row({
  gap = 8,
  align = 'center',
  wrap,
  justify,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[
        { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap', justifyContent: justify },
        style,
      ]}
    />
  );
}

/** Equal columns that wrap when a cell would be narrower than `minWidth`, scaled with the text size. */
export function Grid({
  minWidth = 130,
  gap = 12,
  children,
}: {
  minWidth?: number;
  gap?: number;
  children: ReactNode;
}): ReactElement {
  const cellStyle = {
    flexBasis: minWidth * useWindowDimensions().fontScale,
    flexGrow: 1,
    flexShrink: 1,
  };
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  readableWidth: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
});
