import { Injectable } from '@nestjs/common';
import {
  appPaths,
  canTransition,
  formatDate,
  formatDay,
  formatMoney,
  formatTraineeName,
  type ParsedInput,
  parsePunchSequence,
  type Shift,
  TIMECARD_TRANSITIONS,
  type TimecardResolution,
} from '@wirehand/core';
import { DataSource, type EntityManager, In, IsNull, Not } from 'typeorm';
import type { UserCaller } from '../../platform/access/caller.ts';
import { AuditService } from '../../platform/audit/audit.service.ts';
import { ConflictError, InvalidInputError } from '../../platform/http/errors.ts';
import { Clock } from '../../ports/clock.ts';
import { AudienceNotifier } from '../accounts/audience-notifier.ts';
import { lockAssignment } from '../jobs/job-state.ts';
import { tallyCard, toPunch } from './card-values.ts';
import { ClockEvent } from './clock-event.entity.ts';
import { assertHoursFinal, createDecisionValues } from './decision-rules.ts';
import { toManualPunches } from './manual-shift.ts';
import { RetallyService } from './retally.service.ts';
import { TimecardLog } from './timecard-log.ts';
import { toTimecardHours } from './timecard-views.ts';
import { Timecard, timecardRecords } from './timecard.entity.ts';

const RESOLUTION_SUMMARIES: Record<TimecardResolution, string> = {
  upheld: 'Upheld the hours',
  corrected: 'Corrected the times',
  waived: 'Waived the charge',
  voided: 'Voided the timecard',
};

type ResolutionInput = ParsedInput<'resolveTimecard'>;

/** An admin's changes to recorded time. */
@Injectable()
export class CorrectionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly log: TimecardLog,
    private readonly retally: RetallyService,
    private readonly notifier: AudienceNotifier,
  ) {}

  async enterPunches(
    admin: UserCaller,
    { assignmentId, workDate, reason, ...shift }: ParsedInput<'enterPunches'>,
  ): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const context = await lockAssignment(manager, {
        id: assignmentId,
        acceptedAt: Not(IsNull()),
      });
      if (workDate < context.job.startDate)
        throw new InvalidInputError({
          workDate: `The job starts on ${formatDate(context.job.startDate)}.`,
        });
      const events = await this.insertManualPunches(manager, admin, {
        assignmentId,
        timecardId: null,
        workDate,
        shift,
      });
      await this.retally.retallyAssignment(manager, context);

      const entry = {
        action: 'timecard.punches_entered',
        summary: `Entered punches by hand for ${formatTraineeName(context.trainee)} on ${formatDay(workDate)}`,
        note: reason,
      };
      const cardedEvent = await manager.findOneBy(ClockEvent, {
        id: In(events.map(({ id }) => id)),
        timecardId: Not(IsNull()),
      });
      // An unfinished day has no card yet, so its entry goes to the job's history.
      await this.audit.recordChange(manager, admin, {
        ...entry,
        subjectId: cardedEvent?.timecardId ?? context.job.id,
        contractorId: context.job.contractorId,
      });
    });
  }

  async resolveTimecard(admin: UserCaller, input: ResolutionInput): Promise<void> {
    const { timecardId, resolution, note } = input;
    await this.dataSource.transaction(async (manager) => {
      const { assignmentId } = await timecardRecords.find(manager, { id: timecardId });
      const context = await lockAssignment(manager, { id: assignmentId });
      const card = await timecardRecords.lock(manager, { id: timecardId });
      if (!canTransition(TIMECARD_TRANSITIONS, card.status, 'resolved'))
        throw await this.log.createAlreadyDecidedError(manager, card);
      assertHoursFinal(card, input.version);

      const { values } = await tallyCard(
        manager,
        card,
        await this.selectCountedPunches(manager, admin, card, input),
      );
      const resolvedValues =
        resolution === 'waived' ? { ...values, minutesWorked: 0, amountCents: 0 } : values;
      await manager.update(Timecard, timecardId, {
        ...resolvedValues,
        ...createDecisionValues('resolved', admin.userId, this.clock.now()),
        resolution,
        resolutionNote: note,
        hoursBeforeResolution: toTimecardHours(card),
        version: card.version + 1,
      });
      await this.log.recordChange(manager, admin, [card], {
        action: 'timecard.resolved',
        summary: RESOLUTION_SUMMARIES[resolution],
        note,
      });
      // A further card of the same date bills the remainder, which may just have changed.
      await this.retally.retallyAssignment(manager, context, card.workDate);
      await this.notifier.notifyMembers(manager, [
        {
          contractorId: card.contractorId,
          category: 'timecards',
          title: `Dispute resolved: ${formatTraineeName(context.trainee)}, ${formatDay(card.workDate)}`,
          body: `${RESOLUTION_SUMMARIES[resolution]}. The amount is ${formatMoney(resolvedValues.amountCents)}.`,
          link: appPaths.timecard(timecardId),
        },
      ]);
    });
  }

  /** Applies the resolution to the card's punches and returns those that still count. */
  private async selectCountedPunches(
    manager: EntityManager,
    admin: UserCaller,
    card: Timecard,
    input: ResolutionInput,
  ): Promise<ClockEvent[]> {
    const where = { timecardId: card.id, isSuperseded: false };
    if (input.resolution === 'upheld' || input.resolution === 'waived') {
      const events = await manager.findBy(ClockEvent, where);
      if (events.length === 0 || parsePunchSequence(events.map(toPunch)).problem) {
        throw new ConflictError(
          "These punches don't add up to any hours. Correct the times, or void the timecard.",
        );
      }
      return events;
    }

    await manager.update(ClockEvent, where, { isSuperseded: true });
    if (input.resolution === 'voided') return [];
    if (!input.clockIn) throw new InvalidInputError({ clockIn: 'Choose the clock-in time.' });
    if (!input.clockOut) throw new InvalidInputError({ clockOut: 'Choose the clock-out time.' });
    return this.insertManualPunches(manager, admin, {
      assignmentId: card.assignmentId,
      timecardId: card.id,
      workDate: card.workDate,
      shift: input,
    });
  }

  private insertManualPunches(
    manager: EntityManager,
    admin: UserCaller,
    {
      workDate,
      shift,
      ...owner
    }: Pick<ClockEvent, 'assignmentId' | 'timecardId'> & { workDate: string; shift: Shift },
  ): Promise<ClockEvent[]> {
    const receivedAt = this.clock.now();
    const events = toManualPunches(workDate, shift, receivedAt).map((punch) =>
      manager.create(ClockEvent, { ...punch, ...owner, enteredBy: admin.userId, receivedAt }),
    );
    return manager.save(events);
  }
}
