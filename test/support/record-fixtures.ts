import { insertAdmin, insertShop, insertStaff } from './fixtures/accounts.ts';
import { issueInvoice } from './fixtures/invoices.ts';
import { insertAssignment, insertJob } from './fixtures/jobs.ts';
import { insertTimecard } from './fixtures/timecards.ts';
import { insertTrainee } from './fixtures/trainees.ts';

/** Fixtures for Vitest and Playwright. Each record is created only when a test names it. */
export const recordFixtures = {
  admin: async ({ server }, use) => use(await insertAdmin(server)),
  shop: async ({ server }, use) => use(await insertShop(server)),
  owner: ({ shop }, use) => use(shop.owner),
  staff: async ({ server, shop }, use) => use(await insertStaff(server, shop)),
  trainee: async ({ server }, use) => use(await insertTrainee(server)),
  openJob: async ({ server, shop }, use) =>
    use(await insertJob(server, shop, { startDate: '2027-01-11' })),
  job: async ({ server, shop }, use) =>
    use(await insertJob(server, shop, { status: 'filled', filledSeatCount: 1 })),
  assignment: async ({ server, job, trainee }, use) =>
    use(await insertAssignment(server, job, trainee)),
  card: async ({ server, assignment }, use) => use(await insertTimecard(server, assignment)),
  invoice: async ({ server, shop, assignment }, use) =>
    use(await issueInvoice(server, shop, assignment)),
};
