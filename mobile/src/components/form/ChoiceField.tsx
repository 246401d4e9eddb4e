import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { type Choice, ChoiceChips } from '../ui/choices';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  choices,
}: FieldProps<Values> & { choices: Choice<unknown>[] }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChoiceChips label={label} choices={choices} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
