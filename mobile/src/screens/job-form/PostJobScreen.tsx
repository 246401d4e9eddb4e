import { jobFieldsSchema } from '@wirehand/core';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useEffect, useState } from 'react';
import { useSessionQuery } from '../../api/accounts';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { useDialog } from '../../components/ui/DialogButton';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import type { ScreenParams } from '../../navigation/param-lists';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { removeJobDraft, setJobDraft, useDraftsStore } from '../../stores/drafts-store';
import { JobForm } from './JobForm';
import { useJobForm } from './use-job-form';

const NEW_JOB_FIELDS = jobFieldsSchema.parse({ dailyStart: '07:00', dailyEnd: '15:30' });

/** A new job. Every change is kept on the device until the server has it. */
export function PostJobScreen({ draftId }: ScreenParams<'PostJob'>): ReactElement {
  const navigation = useAppNavigation();
  const [jobId] = useState(() => draftId ?? randomUUID());
  const hasDraft = useDraftsStore((state) => jobId in state.jobs);
  const form = useJobForm(useDraftsStore.getState().jobs[jobId] ?? NEW_JOB_FIELDS, null);
  // The earliest start moves with the server's clock, so it is read again for each new form.
  useSessionQuery({});

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name }) => {
          if (name && name !== 'status') setJobDraft(jobId, { ...values });
        },
      }),
    [form, jobId],
  );

  function showSavedJob(): void {
    removeJobDraft(jobId);
    navigation.replace('Job', { jobId });
  }

  function discardDraft(): void {
    removeJobDraft(jobId);
    navigation.goBack();
  }

  const [openDiscardDialog, discardDialog] = useDialog((controls) => (
    <Dialog
      {...controls}
      title="Discard this job?"
      message="If you just go back, it stays in Drafts on this device."
      primaryAction={<Button label="Discard" tone="bad" onPress={discardDraft} />}
    />
  ));
  return (
    <Screen
      title="Post Job"
      subtitle={hasDraft ? 'Kept on this device' : null}
      actions={
        hasDraft && (
          <IconButton
            isOnGradient
            icon="trash-outline"
            label="Discard"
            onPress={openDiscardDialog}
          />
        )
      }
    >
      <JobForm jobId={jobId} form={form} isPosted={false} onSaved={showSavedJob} />
      {discardDialog}
    </Screen>
  );
}
