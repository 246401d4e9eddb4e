import { addCalendarDays, resolveWorkDays } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useSession } from '../../api/session-context';
import { FieldFrame } from '../../components/form/FieldFrame';
import { PickerField } from '../../components/form/PickerField';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/choices';
import { Grid, Row } from '../../components/ui/layout';
import type { JobFormState } from './use-job-form';

export const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export function ScheduleCard({ form: { control } }: { form: JobFormState }): ReactElement {
  const { earliestJobStart } = useSession();
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const { field, fieldState } = useController({ control, name: 'workDays' });
  const workDays = resolveWorkDays({ startDate, endDate, workDays: field.value });

  function toggleWeekday(weekday: number): void {
    field.onChange(
      workDays.includes(weekday)
        ? workDays.filter((other) => other !== weekday)
        : [...workDays, weekday],
    );
  }

  return (
    <Card>
      <Grid minWidth={150}>
        <PickerField
          control={control}
          name="startDate"
          label="Start date"
          mode="date"
          initialValue={addCalendarDays(earliestJobStart.slice(0, 10), 1)}
        />
        <PickerField
          control={control}
          name="endDate"
          label="End date"
          mode="date"
          initialValue={startDate}
        />
        <PickerField control={control} name="dailyStart" label="Daily start" mode="time" />
        <PickerField control={control} name="dailyEnd" label="Daily end" mode="time" />
      </Grid>
      <FieldFrame label="Work days" hint="All times are Pacific." error={fieldState.error?.message}>
        <Row wrap gap={6}>
          {WEEKDAY_NAMES.map((name, index) => (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              isSelected={workDays.includes(index + 1)}
              onPress={() => toggleWeekday(index + 1)}
            />
          ))}
        </Row>
      </FieldFrame>
    </Card>
  );
}
