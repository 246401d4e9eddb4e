import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FIXED_COLORS, RADII } from '../../theme/tokens';
import { useColors } from '../../theme/use-theme';
import { AppText } from './AppText';
import { Column, Row } from './layout';

export interface Fact {
  label: string;
  value: string | number;
}

/** Labeled values in two columns. */
export function FactGrid({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <Row wrap gap={12} align="flex-start">
      {facts.map(({ label, value }) => (
        <Column key={label} gap={2} style={styles.gridCell}>
          <AppText variant="caption" color="hint">
            {label}
          </AppText>
          <AppText variant="label" selectable>
            {value}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

/** A strip of two or three values: gray inside a card, translucent in a header. */
export function FactBand({
  facts,
  isOnGradient,
}: {
  facts: Fact[];
  isOnGradient?: boolean;
}): ReactElement {
  const { inset } = useColors();
  return (
    <Row
      wrap
      gap={6}
      justify="space-around"
      style={[styles.band, { backgroundColor: isOnGradient ? FIXED_COLORS.gradientPanel : inset }]}
    >
      {facts.map(({ label, value }) => (
        <Column key={label} gap={0} align="center">
          <AppText
            variant={isOnGradient ? 'cardTitle' : 'label'}
            color={isOnGradient ? 'onGradient' : 'heading'}
          >
            {value}
          </AppText>
          <AppText variant="caption" color={isOnGradient ? 'onGradient' : 'secondary'}>
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

/** One line of a sum: a label on the left and its value on the right. */
export function AmountRow({ label, value, isTotal }: Fact & { isTotal?: boolean }): ReactElement {
  return (
    <Row justify="space-between" gap={12}>
      <AppText variant={isTotal ? 'cardTitle' : 'body'} color={isTotal ? 'heading' : 'secondary'}>
        {label}
      </AppText>
      <AppText variant={isTotal ? 'number' : 'label'} style={styles.amount}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  gridCell: { flexBasis: '45%', flexGrow: 1, flexShrink: 1 },
  band: { paddingVertical: 10, paddingHorizontal: 4, borderRadius: RADII.control },
  amount: { flexShrink: 0 },
});
