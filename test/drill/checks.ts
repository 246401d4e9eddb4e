import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createDatabase, dropDatabase, replaceDatabaseName } from '@wirehand/dev-server/databases';
import { openDatabase } from '@wirehand/server/app/open-database';
import { Invoice } from '@wirehand/server/modules/invoices/invoice.entity';
import { Message } from '@wirehand/server/modules/messages/message.entity';
import { findDiscrepancies } from '@wirehand/server/modules/payroll/reconciliation';
import { Timecard } from '@wirehand/server/modules/timecards/timecard.entity';
import { IsNull, Not } from 'typeorm';
import { forkInstance } from '../support/fork-instance.ts';

export async function checkRecords({ server, cluster }, acknowledgedWrites) {
  assert.equal(cluster.crashCount, 0, 'An instance exited without being killed');
  for (const [entity, where] of acknowledgedWrites) {
    assert.ok(
      await server.manager.existsBy(entity, where),
      `Acknowledged ${entity.name} is missing: ${JSON.stringify(where)}`,
    );
  }
  assert.equal(
    await server.manager.countBy(Timecard, { status: Not('invoiced') }),
    0,
    'A timecard was never invoiced',
  );
  assert.deepEqual(
    await server.manager.query(
      'SELECT assignment_id, work_date FROM timecards GROUP BY 1, 2 HAVING sum(minutes_worked) <> 480',
    ),
    [],
    'A day was billed twice or in part',
  );
  assert.equal(
    await server.manager.maximum(Invoice, 'number'),
    await server.manager.count(Invoice),
    'Invoice numbers have a gap',
  );
  assert.deepEqual(await findDiscrepancies(server.manager, server.adapters.cardProcessor), []);
}

async function readTableChecksums(dataSource) {
  const checksums = {};
  for (const { tableName } of dataSource.entityMetadatas) {
    [checksums[tableName]] = await dataSource.query(
      `SELECT md5(string_agg(md5(row::text), '' ORDER BY md5(row::text))) FROM ${tableName} AS row`,
    );
  }
  return checksums;
}

export async function checkBackup({ server, admin }, smtpUrl) {
  const restoredUrl = replaceDatabaseName(server.databaseUrl, `wirehand_test_${randomUUID()}`);
  await createDatabase(restoredUrl);
  try {
    const dump = execFileSync('pg_dump', ['--format', 'custom', server.databaseUrl], {
      maxBuffer: 2 ** 30,
    });
    execFileSync('pg_restore', ['--no-owner', '--dbname', restoredUrl], { input: dump });
    const restoredDatabase = await openDatabase({
      DATABASE_URL: restoredUrl,
      DATABASE_POOL_SIZE: 4,
    });
    assert.deepEqual(
      await readTableChecksums(restoredDatabase),
      await readTableChecksums(server.manager.dataSource),
    );
    await restoredDatabase.destroy();

    const instance = await forkInstance({ ...server, databaseUrl: restoredUrl }, smtpUrl);
    const { id: messageId, threadId } = await server.manager.findOneBy(Message, {
      imageFileId: Not(IsNull()),
    });
    const [restoredFile, originalFile] = await Promise.all(
      [instance, server].map((source) =>
        source.createClient(admin.token).call('downloadMessageImage', { threadId, messageId }),
      ),
    );
    await instance.kill();
    assert.deepEqual(restoredFile, originalFile);
  } finally {
    await dropDatabase(restoredUrl);
  }
}
