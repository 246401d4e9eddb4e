import type { ReactElement } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import type { FieldProps } from './FieldFrame';

/** Shows the form's own error, or points to field errors that may be scrolled out of view. */
export function FormStatus<Values extends FieldValues>({
  control,
}: Pick<FieldProps<Values>, 'control'>): ReactElement | null {
  const { errors } = useFormState({ control });
  if (errors.root?.message) return <Notice tone="bad" message={errors.root.message} />;
  const errorCount = Object.keys(errors).length;
  return errorCount > 0 ? (
    <AppText
      variant="captionStrong"
      color="bad"
      align="center"
    >{`Check the marked ${errorCount === 1 ? 'field' : 'fields'}.`}</AppText>
  ) : null;
}
