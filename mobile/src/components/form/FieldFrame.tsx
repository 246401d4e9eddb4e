import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/layout';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Row gap={4} align="flex-start">
      <Icon name="alert-circle" size={15} color="bad" />
      <AppText role="alert" variant="captionStrong" color="bad">
        {message}
      </AppText>
    </Row>
  );
}

/** A label above a control, with its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap={6}>
      <AppText variant="label">{label}</AppText>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="hint">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}
