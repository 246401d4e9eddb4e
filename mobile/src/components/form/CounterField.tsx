import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { layoutStyles, Row } from '../ui/layout';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface CounterFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  min: number;
  max: number;
  step?: number;
  unit?: string;
}

export function CounterField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  min,
  max,
  step = 1,
  unit = '',
}: CounterFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const value = Number(field.value);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Row style={styles.row}>
        <IconButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          isDisabled={value <= min}
          onPress={() => field.onChange(Math.max(min, value - step))}
        />
        <AppText
          aria-live="polite"
          variant="section"
          align="center"
          style={layoutStyles.fill}
        >{`${value}${unit}`}</AppText>
        <IconButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          isDisabled={value >= max}
          onPress={() => field.onChange(Math.min(max, value + step))}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 50, maxWidth: 220 } });
