import { randomUUID } from 'node:crypto';
import { addCalendarDays, getWeekday, type Position, toInstant } from '@wirehand/core';
import { addMinutes } from 'date-fns/addMinutes';
import type { ApiClient } from '../api-client.ts';
import { createShiftPunches } from '../shift-punches.ts';
import { SAMPLE_SITES } from './sample-data.ts';
import type { SeededTrainee } from './seed-accounts.ts';

export interface SeededAssignment extends Position {
  assignmentId: string;
  api: ApiClient;
}

interface JobPlan {
  ownerApi: ApiClient;
  siteIndex: number;
  weekStart: string;
  trainees: SeededTrainee[];
  emptySeatCount?: number;
}

/** Posts a Monday-to-Friday job and fills it with `trainees`. */
export async function postAndFillJob(
  adminApi: ApiClient,
  { ownerApi, siteIndex, weekStart, trainees, emptySeatCount = 0 }: JobPlan,
): Promise<SeededAssignment[]> {
  const site = SAMPLE_SITES[siteIndex % SAMPLE_SITES.length];
  if (!site) throw new Error(`No sample site for siteIndex ${siteIndex}`);
  const jobId = randomUUID();
  await ownerApi.call('saveJob', {
    ...site,
    jobId,
    status: 'open',
    startDate: weekStart,
    endDate: addCalendarDays(weekStart, 4),
    dailyStart: '07:00',
    dailyEnd: '15:30',
    traineesNeeded: trainees.length + emptySeatCount,
    rateCents: 3200 + 150 * (siteIndex % 3),
    ppe: 'Hard hat, safety glasses, gloves, boots',
    siteContact: 'Luis, (415) 555-0188',
    poNumber: String(4400 + siteIndex),
  });

  const assignments: SeededAssignment[] = [];
  for (const { traineeId, api } of trainees) {
    const { assignmentId } = await adminApi.call('offerJob', { jobId, traineeId });
    await api.call('answerOwnOffer', { assignmentId, answer: 'accepted' });
    assignments.push({ assignmentId, api, lat: site.lat, lng: site.lng });
  }
  return assignments;
}

/** Sends the punches of `date` that precede `now`. Some days run long or begin outside the fence. */
export async function sendDayPunches(
  assignments: SeededAssignment[],
  date: string,
  now: Date,
): Promise<void> {
  for (const [index, { assignmentId, api, lat, lng }] of assignments.entries()) {
    const variation = (getWeekday(date) + 2 * index) % 6;
    const clockInAt = addMinutes(toInstant(date, '07:00'), variation - 3);
    const clockOutAt = addMinutes(toInstant(date, '15:30'), variation === 4 ? 75 : variation);
    const punches = createShiftPunches(
      assignmentId,
      { lat: lat + 0.0002 * (index + 1), lng: lng - 0.0001 * variation },
      clockInAt,
      clockOutAt,
    ).map((punch) =>
      variation === 5 && punch.kind === 'in' ? { ...punch, lat: lat + 0.0022 } : punch,
    );
    await api.call('sendPunches', { punches: punches.filter(({ at }) => new Date(at) <= now) });
  }
}
