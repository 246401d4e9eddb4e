import { findJobErrors, type JobFields, routes } from '@wirehand/core';
import { useEffect } from 'react';
import type { z } from 'zod';
import { useSession } from '../../api/session-context';
import { type SchemaForm, useSchemaForm } from '../../components/form/use-schema-form';

export type JobFormValues = JobFields & { status: 'draft' | 'open' };
export type JobFormState = SchemaForm<JobFormValues, JobFormValues>;

/** The job form, validated by the same field schema and rules as the server. */
export function useJobForm(initialFields: JobFields, postedJob: JobFields | null): JobFormState {
  const {
    platform: { minimumRateCents },
    earliestJobStart,
  } = useSession();
  const schema = routes.saveJob.input.omit({ jobId: true }).superRefine((job, context) => {
    const errors = findJobErrors(job, {
      minimumRateCents,
      earliestJobStart,
      postedJob,
      isPosting: job.status === 'open',
    });
    for (const [field, message] of Object.entries(errors))
      context.addIssue({ code: 'custom', path: [field], message });
  });
  // The form always holds every field, so its input needs none of the schema's defaults.
  const form = useSchemaForm(schema as z.ZodType<JobFormValues, JobFormValues>, {
    ...initialFields,
    status: 'draft',
  });

  // Rules span fields, so fixing one field can clear another's error.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, type }) => {
          if (name && type === 'change' && form.formState.isSubmitted) void form.trigger();
        },
      }),
    [form],
  );
  return form;
}
