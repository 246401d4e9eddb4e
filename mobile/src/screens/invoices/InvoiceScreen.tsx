import {
  FEE_PERCENT,
  formatDate,
  formatDateTime,
  formatDay,
  formatHours,
  formatInvoiceNumber,
  formatMoney,
  formatWeek,
  type InvoiceDetail,
  type InvoiceJob,
} from '@wirehand/core';
import { type ReactElement, useState } from 'react';
import { shareFile } from '../../api/files';
import { useInvoice } from '../../api/invoices';
import { useHasAccess } from '../../api/session-context';
import { FileViewer } from '../../components/files/FileViewer';
import { HistorySection } from '../../components/HistorySection';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card, RowsCard } from '../../components/ui/Card';
import { CardHeading } from '../../components/ui/CardHeading';
import { CardList } from '../../components/ui/CardList';
import { DialogButton } from '../../components/ui/DialogButton';
import { AmountRow } from '../../components/ui/facts';
import { Column, Grid } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import type { ScreenParams } from '../../navigation/param-lists';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { getInvoicePill } from '../../utils/status-pills';
import { PayFooter, SettleFooter } from './payment-footers';

const COLLAPSED_LINE_COUNT = 10;

function PaymentNotice({ invoice }: { invoice: InvoiceDetail }): ReactElement | null {
  if (invoice.status === 'paying')
    return (
      <Notice
        tone="info"
        message="We're waiting for the bank's answer. The card won't be charged twice."
      />
    );
  if (invoice.status !== 'failed') return null;
  const sentences = [
    invoice.failureReason ?? 'The owner can see why.',
    invoice.retryAt && `We'll try again on ${formatDateTime(invoice.retryAt)}.`,
    invoice.isBlockingPosts && 'Posting jobs is paused until this is paid.',
  ];
  return <Notice tone="bad" title="Payment failed" message={sentences.filter(Boolean).join(' ')} />;
}

function InvoiceTotalsCard({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const dates = [
    `Issued ${formatDate(invoice.issuedAt)}`,
    invoice.paidAt && `settled ${formatDate(invoice.paidAt)}`,
  ];
  return (
    <Card>
      <CardHeading title={invoice.billToName} detail={dates.filter(Boolean).join(', ')}>
        <Pill {...getInvoicePill(invoice)} />
      </CardHeading>
      <AmountRow label="Subtotal" value={formatMoney(invoice.subtotalCents)} />
      <AmountRow label={`Service fee (${FEE_PERCENT}%)`} value={formatMoney(invoice.feeCents)} />
      <AmountRow isTotal label="Total" value={formatMoney(invoice.totalCents)} />
      <Grid minWidth={110} gap={8}>
        <DialogButton icon="document-text-outline" label="PDF">
          {(controls) => <FileViewer {...controls} file={invoice.pdf} />}
        </DialogButton>
        <Button
          variant="tinted"
          icon="download-outline"
          label="CSV"
          requiresConnection
          onPress={() => shareFile(invoice.csv)}
        />
      </Grid>
    </Card>
  );
}

function JobLines({ job }: { job: InvoiceJob }): ReactElement {
  const navigation = useAppNavigation();
  const canOpenTimecards = useHasAccess('activeMemberOrAdmin');
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_LINE_COUNT);
  return (
    <RowsCard>
      <CardHeading title={job.jobTitle} detail={job.poNumber && `PO ${job.poNumber}`}>
        <AppText variant="cardTitle" color="accent">
          {formatMoney(job.amountCents)}
        </AppText>
      </CardHeading>
      {job.lines.slice(0, visibleCount).map(({ timecardId, ...line }) => (
        <ListRow
          key={timecardId}
          title={`${formatDay(line.workDate)} · ${line.traineeName}`}
          detail={`${formatHours(line.minutesWorked)} × ${formatMoney(line.rateCents)}`}
          trailing={<AppText variant="label">{formatMoney(line.amountCents)}</AppText>}
          onPress={
            canOpenTimecards ? () => navigation.navigate('Timecard', { timecardId }) : undefined
          }
        />
      ))}
      {visibleCount < job.lines.length && (
        <Button
          variant="text"
          label={`Show all ${job.lines.length} lines`}
          onPress={() => setVisibleCount(job.lines.length)}
        />
      )}
    </RowsCard>
  );
}

export function InvoiceScreen({ invoiceId }: ScreenParams<'Invoice'>): ReactElement {
  const invoiceQuery = useInvoice({ invoiceId });

  const canPay = useHasAccess('invoicePayer');
  const isAdmin = useHasAccess('admin');
  const { data } = invoiceQuery;
  return (
    <Screen
      title={data ? `Invoice ${formatInvoiceNumber(data.number)}` : 'Invoice'}
      subtitle={data && formatWeek(data.weekStart)}
    >
      <QueryView query={invoiceQuery}>
        {(invoice) => (
          <>
            <CardList
              data={invoice.jobs}
              keyExtractor={({ jobId }) => jobId}
              renderItem={({ item }) => <JobLines job={item} />}
              ListFooterComponent={<HistorySection entries={invoice.history} />}
              ListHeaderComponent={
                <Column>
                  <PaymentNotice invoice={invoice} />
                  <InvoiceTotalsCard invoice={invoice} />
                </Column>
              }
            />
            {invoice.status !== 'paid' && canPay && <PayFooter invoice={invoice} />}
            {invoice.status !== 'paid' && isAdmin && <SettleFooter invoiceId={invoiceId} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
