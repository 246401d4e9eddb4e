import {
  appPaths,
  formatDate,
  formatDateTime,
  formatInvoiceNumber,
  formatMoney,
  toSiteDate,
  toSiteTimestamp,
} from '@wirehand/core';
import type { ShopNotification } from '../accounts/audience-notifier.ts';
import type { NotificationContent } from '../notifications/notifier.ts';
import { FAILURES_THAT_BLOCK_POSTING, PAYMENT_TERM_DAYS } from './billing-terms.ts';
import type { Invoice } from './invoice.entity.ts';

function createNotification(
  invoice: Invoice,
  content: Omit<NotificationContent, 'link'>,
): ShopNotification {
  return { ...content, contractorId: invoice.contractorId, link: appPaths.invoice(invoice.id) };
}

export function createIssuedNotification(invoice: Invoice): ShopNotification {
  return createNotification(invoice, {
    category: 'invoices',
    title: `Invoice ${formatInvoiceNumber(invoice.number)} is ready`,
    body: `${formatMoney(invoice.totalCents)} is due within ${PAYMENT_TERM_DAYS} days.`,
  });
}

export function createOverdueNotification(invoice: Invoice): ShopNotification {
  return createNotification(invoice, {
    category: 'invoices',
    title: `Invoice ${formatInvoiceNumber(invoice.number)} is overdue`,
    body: `${formatMoney(invoice.totalCents)} has been unpaid for ${PAYMENT_TERM_DAYS} days.`,
  });
}

export function createReceiptNotification(invoice: Invoice, paidAt: Date): ShopNotification {
  return createNotification(invoice, {
    category: 'invoices',
    title: `Receipt for invoice ${formatInvoiceNumber(invoice.number)}`,
    body: `${invoice.billToName} paid ${formatMoney(invoice.totalCents)} on ${formatDate(toSiteDate(paidAt))}: ${formatMoney(invoice.subtotalCents)} for labor and a ${formatMoney(invoice.feeCents)} service fee. Thank you.`,
  });
}

/** `invoice` carries the failure that was just recorded. */
export function createFailureNotification(invoice: Invoice): ShopNotification {
  const sentences = [invoice.failureReason];
  if (invoice.retryAt)
    sentences.push(
      `We'll try the card on file again on ${formatDateTime(toSiteTimestamp(invoice.retryAt))}.`,
    );
  if (invoice.failureCount >= FAILURES_THAT_BLOCK_POSTING)
    sentences.push('Posting jobs is paused until this invoice is paid.');
  return createNotification(invoice, {
    category: 'payment_failed',
    title: `Payment failed for invoice ${formatInvoiceNumber(invoice.number)}`,
    body: sentences.join(' '),
  });
}
