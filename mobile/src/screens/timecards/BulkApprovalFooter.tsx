import { formatCount, formatMoney, type RouteOutput } from '@wirehand/core';
import { type ReactElement, useState } from 'react';
import { useApproveTimecards } from '../../api/timecards';
import { ConfirmDialog } from '../../components/form/form-dialogs';
import { DialogButton, type DialogControls } from '../../components/ui/DialogButton';
import { AmountRow } from '../../components/ui/facts';
import { Footer } from '../../components/ui/Footer';
import { showSuccessToast } from '../../services/toasts';

type Totals = RouteOutput<'getTimecardTotals'>;

function BulkApprovalDialog({
  totals,
  onClose,
}: { totals: Totals } & DialogControls): ReactElement {
  const approveTimecards = useApproveTimecards();
  // Fixed on opening, so that a card arriving meanwhile is not approved unseen.
  const [{ unflagged, unflaggedAmountCents }] = useState(totals);

  async function approveAll(): Promise<void> {
    const { approvedCount } = await approveTimecards({ timecards: unflagged });
    const skippedCount = unflagged.length - approvedCount;
    showSuccessToast(
      `${formatCount(approvedCount, 'timecard')} approved.${skippedCount > 0 ? ` ${skippedCount} changed first and can be checked one by one.` : ''}`,
    );
  }
  return (
    <ConfirmDialog
      title={`Approve ${formatCount(unflagged.length, 'timecard')}?`}
      message="Flagged timecards are left for you to check."
      submitLabel="Approve"
      tone="good"
      onSubmit={approveAll}
      onClose={onClose}
    >
      <AmountRow isTotal label="Total before the fee" value={formatMoney(unflaggedAmountCents)} />
    </ConfirmDialog>
  );
}

export function BulkApprovalFooter({ totals }: { totals: Totals }): ReactElement | null {
  if (totals.unflagged.length === 0) return null;
  return (
    <Footer offlineAction="approve">
      <DialogButton
        variant="filled"
        tone="good"
        icon="checkmark-done"
        label={`Approve all unflagged (${totals.unflagged.length})`}
      >
        {(controls) => <BulkApprovalDialog {...controls} totals={totals} />}
      </DialogButton>
    </Footer>
  );
}
