import { Injectable } from '@nestjs/common';
import { addHours } from 'date-fns/addHours';
import { DataSource, type FindOptionsWhere, LessThanOrEqual } from 'typeorm';
import { SYSTEM_ACTOR } from '../../platform/audit/audit.service.ts';
import { ROW_LOCK } from '../../platform/database/query-helpers.ts';
import { processEach } from '../../platform/sweeps/process-each.ts';
import { Sweep } from '../../platform/sweeps/sweep.ts';
import { ignoreProcessorError } from '../../ports/card-processor.ts';
import { ATTEMPT_TIMEOUT_HOURS } from './billing-terms.ts';
import { Invoice } from './invoice.entity.ts';
import { PaymentAttempt } from './payment-attempt.entity.ts';
import { PaymentAttemptsService } from './payment-attempts.service.ts';
import { PaymentSyncService } from './payment-sync.service.ts';

@Injectable()
export class PaymentSweeps {
  constructor(
    private readonly dataSource: DataSource,
    private readonly attempts: PaymentAttemptsService,
    private readonly paymentSync: PaymentSyncService,
  ) {}

  /** Asks the processor about every open attempt, so that a lost reply or webhook costs only a delay. */
  @Sweep('payments')
  async settleOpenAttempts(now: Date): Promise<void> {
    const openAttempts = await this.dataSource.manager.findBy(PaymentAttempt, { status: 'open' });
    await processEach(openAttempts, (attempt) =>
      ignoreProcessorError(this.settleAttempt(attempt, now)),
    );
  }

  @Sweep('payments')
  async retryFailedPayments(now: Date): Promise<void> {
    const where: FindOptionsWhere<Invoice> = { status: 'failed', retryAt: LessThanOrEqual(now) };
    await processEach(await this.dataSource.manager.findBy(Invoice, where), async ({ id }) => {
      const attempt = await this.dataSource.transaction(async (manager) => {
        const invoice = await manager.findOne(Invoice, { where: { ...where, id }, lock: ROW_LOCK });
        return invoice && this.attempts.findOrStartAttempt(manager, invoice, SYSTEM_ACTOR);
      });
      if (attempt) await this.attempts.runAttempt(attempt);
    });
  }

  private async settleAttempt(attempt: PaymentAttempt, now: Date): Promise<void> {
    const intent = await this.paymentSync.syncInvoice(attempt.invoiceId);
    const isUnconfirmed =
      !intent || intent.status === 'unconfirmed' || intent.status === 'needs_authentication';
    const hasTimedOut = addHours(attempt.startedAt, ATTEMPT_TIMEOUT_HOURS) <= now;
    if (isUnconfirmed && hasTimedOut) await this.attempts.cancelAttempt(attempt);
  }
}
