import { Invoice } from '@wirehand/server/modules/invoices/invoice.entity';
import { insertAdmin } from '../support/fixtures/accounts.ts';
import createTemplateDatabase from '../support/global-setup.ts';
import { startTestServer } from '../support/test-server.ts';
import { checkBackup, checkRecords } from './checks.ts';
import { startCluster } from './cluster.ts';
import { injectFaults, killAtCriticalPoints } from './faults.ts';
import { startWorkload } from './workload.ts';

const DRILL_TIMEOUT_MS = 10 * 60_000;

setTimeout(() => {
  throw new Error(`The drill did not finish within ${DRILL_TIMEOUT_MS} ms`);
}, DRILL_TIMEOUT_MS);

const dropTemplateDatabase = await createTemplateDatabase();
const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const { smtpUrl } = server.inbox;
const cluster = await startCluster(server);
const context = { server, cluster, admin: await insertAdmin(server) };

try {
  const chargedInvoiceId = await killAtCriticalPoints(context);
  const stopWorkload = await startWorkload(server, cluster, context.admin);
  await injectFaults(context).finally(stopWorkload);
  const { acknowledgedWrites, failureCount } = await stopWorkload();

  await cluster.advanceDays(14);
  await cluster.instances[0].runCommand('runSweeps');
  await checkRecords(context, [
    ...acknowledgedWrites,
    [Invoice, { id: chargedInvoiceId, status: 'paid' }],
  ]);
  console.log(
    `All ${acknowledgedWrites.length} acknowledged writes are present and the records reconcile. ${failureCount} requests failed during faults.`,
  );
  await checkBackup(context, smtpUrl);
  console.log('A restored pg_dump matches in every table and serves its files.');
} finally {
  await Promise.all(cluster.instances.map((instance) => instance.kill()));
  await server.stop();
  await dropTemplateDatabase();
}
process.exit(0);
