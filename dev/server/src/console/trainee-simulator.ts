import {
  addCalendarDays,
  clampCalendar,
  findFirstWorkDate,
  LIVE_ASSIGNMENT_STATUSES,
  MAX_PAGE_SIZE,
  type Position,
  PUNCH_KINDS,
  type RouteOutput,
  type Schedule,
  toInstant,
  toSiteDate,
  type TraineeSummary,
} from '@wirehand/core';
import { ignoreError } from '@wirehand/server/platform/ignore-error';
import { type ApiClient, ApiResponseError } from '../api-client.ts';
import type { DevEnvironment } from '../dev-environment.ts';
import { createShiftPunches } from '../shift-punches.ts';

export type OwnAssignment = RouteOutput<'listOwnAssignments'>['items'][number];

export const TRAINEE_ACTIONS = [
  'accepted',
  'declined',
  'work_shift',
  'in_outside_fence',
  ...PUNCH_KINDS,
] as const;
export type TraineeAction = (typeof TRAINEE_ACTIONS)[number];

/** About 1.1 km, past the largest fence. */
const OUTSIDE_FENCE_DEGREES = 0.01;

/** Simulates the companion app. Apart from obtaining a token from an admin, it uses only the companion API. */
export class TraineeSimulator {
  constructor(private readonly environment: DevEnvironment) {}

  async listTrainees(): Promise<TraineeSummary[]> {
    const adminApi = await this.environment.createAdminClient();
    return (await adminApi.call('listTrainees', { limit: MAX_PAGE_SIZE })).items;
  }

  /** Issues a new token when the console holds none that works. */
  async listAssignments(traineeId: string): Promise<OwnAssignment[]> {
    const isUnauthenticated = (error: unknown): boolean =>
      error instanceof ApiResponseError && error.status === 401;
    const page = await ignoreError(
      this.createClient(traineeId).call('listOwnAssignments', {}),
      isUnauthenticated,
    );
    if (page) return page.items.filter(({ status }) => LIVE_ASSIGNMENT_STATUSES.includes(status));

    const adminApi = await this.environment.createAdminClient();
    this.environment.state.tokensByTraineeId[traineeId] = (
      await adminApi.call('issueTraineeToken', { traineeId })
    ).token;
    return this.listAssignments(traineeId);
  }

  /** Returns a sentence that describes the result. */
  async performAction(
    traineeId: string,
    assignmentId: string,
    action: TraineeAction,
  ): Promise<string> {
    const assignment = (await this.listAssignments(traineeId)).find(
      ({ id }) => id === assignmentId,
    );
    if (!assignment) return 'That assignment has ended.';
    const api = this.createClient(traineeId);
    if (action === 'accepted' || action === 'declined') {
      await api.call('answerOwnOffer', { assignmentId, answer: action });
      return `Offer ${action}.`;
    }
    const { results } = await api.call('sendPunches', {
      punches: await this.createPunches(api, assignment, action),
    });
    return `Punches: ${results.map(({ result, reason }) => reason ?? result).join(', ') || 'no shift remains'}.`;
  }

  private async createPunches(
    api: ApiClient,
    assignment: OwnAssignment,
    action: Exclude<TraineeAction, 'accepted' | 'declined'>,
  ): Promise<object[]> {
    const job = assignment.job as Schedule & Position;
    const now = this.environment.clock.now();
    const punch = {
      assignmentId: assignment.id,
      at: now.toISOString(),
      lat: job.lat,
      lng: job.lng,
    };
    if (action === 'in_outside_fence')
      return [{ ...punch, kind: 'in', lat: job.lat + OUTSIDE_FENCE_DEGREES }];
    if (action !== 'work_shift') return [{ ...punch, kind: action }];

    const today = toSiteDate(now);
    const startDate = now <= toInstant(today, job.dailyStart) ? today : addCalendarDays(today, 1);
    const workDate = findFirstWorkDate(clampCalendar(job, { startDate }));
    if (!workDate) return [];
    const [clockInAt, clockOutAt] = [
      toInstant(workDate, job.dailyStart),
      toInstant(workDate, job.dailyEnd),
    ];
    const [clockIn, ...laterPunches] = createShiftPunches(
      assignment.id,
      job,
      clockInAt,
      clockOutAt,
    );
    // The clock-in is sent on time, or the shop would get a no-show notice.
    await this.environment.advanceClock(clockInAt);
    await api.call('sendPunches', { punches: [clockIn] });
    await this.environment.advanceClock(clockOutAt);
    return laterPunches;
  }

  private createClient(traineeId: string): ApiClient {
    return this.environment.createClient(this.environment.state.tokensByTraineeId[traineeId]);
  }
}
