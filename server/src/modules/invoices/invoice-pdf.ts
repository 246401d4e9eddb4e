import {
  addCalendarDays,
  FEE_PERCENT,
  formatDate,
  formatInvoiceNumber,
  formatMoney,
  formatWeek,
  type InvoiceJob,
  toSiteDate,
} from '@wirehand/core';
import {
  PDF_COLORS,
  PDF_CONTENT_WIDTH,
  PDF_MARGIN,
  renderPdf,
} from '../../platform/documents/pdf.ts';
import { PAYMENT_TERM_DAYS } from './billing-terms.ts';
import type { Invoice } from './invoice.entity.ts';

const COLUMNS = [
  { heading: 'Date', offset: 0, width: 100, align: 'left' },
  { heading: 'Trainee', offset: 100, width: 164, align: 'left' },
  { heading: 'Hours', offset: 264, width: 50, align: 'right' },
  { heading: 'Rate', offset: 314, width: 105, align: 'right' },
  { heading: 'Amount', offset: 419, width: 85, align: 'right' },
] as const;
const ROW_HEIGHT = 17;

function hasRoom(document: PDFKit.PDFDocument, rowCount: number): boolean {
  return document.y + rowCount * ROW_HEIGHT <= document.page.height - PDF_MARGIN;
}

function drawRow(document: PDFKit.PDFDocument, cells: readonly string[]): void {
  const top = document.y;
  COLUMNS.forEach(({ offset, width, align }, index) => {
    document.text(cells[index] ?? '', PDF_MARGIN + offset, top, {
      width,
      align,
      height: ROW_HEIGHT,
      ellipsis: true,
    });
  });
  document.x = PDF_MARGIN;
  document.y = top + ROW_HEIGHT;
}

function drawTotalRow(document: PDFKit.PDFDocument, label: string, cents: number): void {
  drawRow(document, ['', '', '', label, formatMoney(cents)]);
}

function drawDivider(document: PDFKit.PDFDocument): void {
  document
    .moveTo(PDF_MARGIN, document.y - 2)
    .lineTo(PDF_MARGIN + PDF_CONTENT_WIDTH, document.y - 2)
    .lineWidth(0.5)
    .stroke(PDF_COLORS.divider);
  document.y += 3;
}

function drawJobHeading(document: PDFKit.PDFDocument, job: InvoiceJob, suffix = ''): void {
  document
    .font('bold')
    .text(`${job.jobTitle}${job.poNumber && ` · PO ${job.poNumber}`}${suffix}`)
    .moveDown(0.3);
  document.font('regular').fillColor(PDF_COLORS.secondary);
  drawRow(
    document,
    COLUMNS.map(({ heading }) => heading),
  );
  document.fillColor(PDF_COLORS.text);
  drawDivider(document);
}

function drawJob(document: PDFKit.PDFDocument, job: InvoiceJob): void {
  document.moveDown();
  if (!hasRoom(document, 6)) document.addPage();
  drawJobHeading(document, job);
  for (const line of job.lines) {
    if (!hasRoom(document, 3)) drawJobHeading(document.addPage(), job, ' (continued)');
    drawRow(document, [
      formatDate(line.workDate),
      line.traineeName,
      (line.minutesWorked / 60).toFixed(2),
      formatMoney(line.rateCents),
      formatMoney(line.amountCents),
    ]);
  }
  drawDivider(document);
  drawTotalRow(document, 'Job total', job.amountCents);
}

function describePaymentState({ issuedAt, paidAt, settlement }: Invoice): string {
  if (!paidAt) return `Due ${formatDate(addCalendarDays(toSiteDate(issuedAt), PAYMENT_TERM_DAYS))}`;
  return `${settlement === 'written_off' ? 'Written off' : 'Paid'} ${formatDate(toSiteDate(paidAt))}`;
}

export function renderInvoicePdf(invoice: Invoice, jobs: InvoiceJob[]): Promise<Buffer> {
  return renderPdf(`Invoice ${formatInvoiceNumber(invoice.number)}`, (document) => {
    document
      .font('bold')
      .text(`${formatMoney(invoice.totalCents)} for ${formatWeek(invoice.weekStart)}`)
      .font('regular');
    document
      .text(`Issued ${formatDate(toSiteDate(invoice.issuedAt))} · ${describePaymentState(invoice)}`)
      .moveDown();
    document.fillColor(PDF_COLORS.secondary).text('Bill to').fillColor(PDF_COLORS.text);
    document.font('bold').text(invoice.billToName).font('regular').text(invoice.billToAddress);

    for (const job of jobs) drawJob(document, job);

    document.moveDown();
    if (!hasRoom(document, 4)) document.addPage();
    drawTotalRow(document, 'Subtotal', invoice.subtotalCents);
    drawTotalRow(document, `Service fee (${FEE_PERCENT}%)`, invoice.feeCents);
    drawTotalRow(document.font('bold').fontSize(12), 'Total', invoice.totalCents);
  });
}
