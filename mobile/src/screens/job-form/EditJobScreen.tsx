import { isJobEditable, type JobDetail, jobFieldsSchema } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useJob } from '../../api/jobs';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import type { ScreenParams } from '../../navigation/param-lists';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { JobForm } from './JobForm';
import { useJobForm } from './use-job-form';

function SavedJobForm({ job }: { job: JobDetail }): ReactElement {
  const navigation = useAppNavigation();
  const isPosted = job.status !== 'draft';
  const form = useJobForm(jobFieldsSchema.parse(job), isPosted ? job : null);
  return (
    <>
      <JobForm
        jobId={job.id}
        form={form}
        isPosted={isPosted}
        onSaved={() => navigation.popTo('Job', { jobId: job.id })}
      />
      <DiscardGuard control={form.control} />
    </>
  );
}

export function EditJobScreen({ jobId }: ScreenParams<'EditJob'>): ReactElement {
  const jobQuery = useJob({ jobId });
  return (
    <Screen title="Edit job">
      <QueryView query={jobQuery}>
        {(job) =>
          isJobEditable(job.status) ? (
            <SavedJobForm job={job} />
          ) : (
            <EmptyState
              icon="lock-closed"
              title="This job can't be edited"
              message="Editing ends when a trainee accepts. Message an admin from the job."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
