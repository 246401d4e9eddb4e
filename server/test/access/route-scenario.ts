import { randomUUID } from 'node:crypto';
import { routes, SITE_TIME_ZONE } from '@wirehand/core';
import { ApiResponseError } from '@wirehand/dev-server/api-client';
import { Contractor } from '@wirehand/server/modules/accounts/contractor.entity';
import { AdminAlert } from '@wirehand/server/modules/notifications/admin-alert.entity';
import { createUniqueEmail, insertShop, insertStaff } from '@wirehand/test/fixtures/accounts';
import { insertFullShop } from '@wirehand/test/fixtures/full-shop';
import { createJobInput } from '@wirehand/test/fixtures/jobs';

const TEXT = 'Checked with the site';

const VALID_VALUES = {
  ...createJobInput(),
  code: '123456',
  password: TEXT,
  newPassword: TEXT,
  name: TEXT,
  note: TEXT,
  reason: TEXT,
  reference: TEXT,
  text: TEXT,
  signerName: TEXT,
  legalName: TEXT,
  category: 'jobs',
  isEnabled: false,
  minimumRateCents: 2500,
  safetyCourseUrl: null,
  helpUrl: null,
  supportEmail: null,
  supportPhone: null,
  licenseNo: '123456',
  licenseExpiry: '2031-01-31',
  phone: '4155550134',
  timeZone: SITE_TIME_ZONE,
  firstName: 'Aisha',
  lastInitial: 'K',
  hourlyPayRateCents: 2000,
  eligibility: 'eligible',
  kind: 'id',
  preference: 'requested',
  answer: 'accepted',
  version: 1,
  sequence: 1,
  resolution: 'corrected',
  clockIn: '07:00',
  clockOut: '15:00',
  workDate: '2027-01-04',
  date: '2027-01-06',
  weekStart: '2026-12-28',
  setupId: 'seti_unknown',
  format: 'csv',
  settlement: 'other',
  amountCents: 100,
  payoutIds: [randomUUID()],
  punches: [],
};

/** Creates one shop's records, a client for each kind of caller, and valid input for any route. */
export async function createRouteScenario(server) {
  const { ids, shop, image, ...users } = await insertFullShop(server);
  const removedMember = await insertStaff(server, shop);
  await shop.owner.api.call('removeMember', { userId: removedMember.id });
  const alert = await server.manager.save(AdminAlert, {
    title: TEXT,
    detail: TEXT,
    link: '/',
    createdAt: server.clock.now(),
  });
  const callers = {
    ...users,
    removedMember,
    lockedOwner: shop.owner,
    otherOwner: (await insertShop(server)).owner,
    nobody: { api: server.createClient() },
  };

  const overridesByRoute = {
    deleteDraftJob: { jobId: ids.draftJobId },
    saveJob: { jobId: ids.draftJobId },
    signAgreement: { version: '1' },
    listContractors: { status: undefined },
    listOwnAssignments: { status: undefined },
    sendMessage: { messageId: randomUUID() },
  };

  function createInput(routeName) {
    const values = {
      ...VALID_VALUES,
      ...ids,
      alertId: alert.id,
      email: createUniqueEmail(),
      timecards: [{ timecardId: ids.timecardId, version: 1 }],
      ...overridesByRoute[routeName],
    };
    return Object.fromEntries(
      Object.keys(routes[routeName].input.shape).map((key) => [key, values[key]]),
    );
  }

  /** Also sets the shop's status: suspended for `lockedOwner`, approved for every other caller. */
  async function getCaller(callerName) {
    await server.manager.update(Contractor, shop.id, {
      status: callerName === 'lockedOwner' ? 'suspended' : 'approved',
    });
    return callers[callerName];
  }

  /** Returns the response status, with 200 for any success. */
  async function callRoute(callerName, routeName, input = createInput(routeName)) {
    const { api } = await getCaller(callerName);
    try {
      await api.call(routeName, input, routes[routeName].isUpload ? image : undefined);
      return 200;
    } catch (error) {
      if (error instanceof ApiResponseError) return error.status;
      throw error;
    }
  }
  return { ids, createInput, getCaller, callRoute };
}
