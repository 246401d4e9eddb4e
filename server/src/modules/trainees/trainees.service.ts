import { randomBytes, randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  formatDateRange,
  formatMoney,
  type ParsedInput,
  toInstant,
  toSiteDate,
} from '@wirehand/core';
import { DataSource } from 'typeorm';
import type { UserCaller } from '../../platform/access/caller.ts';
import { AuditService, type RecordChange } from '../../platform/audit/audit.service.ts';
import { InvalidInputError } from '../../platform/http/errors.ts';
import { Clock } from '../../ports/clock.ts';
import { TimeOff, timeOffRecords } from './time-off.entity.ts';
import { hashTraineeToken } from './trainee-authenticator.ts';
import { Trainee, traineeRecords } from './trainee.entity.ts';

type TraineeInput = ParsedInput<'createTrainee'>;

function describeVetting({
  eligibility,
  hourlyPayRateCents,
  safetyCourseDoneOn,
}: TraineeInput): string {
  return `Eligibility: ${eligibility}. Wage: ${formatMoney(hourlyPayRateCents)}. Safety course: ${safetyCourseDoneOn ? 'done' : 'not done'}.`;
}

@Injectable()
export class TraineesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly audit: AuditService,
  ) {}

  async createTrainee(admin: UserCaller, input: TraineeInput): Promise<{ id: string }> {
    const id = randomUUID();
    await this.dataSource.transaction(async (manager) => {
      await manager.insert(Trainee, {
        ...this.toColumnValues(input),
        id,
        createdAt: this.clock.now(),
      });
      await this.audit.recordChange(manager, admin, {
        action: 'trainee.created',
        summary: 'Added the trainee',
        note: describeVetting(input),
        subjectId: id,
        contractorId: null,
      });
    });
    return { id };
  }

  updateTrainee(
    admin: UserCaller,
    { traineeId, ...input }: ParsedInput<'updateTrainee'>,
  ): Promise<void> {
    return this.applyChange(traineeId, {
      actor: admin,
      action: 'trainee.updated',
      summary: 'Edited the trainee',
      note: describeVetting(input),
      values: this.toColumnValues(input),
    });
  }

  /** Only the token's hash is stored, so the token can be shown once. */
  async issueToken(admin: UserCaller, traineeId: string): Promise<{ token: string }> {
    const token = `wht_${randomBytes(24).toString('base64url')}`;
    await this.applyChange(traineeId, {
      actor: admin,
      action: 'trainee.token_issued',
      summary: 'Issued a companion app token',
      values: { tokenHash: hashTraineeToken(token) },
    });
    return { token };
  }

  revokeToken(admin: UserCaller, traineeId: string): Promise<void> {
    return this.applyChange(traineeId, {
      actor: admin,
      action: 'trainee.token_revoked',
      summary: 'Revoked the companion app token',
      values: { tokenHash: null },
    });
  }

  async addTimeOff(admin: UserCaller, timeOff: ParsedInput<'addTimeOff'>): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      await traineeRecords.lock(manager, { id: timeOff.traineeId });
      await manager.insert(TimeOff, timeOff);
      await this.audit.recordChange(manager, admin, {
        action: 'trainee.time_off_added',
        summary: `Added time off, ${formatDateRange(timeOff.startDate, timeOff.endDate)}`,
        subjectId: timeOff.traineeId,
        contractorId: null,
      });
    });
  }

  async removeTimeOff(admin: UserCaller, timeOffId: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const { traineeId, startDate, endDate } = await timeOffRecords.lock(manager, {
        id: timeOffId,
      });
      await manager.delete(TimeOff, timeOffId);
      await this.audit.recordChange(manager, admin, {
        action: 'trainee.time_off_removed',
        summary: `Removed time off, ${formatDateRange(startDate, endDate)}`,
        subjectId: traineeId,
        contractorId: null,
      });
    });
  }

  private async applyChange(
    traineeId: string,
    { actor, values, ...entry }: RecordChange<Trainee>,
  ): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      await traineeRecords.lock(manager, { id: traineeId });
      await manager.update(Trainee, traineeId, values);
      await this.audit.recordChange(manager, actor, {
        ...entry,
        subjectId: traineeId,
        contractorId: null,
      });
    });
  }

  private toColumnValues({ safetyCourseDoneOn, ...values }: TraineeInput): Partial<Trainee> {
    if (safetyCourseDoneOn && safetyCourseDoneOn > toSiteDate(this.clock.now())) {
      throw new InvalidInputError({
        safetyCourseDoneOn: "This date hasn't come yet. Leave it empty until the course is done.",
      });
    }
    return {
      ...values,
      safetyCourseDoneAt: safetyCourseDoneOn ? toInstant(safetyCourseDoneOn, '00:00') : null,
    };
  }
}
