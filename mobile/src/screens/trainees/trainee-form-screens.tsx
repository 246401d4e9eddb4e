import {
  ELIGIBILITIES,
  formatPhone,
  type ParsedInput,
  routes,
  type TraineeDetail,
} from '@wirehand/core';
import type { ReactElement } from 'react';
import { useCreateTrainee, useTrainee, useUpdateTrainee } from '../../api/trainees';
import { ChoiceField } from '../../components/form/ChoiceField';
import { PickerField } from '../../components/form/PickerField';
import { SaveFooter } from '../../components/form/SaveFooter';
import { MoneyField, TextField } from '../../components/form/text-fields';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { Card } from '../../components/ui/Card';
import { Grid } from '../../components/ui/layout';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Section } from '../../components/ui/Section';
import type { ScreenParams } from '../../navigation/param-lists';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ELIGIBILITY_PILLS } from '../../utils/status-pills';

export const ELIGIBILITY_CHOICES = ELIGIBILITIES.map((value) => ({
  value,
  label: ELIGIBILITY_PILLS[value].label,
}));

interface TraineeFormProps {
  trainee?: TraineeDetail;
  onSubmit: (values: ParsedInput<'createTrainee'>) => Promise<unknown>;
}

function TraineeForm({ trainee, onSubmit }: TraineeFormProps): ReactElement {
  const form = useSchemaForm(routes.createTrainee.input, {
    firstName: trainee?.firstName ?? '',
    lastInitial: trainee?.lastInitial ?? '',
    phone: trainee?.phone ? formatPhone(trainee.phone) : null,
    hourlyPayRateCents: trainee?.hourlyPayRateCents,
    eligibility: trainee?.eligibility ?? 'pending',
    safetyCourseDoneOn: trainee?.safetyCourseDoneOn ?? null,
  });
  const { control } = form;
  return (
    <>
      <ScrollBody>
        <Card>
          <Grid minWidth={110}>
            <TextField
              control={control}
              name="firstName"
              label="First name"
              autoCapitalize="words"
            />
            <TextField
              control={control}
              name="lastInitial"
              label="Last initial"
              autoCapitalize="characters"
            />
          </Grid>
          <TextField
            control={control}
            name="phone"
            label="Phone (optional)"
            icon="call-outline"
            inputMode="tel"
            isNullable
          />
          <MoneyField
            control={control}
            name="hourlyPayRateCents"
            label="Hourly wage"
            hint="Applies to new timecards. Shops never see it."
          />
        </Card>
        <Section title="Vetting" icon="shield-checkmark">
          <Card>
            <ChoiceField
              control={control}
              name="eligibility"
              label="Eligibility"
              choices={ELIGIBILITY_CHOICES}
            />
            <PickerField
              control={control}
              name="safetyCourseDoneOn"
              label="Safety course completed"
              mode="date"
              hint="Required before the trainee can be offered work."
              isClearable
            />
          </Card>
        </Section>
      </ScrollBody>
      <SaveFooter form={form} label="Save trainee" onSubmit={onSubmit} />
    </>
  );
}

export function AddTraineeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const createTrainee = useCreateTrainee();
  return (
    <Screen title="Add trainee">
      <TraineeForm
        onSubmit={(values) =>
          createTrainee(values).then(({ id }) => navigation.replace('Trainee', { traineeId: id }))
        }
      />
    </Screen>
  );
}

export function EditTraineeScreen({ traineeId }: ScreenParams<'EditTrainee'>): ReactElement {
  const navigation = useAppNavigation();
  const traineeQuery = useTrainee({ traineeId });
  const updateTrainee = useUpdateTrainee();
  return (
    <Screen title="Edit trainee">
      <QueryView query={traineeQuery}>
        {(trainee) => (
          <TraineeForm
            trainee={trainee}
            onSubmit={(values) =>
              updateTrainee({ ...values, traineeId }).then(() =>
                navigation.popTo('Trainee', { traineeId }),
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
