import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MailInbox } from '@wirehand/dev-server/stand-ins/mail-inbox';
import { createImageFile } from '../support/fixtures/files.ts';
import { insertTimecard } from '../support/fixtures/timecards.ts';
import { createWorkingShop, getLastWeekStart } from './workload.ts';

const OUTAGE_MS = 3000;
const TOTAL_KILL_COUNT = 20;

async function waitUntil(isDone) {
  const deadline = Date.now() + 20_000;
  while (!(await isDone())) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${isDone}`);
    await sleep(20);
  }
}

/** Blocks writes to `tableName`, starts the request, and kills its instance in mid-transaction. */
async function killWhileWriting({ server, cluster }, tableName, sendRequest) {
  await server.manager.transaction(async (manager) => {
    await manager.query(`LOCK ${tableName} IN SHARE MODE`);
    sendRequest(cluster.instances[0]).catch(() => undefined);
    await waitUntil(
      async () =>
        (
          await manager.query(
            `SELECT FROM pg_locks WHERE relation = '${tableName}'::regclass AND NOT granted`,
          )
        ).length > 0,
    );
    await cluster.restartInstance(0);
  });
}

/** Kills an instance in a batch, in a charge and in an upload. Returns the charged invoice's id. */
export async function killAtCriticalPoints(context) {
  const { server, admin } = context;
  const { owner, assignment, threadId } = await createWorkingShop(server);
  const weekStart = getLastWeekStart(server);
  const image = await createImageFile();
  await insertTimecard(server, assignment, { workDate: weekStart, status: 'approved' });

  await killWhileWriting(context, 'stored_files', (instance) =>
    instance
      .createClient(owner.token)
      .call('sendImageMessage', { threadId, messageId: randomUUID() }, image),
  );
  await killWhileWriting(context, 'invoice_lines', (instance) =>
    instance.createClient(admin.token).call('buildPayrollBatch', { weekStart }),
  );

  await admin.api.call('buildPayrollBatch', { weekStart });
  const {
    items: [{ id: invoiceId }],
  } = await owner.api.call('listInvoices', {});
  // The receipt is the first notification written, after the processor has charged the card.
  await killWhileWriting(context, 'notifications', (instance) =>
    instance.createClient(owner.token).call('payInvoice', { invoiceId }),
  );
  return invoiceId;
}

export async function injectFaults({ server, cluster }) {
  while (cluster.killCount < TOTAL_KILL_COUNT) {
    await cluster.advanceDays(1);
    await sleep(randomInt(500));
    await cluster.restartInstance(randomInt(2));
  }
  console.log(`Killed an instance ${cluster.killCount} times.`);

  for (let cutCount = 0; cutCount < 5; cutCount++) {
    await cluster.advanceDays(1);
    await server.manager.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()',
    );
    await sleep(1500);
  }
  console.log('Cut all database connections 5 times.');

  const smtpPort = Number(new URL(server.inbox.smtpUrl).port);
  await server.inbox.stop();
  server.processor.isOffline = true;
  await cluster.advanceDays(7);
  await sleep(OUTAGE_MS);
  server.processor.isOffline = false;
  const restartedInbox = new MailInbox();
  await restartedInbox.start(smtpPort);
  await waitUntil(() =>
    restartedInbox.messages.some(({ subject }) => subject.endsWith('is ready')),
  );
  console.log('Stopped the mail server and the processor. Mail from the outage was delivered.');

  await cluster.advanceDays(15);
  await sleep(OUTAGE_MS);
  console.log('Skipped two Mondays.');
}
