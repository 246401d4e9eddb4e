import { emptySchema } from '@wirehand/core';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { isRefusal } from '../../api/client';
import { showErrorToast } from '../../services/toasts';
import { Button, type ButtonProps } from '../ui/Button';
import { Dialog, type DialogProps } from '../ui/Dialog';
import { OfflineHint } from '../ui/Footer';
import type { InputProps } from '../ui/Input';
import { FormStatus } from './FormStatus';
import { TextField } from './text-fields';
import { type SchemaForm, submitForm, useSchemaForm } from './use-schema-form';

interface ActionDialogProps extends Pick<
  DialogProps,
  'title' | 'message' | 'onClose' | 'children'
> {
  submitLabel: string;
  tone?: ButtonProps['tone'];
}

export interface FormDialogProps<
  Values extends FieldValues,
  Output extends FieldValues,
> extends ActionDialogProps {
  form: SchemaForm<Values, Output>;
  onSubmit: (values: Output) => unknown;
}

/** Closes once `onSubmit` succeeds. On failure it stays open, with the error and the typed text. */
export function FormDialog<Values extends FieldValues, Output extends FieldValues>({
  form,
  onSubmit,
  submitLabel,
  tone,
  ...dialogProps
}: FormDialogProps<Values, Output>): ReactElement {
  async function submitAndClose(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      // After a conflict the refreshed screen may no longer offer this dialog, so the reason must outlive it.
      if (isRefusal(error) && error.status === 409) showErrorToast(error);
      throw error;
    }
    dialogProps.onClose();
  }
  return (
    <Dialog
      {...dialogProps}
      status={
        <>
          <FormStatus control={form.control} />
          <OfflineHint action="continue" />
        </>
      }
      primaryAction={
        <Button
          label={submitLabel}
          tone={tone}
          requiresConnection
          onPress={() => submitForm(form, submitAndClose)}
        />
      }
    />
  );
}

export function ConfirmDialog(
  props: ActionDialogProps & { onSubmit: () => Promise<unknown> },
): ReactElement {
  return <FormDialog {...props} form={useSchemaForm(emptySchema, {})} />;
}

interface TextDialogProps extends ActionDialogProps {
  label: string;
  /** The contract's schema for the one field. */
  field: z.ZodType<string, string>;
  initialText?: string;
  inputProps?: InputProps;
  onSubmit: (text: string) => unknown;
}

/** Asks for one piece of text, by default a multi-line reason. */
export function TextDialog({
  label,
  field,
  initialText = '',
  inputProps = { multiline: true },
  onSubmit,
  ...dialogProps
}: TextDialogProps): ReactElement {
  const form = useSchemaForm(z.object({ text: field }), { text: initialText });
  return (
    <FormDialog {...dialogProps} form={form} onSubmit={({ text }) => onSubmit(text)}>
      <TextField control={form.control} name="text" label={label} autoFocus {...inputProps} />
    </FormDialog>
  );
}
