import { formatCount, formatMoney, type PayrollWeek } from '@wirehand/core';
import type { ReactElement } from 'react';
import { shareFile } from '../../api/files';
import { useBuildPayrollBatch } from '../../api/payroll';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CardHeading } from '../../components/ui/CardHeading';
import { Grid } from '../../components/ui/layout';
import { listUnpaidPayouts, MarkPaidButton } from './MarkPaidButton';

function describeBatch({ isClosed, preview }: PayrollWeek): { title: string; detail: string } {
  if (!isClosed)
    return { title: "This week isn't over", detail: 'You can build its batch from Monday on.' };
  if (!preview.needsBuild)
    return {
      title: 'The batch is up to date',
      detail: 'All decided hours are invoiced and in payouts.',
    };
  const invoices =
    preview.invoiceCount === 0
      ? 'no new invoices'
      : `${formatCount(preview.invoiceCount, 'new invoice')} for ${formatMoney(preview.invoiceTotalCents)}`;
  return {
    title: 'Ready to build',
    detail: `${formatCount(preview.payoutCount, 'payout')} and ${invoices}.`,
  };
}

export function BatchCard({ week }: { week: PayrollWeek }): ReactElement {
  const buildBatch = useBuildPayrollBatch();
  const unpaidPayouts = listUnpaidPayouts(week.trainees);
  const hasPayouts = week.trainees.some(({ payouts }) => payouts.length > 0);
  const canBuild = week.isClosed && week.preview.needsBuild;
  return (
    <Card isHighlighted={canBuild}>
      <CardHeading {...describeBatch(week)} />
      {canBuild && (
        <Button
          label="Build batch"
          requiresConnection
          onPress={() => buildBatch({ weekStart: week.weekStart })}
        />
      )}
      {hasPayouts && (
        <Grid gap={8}>
          <Button
            variant="tinted"
            icon="download-outline"
            label="Export CSV"
            requiresConnection
            onPress={() => shareFile(week.csv)}
          />
          {unpaidPayouts.length > 0 && (
            <MarkPaidButton variant="filled" label="Mark all paid" payouts={unpaidPayouts} />
          )}
        </Grid>
      )}
    </Card>
  );
}
