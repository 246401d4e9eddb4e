import { routes } from '@wirehand/core';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useAddPayAdjustment } from '../../api/payroll';
import { FormDialog } from '../../components/form/form-dialogs';
import { MoneyField, TextField } from '../../components/form/text-fields';
import { useSchemaForm } from '../../components/form/use-schema-form';
import type { DialogControls } from '../../components/ui/DialogButton';

export function AdjustmentDialog({
  weekStart,
  traineeId,
  onClose,
}: { weekStart: string; traineeId: string } & DialogControls): ReactElement {
  const addPayAdjustment = useAddPayAdjustment();
  const form = useSchemaForm(routes.addPayAdjustment.input, {
    weekStart,
    traineeId,
    adjustmentId: randomUUID(),
    reason: '',
  });
  return (
    <FormDialog
      title="Adjust pay"
      submitLabel="Add adjustment"
      form={form}
      onSubmit={addPayAdjustment}
      onClose={onClose}
    >
      {/* The decimal keypad has no minus sign on iOS. */}
      <MoneyField
        control={form.control}
        name="amountCents"
        label="Amount"
        hint="Start with a minus sign to reduce pay."
        inputMode="text"
      />
      <TextField control={form.control} name="reason" label="Reason" />
    </FormDialog>
  );
}
