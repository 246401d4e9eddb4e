import { expect } from '@playwright/test';
import { appPaths } from '@wirehand/core';
import { insertShop } from '../support/fixtures/accounts.ts';
import { createImageFile } from '../support/fixtures/files.ts';
import { insertJob } from '../support/fixtures/jobs.ts';
import { test } from './browser-test.ts';

const MARKUP = '<b>bold</b><img src=x onerror=alert(1)>';

async function sendMessage(app, text) {
  await app.fillFields({ Message: text });
  await app.pressButtons('Send');
  await expect(app.getField('Message')).toHaveValue('');
}

/** The list is inverted, so the newest message comes first in the document. */
function expectMessages(app, textsOldestFirst) {
  return expect(app.page.getByRole('article')).toHaveText(
    textsOldestFirst.toReversed().map((text) => new RegExp(`^${text}`)),
  );
}

test('a chat across two server instances survives a dropped connection', async ({
  server,
  owner,
  admin,
  job,
  openApp,
}) => {
  const ownerApp = await openApp(owner);
  const sockets = [];
  let isSocketBlocked = false;
  await ownerApp.page.routeWebSocket(/socket/, (socket) =>
    isSocketBlocked ? socket.close() : sockets.push(socket, socket.connectToServer()),
  );
  await ownerApp.page.goto(appPaths.job(job.id));
  const adminApp = await openApp(admin, appPaths.messages, {
    baseURL: (await server.startInstance()).url,
  });

  await ownerApp.pressButtons('Message admin');
  await sendMessage(ownerApp, 'First');
  await adminApp.pressButtons(/Panel upgrade.*Unanswered/);
  await sendMessage(adminApp, 'Second');
  await expectMessages(ownerApp, ['First.*Read', 'Second']);

  isSocketBlocked = true;
  for (const socket of sockets) await socket.close();
  await sendMessage(adminApp, 'Third');
  await sendMessage(adminApp, 'Fourth');
  isSocketBlocked = false;

  for (const app of [ownerApp, adminApp])
    await expectMessages(app, ['First', 'Second', 'Third', 'Fourth']);
});

test('markup in a shop name, job title and message stays text', async ({
  server,
  admin,
  openApp,
}) => {
  const job = await insertJob(server, await insertShop(server, { legalName: `Shop ${MARKUP}` }), {
    title: `Job ${MARKUP}`,
  });
  const app = await openApp(admin, appPaths.job(job.id));
  await app.pressButtons('Message shop');

  await sendMessage(app, MARKUP);

  await app.expectTexts(MARKUP, `Shop ${MARKUP}`, `Job ${MARKUP}`);
});

test('a photo opens at full size from its notification', async ({ owner, admin, openApp }) => {
  const ownerApp = await openApp(owner, appPaths.messages);
  await ownerApp.pressButtons('Message support', 'Send a photo');
  await ownerApp.chooseFile(await createImageFile());

  const adminApp = await openApp(admin);
  await adminApp.pressButtons(
    'Notifications, 1 waiting',
    /Message from Dana Reyes/,
    'Open the photo',
  );

  await expect(adminApp.getButton('Zoom in').locator('img')).toHaveJSProperty('naturalWidth', 60);
});

test.describe(() => {
  test.use({ expectsFailedRequests: true });

  test('a send whose reply is lost keeps its text and is not doubled', async ({
    owner,
    openApp,
  }) => {
    const app = await openApp(owner, appPaths.messages);
    await app.pressButtons('Message support');
    await app.page.route(
      '**/api/threads/*/messages/*',
      (route) => route.fetch().then(() => route.abort()),
      { times: 1 },
    );
    await app.fillFields({ Message: 'Only once' });
    await app.pressButtons('Send');
    await app.expectTexts(/^Not sent\./);

    await app.pressButtons('Send');

    await expect(app.getField('Message')).toHaveValue('');
    await expectMessages(app, ['Only once']);
  });
});
