import { formatCount, formatMoney, routes, sumBy, type TraineePay } from '@wirehand/core';
import { type ReactElement, useState } from 'react';
import { useMarkPayoutsPaid } from '../../api/payroll';
import { TextDialog } from '../../components/form/form-dialogs';
import type { ButtonProps } from '../../components/ui/Button';
import { DialogButton, type DialogControls } from '../../components/ui/DialogButton';

type UnpaidPayouts = TraineePay['payouts'];

export function listUnpaidPayouts(trainees: TraineePay[]): UnpaidPayouts {
  return trainees.flatMap(({ payouts }) => payouts).filter(({ paidAt }) => paidAt === null);
}

function MarkPaidDialog(props: { payouts: UnpaidPayouts } & DialogControls): ReactElement {
  const markPayoutsPaid = useMarkPayoutsPaid();
  // Fixed on opening: the server refuses these ids if an amount changes meanwhile.
  const [payouts] = useState(props.payouts);
  return (
    <TextDialog
      onClose={props.onClose}
      title={`Mark ${formatCount(payouts.length, 'payout')} as paid`}
      message={`Do this once your payroll provider has paid ${formatMoney(sumBy(payouts, (payout) => payout.grossCents))} gross. It can't be undone.`}
      label="Reference"
      submitLabel="Mark paid"
      field={routes.markPayoutsPaid.input.shape.reference}
      inputProps={{ autoCapitalize: 'characters' }}
      onSubmit={(reference) =>
        markPayoutsPaid({ reference, payoutIds: payouts.map(({ id }) => id) })
      }
    />
  );
}

export function MarkPaidButton({
  payouts,
  ...buttonProps
}: { payouts: UnpaidPayouts } & Pick<ButtonProps, 'label' | 'variant'>): ReactElement {
  return (
    <DialogButton tone="good" {...buttonProps}>
      {(controls) => <MarkPaidDialog {...controls} payouts={payouts} />}
    </DialogButton>
  );
}
