import { Injectable } from '@nestjs/common';
import { formatTraineeName, type TimecardDetail } from '@wirehand/core';
import { DataSource } from 'typeorm';
import { getTenantScope, type UserCaller } from '../../platform/access/caller.ts';
import { AuditService } from '../../platform/audit/audit.service.ts';
import { Clock } from '../../ports/clock.ts';
import { postedJobRecords } from '../jobs/job.entity.ts';
import { traineeRecords } from '../trainees/trainee.entity.ts';
import { ClockEvent } from './clock-event.entity.ts';
import { canDispute } from './decision-rules.ts';
import { toJobSite, toPunchView, toTimecardSummary } from './timecard-views.ts';
import { timecardRecords } from './timecard.entity.ts';

@Injectable()
export class TimecardDetailReader {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly audit: AuditService,
  ) {}

  async getTimecard(caller: UserCaller, timecardId: string): Promise<TimecardDetail> {
    const { manager } = this.dataSource;
    const card = await timecardRecords.find(manager, { id: timecardId, ...getTenantScope(caller) });
    const job = await postedJobRecords.find(manager, { id: card.jobId });
    const trainee = await traineeRecords.find(manager, { id: card.traineeId });
    const events = await manager.find(ClockEvent, {
      where: { timecardId },
      order: { at: 'ASC', receivedAt: 'ASC' },
    });

    const summary = toTimecardSummary(
      { ...card, jobTitle: job.title, traineeName: formatTraineeName(trainee) },
      this.clock.now(),
    );
    const { resolution: kind, resolutionNote: note, hoursBeforeResolution: hoursBefore } = card;
    return {
      ...summary,
      job: toJobSite(job),
      exactMinutes: card.exactMinutes,
      breakMinutes: card.breakMinutes,
      rateCents: card.rateCents,

      canDispute: canDispute(card, caller.role),
      disputeReason: card.disputeReason,
      resolution:
        card.decidedAt && kind && note && hoursBefore ? { kind, note, hoursBefore } : null,
      punches: events.map(toPunchView),
      history: await this.audit.listHistory(manager, timecardId),
    };
  }
}
