import type { ReactElement } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import type { FieldProps } from './FieldFrame';

interface FormStatusProps<Values extends FieldValues> extends Pick<FieldProps<Values>, 'control'> {
  /** For long forms: a phone cannot focus, and so scroll to, a picker or a map. */
  repeatsLoneError?: boolean;
}

/** Shows the form's own error, or points to field errors that may be scrolled out of view. */
export function FormStatus<Values extends FieldValues>({
  control,
  repeatsLoneError,
}: FormStatusProps<Values>): ReactElement | null {
  const { errors } = useFormState({ control });
  if (errors.root?.message) return <Notice tone="bad" message={errors.root.message} />;
  const [firstError, ...otherErrors] = Object.values(errors);
  if (!firstError) return null;

  const detail =
    repeatsLoneError && typeof firstError.message === 'string' ? ` ${firstError.message}` : '';
  return (
    <AppText variant="captionStrong" color="bad" align="center">
      {otherErrors.length > 0 ? 'Check the marked fields.' : `Check the marked field.${detail}`}
    </AppText>
  );
}
