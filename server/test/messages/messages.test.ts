import { randomUUID } from 'node:crypto';
import { insertShop } from '@wirehand/test/fixtures/accounts';
import { expect, vi } from 'vitest';
import { it } from '../server-test.ts';

async function sendText(user, contractorId, text, messageId = randomUUID()) {
  const { id: threadId } = await user.api.call('openThread', { contractorId });
  await user.api.call('sendMessage', { threadId, messageId, text });
  return threadId;
}

it('stores a resent message once', async ({ owner, shop }) => {
  const messageId = randomUUID();

  const [threadId] = await Promise.all(
    [1, 2].map(() => sendText(owner, shop.id, 'Hello', messageId)),
  );

  expect((await owner.api.call('listMessages', { threadId })).items).toHaveLength(1);
});

it('keeps an unread count for each member', async ({ owner, staff, admin, shop }) => {
  const threadId = await sendText(admin, shop.id, 'Hello');

  await owner.api.call('markThreadRead', { threadId, sequence: 1 });

  expect(
    await Promise.all([owner, staff].map(({ api }) => api.call('getBadgeCounts', {}))),
  ).toMatchObject([{ messages: 0 }, { messages: 1 }]);
});

it('lists unanswered threads first for admins', async ({ server, owner, admin, shop }) => {
  await sendText(owner, shop.id, 'Older question');
  await server.advanceHours(1);
  await sendText(admin, (await insertShop(server)).id, 'Newer answer');

  expect((await admin.api.call('listThreads', {})).items).toMatchObject([
    { preview: 'Older question' },
    { preview: 'Newer answer' },
  ]);
});

it('escapes markup in emails', async ({ server, owner, admin, shop }) => {
  await sendText(admin, shop.id, '<img src=x onerror=alert(1)>');

  expect((await server.inbox.waitForMail(owner.email, /^Message from/)).html).toContain(
    '&lt;img src=x onerror=alert(1)&gt;',
  );
});

it('does not email a muted category', async ({ server, owner, staff, admin, shop }) => {
  await owner.api.call('setEmailPreference', { category: 'messages', isEnabled: false });

  await sendText(admin, shop.id, 'Hello');

  await expect
    .poll(() => server.manager.query('SELECT FROM graphile_worker.jobs'), { timeout: 20_000 })
    .toEqual([]);
  expect(server.inbox.messages).toMatchObject([{ to: staff.email }]);
});

it('retries an email that could not be sent', async ({ server, owner, admin, shop }) => {
  vi.spyOn(server.adapters.mailer, 'sendMail').mockRejectedValueOnce(
    new Error('Injected SMTP failure'),
  );

  await sendText(admin, shop.id, 'Hello');

  expect((await server.inbox.waitForMail(owner.email, /^Message from/)).text).toContain('Hello');
});
