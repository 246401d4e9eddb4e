import { SetMetadata } from '@nestjs/common';

/** Stages run in this order, so that a card is auto-approved before its week is invoiced. */
export const SWEEP_STAGES = [
  'accounts',
  'timecards',
  'jobs',
  'invoices',
  'payments',
  'cleanup',
] as const;
export type SweepStage = (typeof SWEEP_STAGES)[number];

export const SWEEP_METADATA = Symbol('Sweep');

/**
 * Marks a provider method `(now: Date) => Promise<void>` as a timed rule. The method processes
 * everything due by `now`, is idempotent, and finds due rows through an index.
 */
export function Sweep(stage: SweepStage): MethodDecorator {
  return SetMetadata(SWEEP_METADATA, stage);
}
