import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles, Row } from './layout';

interface PeriodPickerProps {
  label: string;
  /** Completes the buttons' labels, "Previous ..." and "Next ...". */
  unit: string;
  isAtEnd: boolean;
  onStep: (direction: -1 | 1) => void;
}

/** Steps through days or weeks from a screen's header. */
export function PeriodPicker({ label, unit, isAtEnd, onStep }: PeriodPickerProps): ReactElement {
  return (
    <Row>
      <IconButton
        isOnGradient
        icon="caret-back"
        label={`Previous ${unit}`}
        onPress={() => onStep(-1)}
      />
      <AppText variant="cardTitle" color="onGradient" align="center" style={layoutStyles.fill}>
        {label}
      </AppText>
      <IconButton
        isOnGradient
        icon="caret-forward"
        label={`Next ${unit}`}
        isDisabled={isAtEnd}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
