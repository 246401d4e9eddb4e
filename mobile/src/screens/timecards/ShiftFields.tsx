import type { Shift } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { FieldError, type FieldProps } from '../../components/form/FieldFrame';
import { PickerField } from '../../components/form/PickerField';
import { Button } from '../../components/ui/Button';
import { Grid, Row } from '../../components/ui/layout';

/** Clock-in, clock-out and breaks, for any form whose values include a `Shift`. */
export function ShiftFields<Values extends Partial<Shift>>(
  props: Pick<FieldProps<Values>, 'control'>,
): ReactElement {
  // React Hook Form cannot express "a form with at least these fields".
  const control = props.control as unknown as FieldProps<Shift>['control'];
  const { fields: breaks, append, remove } = useFieldArray({ control, name: 'breaks' });
  const { errors } = useFormState({ control });
  return (
    <>
      <Grid>
        <PickerField
          control={control}
          name="clockIn"
          label="Clock-in"
          mode="time"
          initialValue="07:00"
        />
        <PickerField
          control={control}
          name="clockOut"
          label="Clock-out"
          mode="time"
          initialValue="15:30"
        />
      </Grid>
      {breaks.map(({ id }, index) => (
        <Grid key={id}>
          <PickerField
            control={control}
            name={`breaks.${index}.start`}
            label={`Break ${index + 1} start`}
            mode="time"
          />
          <PickerField
            control={control}
            name={`breaks.${index}.end`}
            label={`Break ${index + 1} end`}
            mode="time"
          />
        </Grid>
      ))}
      <FieldError message={errors.breaks?.message ?? errors.breaks?.root?.message} />
      <Row wrap gap={0}>
        <Button
          variant="text"
          icon="add"
          label="Add a break"
          onPress={() => append({ start: '11:30', end: '12:00' })}
        />
        {breaks.length > 0 && (
          <Button
            variant="text"
            icon="remove"
            label="Remove last"
            onPress={() => remove(breaks.length - 1)}
          />
        )}
      </Row>
    </>
  );
}
