import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { DiscardGuard } from './DiscardGuard';
import { FormStatus } from './FormStatus';
import { type SchemaForm, submitForm } from './use-schema-form';

interface SaveFooterProps<Values extends FieldValues, Output> {
  form: SchemaForm<Values, Output>;
  label: string;
  children?: ReactNode;
  onSubmit: (values: Output) => Promise<unknown>;
}

/** The save button of a full-screen form. */
export function SaveFooter<Values extends FieldValues, Output extends FieldValues>({
  form,
  label,
  onSubmit,
  children,
}: SaveFooterProps<Values, Output>): ReactElement {
  async function saveValues(values: Output): Promise<void> {
    await onSubmit(values);
    form.reset(form.getValues());
  }
  return (
    <Footer offlineAction="save">
      {children}
      <FormStatus control={form.control} />
      <Button label={label} requiresConnection onPress={() => submitForm(form, saveValues)} />
      <DiscardGuard control={form.control} />
    </Footer>
  );
}
