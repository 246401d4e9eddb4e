import {
  addCalendarDays,
  countDaysBetween,
  getWeekStart,
  toInstant,
  toSiteDate,
} from '@wirehand/core';
import { createAdmin } from '@wirehand/server/modules/accounts/admin-accounts';
import type { ApiClient } from '../api-client.ts';
import type { DevEnvironment } from '../dev-environment.ts';
import { ADMIN_EMAIL, SAMPLE_SHOPS, SAMPLE_TRAINEES, STAFF_EMAIL } from './sample-data.ts';
import { createVettedTrainee, type SeededTrainee, signUp, submitShop } from './seed-accounts.ts';
import { postAndFillJob, sendDayPunches } from './seed-jobs.ts';
import {
  approvePendingCards,
  disputeOldestCard,
  payOpenInvoices,
  runPayroll,
  writeSupportConversation,
} from './seed-routines.ts';

const PAST_WEEK_COUNT = 6;
const MINUTES_PER_DAY = 24 * 60;

interface Participants {
  adminApi: ApiClient;
  missionApi: ApiClient;
  baylineApi: ApiClient;
  trainees: SeededTrainee[];
}

async function createParticipants(
  environment: DevEnvironment,
  today: string,
): Promise<Participants> {
  await createAdmin(environment.manager, ADMIN_EMAIL, environment.clock.now());
  const adminApi = await signUp(environment, ADMIN_EMAIL, 'Alex Kim');
  await adminApi.call('updatePlatformSettings', {
    minimumRateCents: 2500,
    safetyCourseUrl: 'https://www.osha.gov/training/outreach',
    helpUrl: null,
    supportEmail: 'support@wirehand.test',
    supportPhone: '(415) 555-0100',
  });

  const mission = await submitShop(environment, SAMPLE_SHOPS.mission, addCalendarDays(today, 500));
  const bayline = await submitShop(environment, SAMPLE_SHOPS.bayline, addCalendarDays(today, 45));
  const delta = await submitShop(environment, SAMPLE_SHOPS.delta, addCalendarDays(today, -5));
  for (const { contractorId } of [mission, bayline, delta])
    await adminApi.call('approveContractor', { contractorId });
  await mission.api.call('inviteMember', { email: STAFF_EMAIL });
  await signUp(environment, STAFF_EMAIL, 'Sam Ortiz');

  const trainees: SeededTrainee[] = [];
  for (const [index, name] of SAMPLE_TRAINEES.entries()) {
    trainees.push(
      await createVettedTrainee(
        environment,
        adminApi,
        name,
        addCalendarDays(today, 370 - 50 * index),
      ),
    );
  }
  await adminApi.call('createTrainee', {
    firstName: 'Noah',
    lastInitial: 'F',
    eligibility: 'pending',
    hourlyPayRateCents: 2100,
  });
  return { adminApi, missionApi: mission.api, baylineApi: bayline.api, trainees };
}

/** Simulates one week, from posting its jobs on the Friday before to its last shift or `realNow`. */
async function simulateWeek(
  environment: DevEnvironment,
  { adminApi, missionApi, baylineApi, trainees }: Participants,
  weekIndex: number,
  realNow: Date,
): Promise<void> {
  const today = toSiteDate(realNow);
  const weekStart = addCalendarDays(getWeekStart(today), (weekIndex - PAST_WEEK_COUNT) * 7);
  const assignments = [
    ...(await postAndFillJob(adminApi, {
      ownerApi: missionApi,
      siteIndex: weekIndex,
      weekStart,
      trainees: trainees.slice(0, weekIndex % 3 === 1 ? 1 : 2),
    })),
    ...(await postAndFillJob(adminApi, {
      ownerApi: baylineApi,
      siteIndex: weekIndex + 2,
      weekStart,
      trainees: trainees.slice(2, 3),
    })),
  ];

  for (let dayIndex = 0; dayIndex < 5; dayIndex++) {
    const date = addCalendarDays(weekStart, dayIndex);
    const evening = toInstant(date, '17:00');
    await environment.advanceClock(evening < realNow ? evening : realNow, MINUTES_PER_DAY);
    await sendDayPunches(assignments, date, environment.clock.now());
    // The latest cards, invoices and payroll are left open for whoever tries the app.
    if (countDaysBetween(date, today) > 3)
      await Promise.all([missionApi, baylineApi].map(approvePendingCards));
    if (dayIndex === 0 && weekIndex > 0 && weekIndex < PAST_WEEK_COUNT) {
      await runPayroll(adminApi, addCalendarDays(weekStart, -7));
      await Promise.all([missionApi, baylineApi].map(payOpenInvoices));
    }
  }
}

async function addCurrentWork(
  environment: DevEnvironment,
  { adminApi, missionApi, baylineApi, trainees }: Participants,
  today: string,
): Promise<void> {
  const weekStart = getWeekStart(addCalendarDays(today, 9));
  await postAndFillJob(adminApi, {
    ownerApi: missionApi,
    siteIndex: 7,
    weekStart,
    trainees: trainees.slice(3, 4),
    emptySeatCount: 1,
  });
  await postAndFillJob(adminApi, {
    ownerApi: baylineApi,
    siteIndex: 9,
    weekStart,
    trainees: [],
    emptySeatCount: 2,
  });
  for (const api of [adminApi, missionApi, baylineApi]) await api.call('markNotificationsRead', {});
  await disputeOldestCard(missionApi);
  environment.processor.nextFault = 'decline';
  await payOpenInvoices(baylineApi);
  await writeSupportConversation(missionApi, adminApi, (await missionApi.call('getShop', {})).id);

  await submitShop(environment, SAMPLE_SHOPS.pena, addCalendarDays(today, 600));
  const { contractorId } = await submitShop(
    environment,
    SAMPLE_SHOPS.obrien,
    addCalendarDays(today, 300),
  );
  await adminApi.call('requestContractorChanges', {
    contractorId,
    note: "The license file doesn't show the expiry date. Please upload the whole card.",
  });
}

/** Builds six weeks of history through the API, moving the clock up to the present. */
export async function seedDatabase(environment: DevEnvironment): Promise<void> {
  const realNow = new Date();
  const today = toSiteDate(realNow);
  environment.clock.setTime(
    toInstant(addCalendarDays(getWeekStart(today), -PAST_WEEK_COUNT * 7 - 3), '09:00'),
  );

  const participants = await createParticipants(environment, today);
  for (let weekIndex = 0; weekIndex <= PAST_WEEK_COUNT; weekIndex++)
    await simulateWeek(environment, participants, weekIndex, realNow);
  await environment.advanceClock(realNow, MINUTES_PER_DAY);
  environment.clock.offsetMs = 0;
  await addCurrentWork(environment, participants, today);
}
