// Plain SQL on purpose: the check must not share logic with the code that it verifies.
import { isDeepStrictEqual } from 'node:util';
import type { InvoiceSettlement, InvoiceStatus } from '@wirehand/core';
import type { EntityManager } from 'typeorm';
import type { CardProcessor } from '../../ports/card-processor.ts';

const LEDGER_CHECKS = [
  `SELECT format('Invoice %s: subtotal is %s cents but its lines sum to %s', number, subtotal_cents, sum(amount_cents)) AS discrepancy
   FROM invoices LEFT JOIN invoice_lines ON invoice_id = id
   GROUP BY id HAVING sum(amount_cents) IS DISTINCT FROM subtotal_cents`,

  `SELECT format('Timecard %s: status is %s but it is on %s invoices', id, status, count(invoice_id)) AS discrepancy
   FROM timecards LEFT JOIN invoice_lines ON timecard_id = id
   GROUP BY id HAVING count(invoice_id) <> (status = 'invoiced')::int`,

  `SELECT format('Timecard %s: amount is %s cents but its invoice line has %s', id, card.amount_cents, line.amount_cents) AS discrepancy
   FROM timecards card JOIN invoice_lines line ON timecard_id = id
   WHERE card.amount_cents <> line.amount_cents`,

  `SELECT format('Timecard %s: minutes from %s are in two payouts', "timecardId", "from") AS discrepancy
   FROM (
     SELECT covered.*, lag("to") OVER (PARTITION BY "timecardId" ORDER BY "from") AS previous_end
     FROM payouts, jsonb_to_recordset(covered_minutes) AS covered ("timecardId" uuid, "from" int, "to" int)
   ) ranges WHERE "from" < previous_end`,

  `SELECT format('Timecard %s: its paid time overlaps another card of trainee %s', id, trainee_id) AS discrepancy
   FROM (
     SELECT id, trainee_id, paid.start, lag(paid."end") OVER (PARTITION BY trainee_id ORDER BY paid.start) AS previous_end
     FROM timecards, jsonb_to_recordset(paid_intervals) AS paid (start int, "end" int)
   ) intervals WHERE start < previous_end`,
];

interface ChargedInvoice {
  number: number;
  totalCents: number;
  status: InvoiceStatus;
  settlement: InvoiceSettlement | null;
  intentIds: string[];
}

const CHARGED_INVOICES_SQL = `
  SELECT number, total_cents AS "totalCents", invoice.status, settlement,
    array_remove(array_agg(DISTINCT attempt.payment_intent_id), NULL) AS "intentIds"
  FROM invoices invoice LEFT JOIN payment_attempts attempt ON attempt.invoice_id = invoice.id
  WHERE settlement = 'card' OR attempt.id IS NOT NULL
  GROUP BY invoice.id ORDER BY number`;

async function findChargeDiscrepancy(
  invoice: ChargedInvoice,
  processor: CardProcessor,
): Promise<string | null> {
  const actualAmounts: number[] = [];
  for (const intentId of invoice.intentIds)
    actualAmounts.push(...(await processor.listSuccessfulChargeAmounts(intentId)));

  const isChargedOnce = isDeepStrictEqual(actualAmounts, [invoice.totalCents]);
  // A `paying` invoice may have been charged without the result having arrived yet.
  const isValid =
    invoice.settlement === 'card'
      ? isChargedOnce
      : actualAmounts.length === 0 || (invoice.status === 'paying' && isChargedOnce);
  return isValid
    ? null
    : `Invoice ${invoice.number}: ${invoice.totalCents} cents, settlement ${invoice.settlement ?? 'none'}, but the successful charges are [${actualAmounts.join(', ')}]`;
}

/** Cross-checks invoices, timecards, payouts and the processor's charges. Returns one line per fault. */
export async function findDiscrepancies(
  manager: EntityManager,
  processor: CardProcessor,
): Promise<string[]> {
  const discrepancies: string[] = [];
  for (const sql of LEDGER_CHECKS) {
    for (const { discrepancy } of await manager.query<{ discrepancy: string }[]>(sql))
      discrepancies.push(discrepancy);
  }
  for (const invoice of await manager.query<ChargedInvoice[]>(CHARGED_INVOICES_SQL)) {
    const discrepancy = await findChargeDiscrepancy(invoice, processor);
    if (discrepancy) discrepancies.push(discrepancy);
  }
  return discrepancies;
}
