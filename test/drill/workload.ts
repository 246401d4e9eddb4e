import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { addCalendarDays, getWeekStart, toSiteDate } from '@wirehand/core';
import { saveTestCard } from '@wirehand/dev-server/seed/seed-accounts';
import { runPayroll } from '@wirehand/dev-server/seed/seed-routines';
import { Invoice } from '@wirehand/server/modules/invoices/invoice.entity';
import { Message } from '@wirehand/server/modules/messages/message.entity';
import { ClockEvent } from '@wirehand/server/modules/timecards/clock-event.entity';
import { Timecard } from '@wirehand/server/modules/timecards/timecard.entity';
import { IsNull, Not } from 'typeorm';
import { insertShop } from '../support/fixtures/accounts.ts';
import { createImageFile } from '../support/fixtures/files.ts';
import { insertAssignment, insertJob } from '../support/fixtures/jobs.ts';
import { createPunches, createStandardDay } from '../support/fixtures/punches.ts';
import { insertTrainee } from '../support/fixtures/trainees.ts';

const SHOP_COUNT = 4;

export async function createWorkingShop(server) {
  const shop = await insertShop(server);
  const trainee = await insertTrainee(server);
  const job = await insertJob(server, shop, {
    status: 'filled',
    filledSeatCount: 1,
    endDate: '2027-12-31',
  });
  await saveTestCard(server.processor, shop.owner.api, 'pm_card_visa');
  const { id: threadId } = await shop.owner.api.call('openThread', { contractorId: shop.id });
  return {
    owner: shop.owner,
    trainee,
    threadId,
    assignment: await insertAssignment(server, job, trainee),
  };
}

export function getLastWeekStart(server) {
  return addCalendarDays(getWeekStart(toSiteDate(server.clock.now())), -7);
}

/**
 * Runs a mix of writes against both instances until `stop` is called. Each acknowledged write is
 * recorded as an entity and a condition that a row must match afterwards.
 */
export async function startWorkload(server, cluster, admin) {
  const shops = await Promise.all(
    Array.from({ length: SHOP_COUNT }, () => createWorkingShop(server)),
  );
  const image = await createImageFile({ width: 600, height: 400 });
  const acknowledgedWrites = [];
  const callAs = (user, ...request) =>
    cluster.instances[randomInt(2)].createClient(user.token).call(...request);

  const actions = [
    async function sendShift({ trainee, assignment }) {
      const punches = createPunches(assignment, createStandardDay(toSiteDate(server.clock.now())));
      const { results } = await callAs(trainee, 'sendPunches', { punches });
      for (const [index, { assignmentId, kind, at }] of punches.entries()) {
        if (results[index].result === 'recorded')
          acknowledgedWrites.push([
            ClockEvent,
            { assignmentId, kind, at: new Date(at), timecardId: Not(IsNull()) },
          ]);
      }
    },
    async function approveCard({ owner }) {
      const {
        items: [card],
      } = await callAs(owner, 'listTimecards', {});
      if (!card) return;
      await callAs(owner, 'approveTimecard', { timecardId: card.id, version: card.version });
      acknowledgedWrites.push([
        Timecard,
        { id: card.id, status: 'invoiced', approvedBy: owner.id },
      ]);
    },
    async function sendText({ owner, threadId }) {
      const messageId = randomUUID();
      await callAs(owner, 'sendMessage', { threadId, messageId, text: 'Hello' });
      acknowledgedWrites.push([Message, { id: messageId }]);
    },
    async function sendImage({ owner, threadId }) {
      const messageId = randomUUID();
      await callAs(owner, 'sendImageMessage', { threadId, messageId }, image);
      acknowledgedWrites.push([Message, { id: messageId, imageFileId: Not(IsNull()) }]);
    },
    async function payInvoice({ owner }) {
      const {
        items: [invoice],
      } = await callAs(owner, 'listInvoices', { filter: 'unpaid' });
      if (!invoice) return;
      const { status } = await callAs(owner, 'payInvoice', { invoiceId: invoice.id });
      if (status === 'paid') acknowledgedWrites.push([Invoice, { id: invoice.id, status }]);
    },
    () => runPayroll({ call: (...request) => callAs(admin, ...request) }, getLastWeekStart(server)),
    () => cluster.instances[randomInt(2)].runCommand('runSweeps'),
  ];

  let isRunning = true;
  let failureCount = 0;
  const loops = shops.map(async (shop) => {
    while (isRunning) {
      await actions[randomInt(actions.length)](shop).catch(() => failureCount++);
      await sleep(20);
    }
  });

  return async function stopWorkload() {
    isRunning = false;
    await Promise.all(loops);
    return { acknowledgedWrites, failureCount };
  };
}
