import { invoiceTotals, parseDollars, timecardAmountCents } from '@wirehand/core';
import { expect, it } from 'vitest';

it.each([
  [15, 2750, 688],
  [465, 2522, 19_546],
  [465, 3000, 23_250],
])('bills %i minutes at %i cents an hour as %i cents', (minutes, rateCents, expectedCents) => {
  expect(timecardAmountCents(minutes, rateCents)).toBe(expectedCents);
});

it.each([
  [[688, 688], 1376, 138, 1514],
  [[19_546], 19_546, 1955, 21_501],
  [[20_000, 20_000], 40_000, 4000, 44_000],
])('totals the amounts %j', (amounts, subtotalCents, feeCents, totalCents) => {
  expect(invoiceTotals(amounts)).toEqual({ subtotalCents, feeCents, totalCents });
});

it.each([
  ['$32.50', 3250],
  ['32.5', 3250],
  [' $ 1,200 ', 120_000],
  ['-$5', -500],
  ['19.99', 1999],
  ['32,50', NaN],
  ['1.234', NaN],
  ['1e2', NaN],
  ['', NaN],
])('parses %j as %d cents', (text, expectedCents) => {
  expect(parseDollars(text)).toBe(expectedCents);
});
