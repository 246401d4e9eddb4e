import { formatMoney, type InvoiceDetail, routes } from '@wirehand/core';
import type { ReactElement } from 'react';
import { usePayInvoice, useRefreshPayment, useSettleInvoice } from '../../api/invoices';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormDialog } from '../../components/form/form-dialogs';
import { TextField } from '../../components/form/text-fields';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { Button } from '../../components/ui/Button';
import { DialogButton, type DialogControls } from '../../components/ui/DialogButton';
import { Footer } from '../../components/ui/Footer';
import { Grid } from '../../components/ui/layout';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useCardSheet } from '../../services/card-sheet/use-card-sheet';
import { showSuccessToast } from '../../services/toasts';

export function PayFooter({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const navigation = useAppNavigation();
  const payInvoice = usePayInvoice();
  const refreshPayment = useRefreshPayment();
  const { openCardSheet, cardSheet } = useCardSheet();

  async function submitPayment(): Promise<void> {
    const result = await payInvoice({ invoiceId: invoice.id });
    if (result.authentication)
      await openCardSheet({ ...result.authentication, purpose: 'authentication' });
    const { status } = result.authentication
      ? await refreshPayment({ invoiceId: invoice.id })
      : result;
    if (status === 'paid') showSuccessToast('Payment received. Thank you.');
  }

  return (
    <Footer offlineAction="pay">
      <Grid gap={8}>
        {invoice.status === 'failed' && (
          <Button
            variant="tinted"
            label="Replace card"
            onPress={() => navigation.navigate('PaymentMethod')}
          />
        )}
        <Button
          label={
            invoice.status === 'paying'
              ? 'Finish payment'
              : `Pay ${formatMoney(invoice.totalCents)}`
          }
          requiresConnection
          onPress={submitPayment}
        />
      </Grid>
      {cardSheet}
    </Footer>
  );
}

function SettleDialog({
  invoiceId,
  onClose,
}: { invoiceId: string } & DialogControls): ReactElement {
  const settleInvoice = useSettleInvoice();
  const form = useSchemaForm(routes.settleInvoice.input, {
    invoiceId,
    settlement: 'other',
    reason: '',
  });
  return (
    <FormDialog
      title="Settle by hand"
      message="The card won't be charged. This can't be undone."
      submitLabel="Settle"
      form={form}
      onSubmit={settleInvoice}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="settlement"
        label="How"
        choices={[
          { value: 'other', label: 'Paid another way' },
          { value: 'written_off', label: 'Write off' },
        ]}
      />
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Check 1042"
        hint="The owner sees this in the invoice's history."
      />
    </FormDialog>
  );
}

export function SettleFooter({ invoiceId }: { invoiceId: string }): ReactElement {
  return (
    <Footer offlineAction="settle">
      <DialogButton label="Settle by hand">
        {(controls) => <SettleDialog {...controls} invoiceId={invoiceId} />}
      </DialogButton>
    </Footer>
  );
}
