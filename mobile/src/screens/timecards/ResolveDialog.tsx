import {
  removeRepeatedPunches,
  routes,
  type Shift,
  type TimecardDetail,
  type TimecardResolution,
} from '@wirehand/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useResolveTimecard } from '../../api/timecards';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormDialog } from '../../components/form/form-dialogs';
import { TextField } from '../../components/form/text-fields';
import { useSchemaForm } from '../../components/form/use-schema-form';
import type { DialogControls } from '../../components/ui/DialogButton';
import { ShiftFields } from './ShiftFields';

export const RESOLUTION_TEXTS: Record<
  TimecardResolution,
  { label: string; hint: string; outcome: string }
> = {
  corrected: {
    label: 'Correct',
    hint: 'Replace the punches with these times.',
    outcome: 'Times corrected',
  },
  upheld: { label: 'Uphold', hint: 'Bill and pay the hours as punched.', outcome: 'Hours upheld' },
  waived: {
    label: 'Waive',
    hint: "The shop isn't billed. The trainee is still paid.",
    outcome: 'Charge waived',
  },
  voided: {
    label: 'Void',
    hint: 'No work was done. Nothing is billed or paid.',
    outcome: 'Timecard voided',
  },
};

const RESOLUTION_CHOICES = Object.entries(RESOLUTION_TEXTS).map(([value, { label }]) => ({
  value,
  label,
}));

/** Prefills the form from the punches. The gap between two stints becomes a break. */
function toShift({ punches, clockInAt, clockOutAt }: TimecardDetail): Shift {
  const toTime = (timestamp: string): string => timestamp.slice(11, 16);
  const countedPunches = removeRepeatedPunches(punches.filter((punch) => !punch.isSuperseded));
  const breaks = countedPunches.flatMap(({ kind, at }, index) => {
    const next = countedPunches[index + 1];
    const isPause =
      (kind === 'break_start' && next?.kind === 'break_end') ||
      (kind === 'out' && next?.kind === 'in');
    return isPause ? [{ start: toTime(at), end: toTime(next.at) }] : [];
  });
  const endsWithClockOut = countedPunches.at(-1)?.kind === 'out';
  return {
    clockIn: clockInAt && toTime(clockInAt),
    clockOut: clockOutAt && endsWithClockOut ? toTime(clockOutAt) : null,
    breaks,
  };
}

export function ResolveDialog({
  card,
  onClose,
}: { card: TimecardDetail } & DialogControls): ReactElement {
  const resolveTimecard = useResolveTimecard();
  const form = useSchemaForm(routes.resolveTimecard.input, {
    ...toShift(card),
    timecardId: card.id,
    version: card.version,
    resolution: 'corrected',
    note: '',
  });
  const resolution = useWatch({ control: form.control, name: 'resolution' });
  return (
    <FormDialog
      title="Resolve this dispute"
      submitLabel="Resolve"
      form={form}
      onSubmit={resolveTimecard}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="resolution"
        label="Decision"
        choices={RESOLUTION_CHOICES}
        hint={RESOLUTION_TEXTS[resolution].hint}
      />
      {resolution === 'corrected' && <ShiftFields control={form.control} />}
      <TextField control={form.control} name="note" label="Note for the shop" multiline />
    </FormDialog>
  );
}
