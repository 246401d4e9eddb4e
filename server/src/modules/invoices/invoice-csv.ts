import { formatInvoiceNumber, type InvoiceJob, toSiteDate } from '@wirehand/core';
import { renderCsv } from '../../platform/documents/csv.ts';
import type { Invoice } from './invoice.entity.ts';

/** One row per timecard, then the subtotal, fee and total. The Type column tells them apart. */
export function renderInvoiceCsv(invoice: Invoice, jobs: InvoiceJob[]): Buffer {
  const invoiceCells = [
    formatInvoiceNumber(invoice.number),
    toSiteDate(invoice.issuedAt),
    invoice.billToName,
  ];
  const createTotalRow = (type: string, cents: number): (string | number)[] => [
    ...invoiceCells,
    type,
    '',
    '',
    '',
    '',
    '',
    '',
    cents / 100,
  ];
  return renderCsv([
    [
      'Invoice',
      'Invoice date',
      'Customer',
      'Type',
      'Job',
      'PO number',
      'Work date',
      'Trainee',
      'Hours',
      'Rate',
      'Amount',
    ],
    ...jobs.flatMap((job) =>
      job.lines.map((line) => [
        ...invoiceCells,
        'Labor',
        job.jobTitle,
        job.poNumber,
        line.workDate,
        line.traineeName,
        line.minutesWorked / 60,
        line.rateCents / 100,
        line.amountCents / 100,
      ]),
    ),
    createTotalRow('Subtotal', invoice.subtotalCents),
    createTotalRow('Service fee', invoice.feeCents),
    createTotalRow('Total', invoice.totalCents),
  ]);
}
