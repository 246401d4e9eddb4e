import { formatDateRange, routes, type TraineeDetail } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useAddTimeOff, useRemoveTimeOff } from '../../api/trainees';
import { FormDialog } from '../../components/form/form-dialogs';
import { PickerField } from '../../components/form/PickerField';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { AppText } from '../../components/ui/AppText';
import { RowsCard } from '../../components/ui/Card';
import { type DialogControls, useDialog } from '../../components/ui/DialogButton';
import { IconButton } from '../../components/ui/IconButton';
import { Grid } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';

function TimeOffDialog({
  traineeId,
  onClose,
}: { traineeId: string } & DialogControls): ReactElement {
  const addTimeOff = useAddTimeOff();
  const form = useSchemaForm(routes.addTimeOff.input, { traineeId });
  return (
    <FormDialog
      title="Add time off"
      message="It blocks new offers. Existing assignments stay as they are."
      submitLabel="Add"
      form={form}
      onSubmit={addTimeOff}
      onClose={onClose}
    >
      <Grid minWidth={150}>
        <PickerField control={form.control} name="startDate" label="First day" mode="date" />
        <PickerField control={form.control} name="endDate" label="Last day" mode="date" />
      </Grid>
    </FormDialog>
  );
}

export function TimeOffSection({ trainee }: { trainee: TraineeDetail }): ReactElement {
  const removeTimeOff = useRemoveTimeOff();
  const [openDialog, dialog] = useDialog((controls) => (
    <TimeOffDialog {...controls} traineeId={trainee.id} />
  ));
  return (
    <Section
      title="Time off"
      icon="calendar"
      action={{
        label: 'Add',
        accessibilityLabel: 'Add time off',
        requiresConnection: true,
        onPress: openDialog,
      }}
    >
      <RowsCard>
        {trainee.timeOff.length === 0 && <AppText color="secondary">None planned.</AppText>}
        {trainee.timeOff.map(({ id, startDate, endDate }) => (
          <ListRow
            key={id}
            title={formatDateRange(startDate, endDate)}
            trailing={
              <IconButton
                icon="close"
                label="Remove time off"
                onPress={() => removeTimeOff({ timeOffId: id })}
              />
            }
          />
        ))}
      </RowsCard>
      {dialog}
    </Section>
  );
}
