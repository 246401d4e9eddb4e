import { isJobEditable, JOB_NOTICE_HOURS, type JobDetail, LIVE_JOB_STATUSES } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useCancelJob, useDeleteDraftJob } from '../../api/jobs';
import { useHasAccess } from '../../api/session-context';
import { ConfirmDialog } from '../../components/form/form-dialogs';
import { MessageButton } from '../../components/MessageButton';
import { Button, type ButtonProps } from '../../components/ui/Button';
import { DialogButton } from '../../components/ui/DialogButton';
import { Footer } from '../../components/ui/Footer';
import { Grid } from '../../components/ui/layout';
import { Notice } from '../../components/ui/Notice';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useStartJob } from './use-start-job';

function usePrimaryAction(job: JobDetail): ButtonProps | null {
  const navigation = useAppNavigation();
  const startJob = useStartJob();
  const isAdmin = useHasAccess('admin');
  if (isAdmin)
    return LIVE_JOB_STATUSES.includes(job.status)
      ? { label: 'Matching', onPress: () => navigation.navigate('JobMatching', { jobId: job.id }) }
      : null;
  if (isJobEditable(job.status))
    return {
      label: 'Edit',
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditJob', { jobId: job.id }),
    };
  return { label: 'Post again', onPress: () => startJob(job) };
}

export function JobFooter({ job }: { job: JobDetail }): ReactElement {
  const isAdmin = useHasAccess('admin');
  const primaryAction = usePrimaryAction(job);
  return (
    <Footer offlineAction="make changes">
      <Grid gap={8}>
        {job.status !== 'draft' && (
          <MessageButton
            label={isAdmin ? 'Message shop' : 'Message admin'}
            contractorId={job.contractorId}
            jobId={job.id}
          />
        )}
        {primaryAction && <Button {...primaryAction} />}
      </Grid>
    </Footer>
  );
}

/** Deletes a draft, or cancels a live job. */
export function JobRemovalButton({ job }: { job: JobDetail }): ReactElement | null {
  const navigation = useAppNavigation();
  const deleteDraftJob = useDeleteDraftJob();
  const cancelJob = useCancelJob();
  const isFlagged = useHasAccess('activeMember') && job.isCancellationLate;

  if (job.status === 'draft') {
    return (
      <DialogButton label="Delete draft" tone="bad">
        {(controls) => (
          <ConfirmDialog
            {...controls}
            title="Delete this draft?"
            submitLabel="Delete"
            tone="bad"
            onSubmit={() => deleteDraftJob({ jobId: job.id }).then(() => navigation.goBack())}
          />
        )}
      </DialogButton>
    );
  }
  if (!LIVE_JOB_STATUSES.includes(job.status)) return null;
  return (
    <DialogButton label="Cancel job" tone="bad">
      {(controls) => (
        <ConfirmDialog
          {...controls}
          title="Cancel this job?"
          message="Its offers and assignments end now. Hours already worked are still billed."
          submitLabel="Cancel job"
          tone="bad"
          onSubmit={() => cancelJob({ jobId: job.id })}
        >
          {isFlagged && (
            <Notice
              tone="waiting"
              message={`This is less than ${JOB_NOTICE_HOURS} hours' notice, so it will be flagged to an admin.`}
            />
          )}
        </ConfirmDialog>
      )}
    </DialogButton>
  );
}
