import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { RequestError } from '../../api/client';
import { getErrorMessage } from '../../utils/errors';

export type SchemaForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

/** A form validated by a schema from the contract, the same one that the server applies. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): SchemaForm<Values, Output> {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

/** Validates, then runs `onSubmit`. A refusal appears on its fields, or else as the form's error. */
export async function submitForm<Values extends FieldValues, Output>(
  form: SchemaForm<Values, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
): Promise<void> {
  await form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldErrors = error instanceof RequestError ? Object.entries(error.fieldErrors) : [];
      const ownFieldErrors = fieldErrors.filter(([name]) => name in form.getValues());
      for (const [name, message] of ownFieldErrors)
        form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
      if (ownFieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
    }
  })();
}
