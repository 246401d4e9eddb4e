import { randomUUID } from 'node:crypto';
import { SAMPLE_SHOPS, STAFF_EMAIL } from '@wirehand/dev-server/seed/sample-data';
import { signUp, submitShop } from '@wirehand/dev-server/seed/seed-accounts';
import { createImageFile } from '@wirehand/test/fixtures/files';
import { createJobInput } from '@wirehand/test/fixtures/jobs';
import { expect } from 'vitest';
import { it, readPdfText } from '../server-test.ts';

/** Returns the tables, in any schema, that have a row containing `text`. */
async function findTablesContaining({ manager }, text) {
  const tables = await manager.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const tableNames = [];
  for (const { name } of tables) {
    const rows = await manager.query(`SELECT FROM ${name} AS row WHERE strpos(row::text, $1) > 0`, [
      text,
    ]);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

async function deleteUser(admin, api) {
  const { userId } = await api.call('getSession', {});
  await api.call('requestDeletion', {});
  await admin.api.call('completeDeletion', { userId });
}

it("leaves a shop's email only on its signed agreement, and its phone and files nowhere", async ({
  server,
  admin,
}) => {
  const { api, contractorId } = await submitShop(server, SAMPLE_SHOPS.mission, '2029-01-01');
  await admin.api.call('approveContractor', { contractorId });
  const { phone } = await api.call('getShop', {});
  const contactText = `Reach me at ${phone} or ${SAMPLE_SHOPS.mission.email}`;
  const jobInput = createJobInput({ siteContact: contactText });
  await api.call('saveJob', jobInput);
  await api.call('cancelJob', jobInput);
  await api.call('inviteMember', { email: STAFF_EMAIL });
  await signUp(server, STAFF_EMAIL, 'Sam Ortiz');
  const { id: threadId } = await api.call('openThread', { contractorId });
  await api.call('sendMessage', { threadId, messageId: randomUUID(), text: contactText });
  await api.call(
    'sendImageMessage',
    { threadId, messageId: randomUUID() },
    await createImageFile(),
  );
  const files = await server.manager.query(
    `SELECT encode(content, 'hex') AS hex FROM stored_files`,
  );
  const erasedValues = [phone, STAFF_EMAIL, ...files.map(({ hex }) => hex)];
  for (const value of erasedValues)
    expect(await findTablesContaining(server, value)).not.toEqual([]);

  await deleteUser(admin, api);

  expect(await findTablesContaining(server, SAMPLE_SHOPS.mission.email)).toEqual([
    'public.signatures',
  ]);
  for (const value of erasedValues) expect(await findTablesContaining(server, value)).toEqual([]);
  expect(server.processor.account.state.customers).toEqual([]);
});

it('keeps an unpaid invoice readable after deletion', async ({ admin, owner, job, invoice }) => {
  await admin.api.call('cancelJob', { jobId: job.id });

  await deleteUser(admin, owner.api);

  expect(
    await readPdfText(
      await admin.api.call('downloadInvoice', { invoiceId: invoice.id, format: 'pdf' }),
    ),
  ).toContain('Total $220.00');
});

it('requires open work to be settled and invoiced first', async ({ admin, owner, card }) => {
  await expect(deleteUser(admin, owner.api)).rejects.toThrow('live jobs and open timecards');
  await admin.api.call('cancelJob', { jobId: card.jobId });
  await admin.api.call('approveTimecard', { timecardId: card.id, version: 1 });
  await expect(deleteUser(admin, owner.api)).rejects.toThrow('final invoice');
  await admin.api.call('issueFinalInvoice', { userId: owner.id });

  await deleteUser(admin, owner.api);

  await expect(owner.api.call('getSession', {})).rejects.toMatchObject({ status: 401 });
});

it("erases only the account on a staff member's request", async ({
  server,
  admin,
  owner,
  staff,
}) => {
  await deleteUser(admin, staff.api);

  expect(await findTablesContaining(server, staff.email)).toEqual([]);
  expect((await owner.api.call('getSession', {})).contractor.status).toBe('approved');
});

it('cannot complete a withdrawn request', async ({ admin, owner }) => {
  await owner.api.call('requestDeletion', {});
  await owner.api.call('withdrawDeletion', {});

  await expect(admin.api.call('completeDeletion', { userId: owner.id })).rejects.toMatchObject({
    status: 404,
  });
});
