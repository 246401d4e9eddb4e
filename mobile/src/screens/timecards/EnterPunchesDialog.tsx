import { type JobDetail, routes } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useSession } from '../../api/session-context';
import { useEnterPunches } from '../../api/timecards';
import { FormDialog } from '../../components/form/form-dialogs';
import { PickerField } from '../../components/form/PickerField';
import { TextField } from '../../components/form/text-fields';
import { useSchemaForm } from '../../components/form/use-schema-form';
import type { DialogControls } from '../../components/ui/DialogButton';
import { ShiftFields } from './ShiftFields';

export function EnterPunchesDialog({
  job,
  assignmentId,
  onClose,
}: { job: JobDetail; assignmentId: string } & DialogControls): ReactElement {
  const { today } = useSession();
  const enterPunches = useEnterPunches();
  const workDate = job.endDate && job.endDate < today ? job.endDate : today;
  const form = useSchemaForm(routes.enterPunches.input, {
    assignmentId,
    workDate,
    clockIn: null,
    clockOut: null,
    breaks: [],
    reason: '',
  });
  return (
    <FormDialog
      title="Enter punches"
      message="Enter only the punches that are missing, in Pacific time."
      submitLabel="Save punches"
      form={form}
      onSubmit={enterPunches}
      onClose={onClose}
    >
      <PickerField control={form.control} name="workDate" label="Work date" mode="date" />
      <ShiftFields control={form.control} />
      <TextField control={form.control} name="reason" label="Reason" />
    </FormDialog>
  );
}
