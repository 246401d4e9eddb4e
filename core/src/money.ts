export const FEE_PERCENT = 10;

/** Integer division of a non-negative `dividend`, rounded half up. */
export function divideRoundingHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

export function timecardAmountCents(minutesWorked: number, rateCents: number): number {
  return divideRoundingHalfUp(minutesWorked * rateCents, 60);
}

export interface InvoiceTotals {
  subtotalCents: number;
  feeCents: number;
  totalCents: number;
}

export function invoiceTotals(amountsCents: readonly number[]): InvoiceTotals {
  const subtotalCents = amountsCents.reduce((sum, amountCents) => sum + amountCents, 0);
  const feeCents = divideRoundingHalfUp(subtotalCents * FEE_PERCENT, 100);
  return { subtotalCents, feeCents, totalCents: subtotalCents + feeCents };
}

const DOLLAR_AMOUNT_PATTERN = /^-?(\d+|\d{1,3}(,\d{3})+)?(\.\d{0,2})?$/;

/** Parses typed dollars (`$32.50`, `32.5`, `1,200`) into cents. Returns NaN for any other text. */
export function parseDollars(text: string): number {
  const amount = text.replace(/\$\s*/, '').trim();
  if (!/\d/.test(amount) || !DOLLAR_AMOUNT_PATTERN.test(amount)) return Number.NaN;
  return Math.round(Number(amount.replaceAll(',', '')) * 100);
}
