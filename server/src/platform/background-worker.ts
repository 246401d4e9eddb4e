import { Inject, Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { run, type Runner, Logger as WorkerLogger } from 'graphile-worker';
import pg from 'pg';
import { type MailJobPayload, MailQueue, SEND_MAIL_TASK } from './mail/mail-queue.ts';
import { SETTINGS, type Settings } from './settings.ts';
import { SweepRunner } from './sweeps/sweep-runner.ts';

// The priority puts sweeps ahead of a backlog of mail.
const SWEEP_CRONTAB = '* * * * * run_sweeps ?max=1&priority=-1';

const logger = new Logger('BackgroundWorker');

export const workerLogger = new WorkerLogger(() => (level: string, message: string): void => {
  if (level === 'error') logger.error(message);
  else if (level === 'warning') logger.warn(message);
});

// graphile-worker's own pool loses its error handler at shutdown, before its connections have closed.
function createWorkerPool(databaseUrl: string): pg.Pool {
  const logError = (error: Error): void => {
    logger.warn(`Database connection failed: ${error.message}`);
  };
  return new pg.Pool({ connectionString: databaseUrl, max: 3 })
    .on('error', logError)
    .on('connect', (client) => client.on('error', logError));
}

/** Delivers queued mail and runs the sweeps once a minute. */
@Injectable()
export class BackgroundWorker implements OnModuleDestroy {
  private readonly pool: pg.Pool;
  private runner: Runner | null = null;
  private isSweeping = false;

  constructor(
    @Inject(SETTINGS) settings: Settings,
    private readonly mailQueue: MailQueue,
    private readonly sweepRunner: SweepRunner,
  ) {
    this.pool = createWorkerPool(settings.DATABASE_URL);
  }

  async start({ shouldScheduleSweeps }: { shouldScheduleSweeps: boolean }): Promise<void> {
    this.runner = await run({
      pgPool: this.pool,
      concurrency: 2,
      noHandleSignals: true,
      logger: workerLogger,
      ...(shouldScheduleSweeps ? { crontab: SWEEP_CRONTAB } : { parsedCronItems: [] }),
      taskList: {
        run_sweeps: () => this.runSweepsUnlessRunning(),
        [SEND_MAIL_TASK]: (payload) => this.mailQueue.deliverMail(payload as MailJobPayload),
      },
    });
  }

  async onModuleDestroy(): Promise<void> {
    await this.runner?.stop();
    await this.pool.end();
  }

  /** Ticks that waited behind a slow run would occupy every worker and hold up the mail. */
  private async runSweepsUnlessRunning(): Promise<void> {
    if (this.isSweeping) return;
    this.isSweeping = true;
    try {
      await this.sweepRunner.runSweeps();
    } finally {
      this.isSweeping = false;
    }
  }
}
