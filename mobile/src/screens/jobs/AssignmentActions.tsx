import {
  type AssignmentView,
  type JobDetail,
  reasonField,
  type TraineePreferenceKind,
  WORKING_ASSIGNMENT_STATUSES,
} from '@wirehand/core';
import type { ReactElement } from 'react';
import { useEndAssignment, useReportNoShow, useSetTraineePreference } from '../../api/jobs';
import { useHasAccess } from '../../api/session-context';
import { FieldFrame } from '../../components/form/FieldFrame';
import { TextDialog } from '../../components/form/form-dialogs';
import { type Choice, ChoiceChips } from '../../components/ui/choices';
import { DialogButton } from '../../components/ui/DialogButton';
import { Grid } from '../../components/ui/layout';
import { EnterPunchesDialog } from '../timecards/EnterPunchesDialog';

const PREFERENCES: Choice<TraineePreferenceKind | null>[] = [
  { value: 'requested', label: 'Ask for again' },
  { value: null, label: 'No preference' },
  { value: 'blocked', label: 'Do not send again' },
];

export function AssignmentActions({
  job,
  assignment,
}: {
  job: JobDetail;
  assignment: AssignmentView;
}): ReactElement {
  const { id: assignmentId, traineeId, traineeName } = assignment;
  const isAdmin = useHasAccess('admin');
  const setPreference = useSetTraineePreference();
  const reportNoShow = useReportNoShow();
  const endAssignment = useEndAssignment();
  const isWorking = WORKING_ASSIGNMENT_STATUSES.includes(assignment.status);

  return (
    <>
      {!isAdmin && (
        <FieldFrame label="For future jobs">
          <ChoiceChips
            label="For future jobs"
            choices={PREFERENCES}
            value={assignment.preference}
            onChange={(preference) => setPreference({ traineeId, preference })}
          />
        </FieldFrame>
      )}
      <Grid gap={8}>
        {isAdmin && (
          <DialogButton label="Enter punches">
            {(controls) => (
              <EnterPunchesDialog {...controls} job={job} assignmentId={assignmentId} />
            )}
          </DialogButton>
        )}
        {isWorking && !isAdmin && (
          <DialogButton label="Report no-show">
            {(controls) => (
              <TextDialog
                {...controls}
                title={`Report ${traineeName} as a no-show`}
                label="What happened?"
                submitLabel="Report"
                field={reasonField}
                onSubmit={(reason) => reportNoShow({ assignmentId, reason })}
              />
            )}
          </DialogButton>
        )}
        {isWorking && (
          <DialogButton label="End assignment" tone="bad">
            {(controls) => (
              <TextDialog
                {...controls}
                title="End this assignment?"
                message={`${traineeName} leaves the job now and the seat reopens. Hours already worked are still billed.`}
                label="Reason"
                submitLabel="End assignment"
                tone="bad"
                field={reasonField}
                onSubmit={(reason) => endAssignment({ assignmentId, reason })}
              />
            )}
          </DialogButton>
        )}
      </Grid>
    </>
  );
}
