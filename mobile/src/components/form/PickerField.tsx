import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useSession } from '../../api/session-context';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/layout';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerInput } from './PickerInput';

interface PickerFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  mode: 'date' | 'time';
  initialValue?: string | null;
  isClearable?: boolean;
}

export function PickerField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  mode,
  initialValue,
  isClearable,
}: PickerFieldProps<Values>): ReactElement {
  const {
    field: { ref, value: fieldValue, onChange },
    fieldState,
  } = useController({ control, name });
  const { today } = useSession();
  const value = fieldValue ? String(fieldValue) : null;
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Row>
        <Column fill>
          <PickerInput
            mode={mode}
            label={label}
            value={value}
            initialValue={initialValue ?? (mode === 'date' ? today : '12:00')}
            hasError={fieldState.invalid}
            onChange={onChange}
            inputRef={ref}
          />
        </Column>
        {isClearable && value !== null && (
          <IconButton icon="close" label={`Clear the ${mode}`} onPress={() => onChange(null)} />
        )}
      </Row>
    </FieldFrame>
  );
}
