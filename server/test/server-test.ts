import { TIMECARD_FILTERS } from '@wirehand/core';
import { recordFixtures } from '@wirehand/test/record-fixtures';
import { startTestServer } from '@wirehand/test/test-server';
import { extractText } from 'unpdf';
import { it as baseIt } from 'vitest';

/** Vitest's `it`, with a fresh server and database for each test. */
export const it = baseIt.extend({
  server: async ({}, use) => {
    const server = await startTestServer();
    await use(server);
    await server.stop();
  },
  ...recordFixtures,
});

/** Returns all of the caller's timecards, earliest first. */
export async function listAllCards(api) {
  const pages = await Promise.all(
    TIMECARD_FILTERS.map((filter) => api.call('listTimecards', { filter, limit: 100 })),
  );
  return pages
    .flatMap(({ items }) => items)
    .sort((first, second) =>
      `${first.workDate}${first.clockInAt}`.localeCompare(`${second.workDate}${second.clockInAt}`),
    );
}

export async function listNotificationTitles(user, category) {
  const { items } = await user.api.call('listNotifications', {});
  return items.filter((item) => item.category === category).map(({ title }) => title);
}

export async function listAttentionTitles(admin) {
  return (await admin.api.call('listAttention', {})).map(({ title }) => title);
}

export async function countFulfilled(promises) {
  return (await Promise.allSettled(promises)).filter(({ status }) => status === 'fulfilled').length;
}

export async function readPdfText({ content }) {
  return (await extractText(new Uint8Array(content), { mergePages: true })).text;
}
