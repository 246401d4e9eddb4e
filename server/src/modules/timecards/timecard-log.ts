import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { AuditEntry } from '../../platform/audit/audit-entry.entity.ts';
import {
  type Actor,
  type AuditedChange,
  AuditService,
  toAuditSubject,
} from '../../platform/audit/audit.service.ts';
import { publishEvents } from '../../platform/events/publish-event.ts';
import { ConflictError } from '../../platform/http/errors.ts';
import type { Timecard } from './timecard.entity.ts';

type TimecardIdentity = Pick<Timecard, 'id' | 'contractorId'>;

export function publishTimecardUpdates(
  manager: EntityManager,
  cards: TimecardIdentity[],
): Promise<void> {
  return publishEvents(
    manager,
    cards.map(({ id, contractorId }) => ({
      kind: 'contractor',
      contractorId,
      access: 'activeMemberOrAdmin',
      event: { type: 'timecard.updated', timecardId: id },
    })),
  );
}

@Injectable()
export class TimecardLog {
  constructor(private readonly audit: AuditService) {}

  /** Adds one entry to each card's history and announces the change to connected clients. */
  async recordChange(
    manager: EntityManager,
    actor: Actor,
    cards: TimecardIdentity[],
    entry: Omit<AuditedChange, 'subjectId' | 'contractorId'>,
  ): Promise<void> {
    await this.audit.recordChanges(
      manager,
      actor,
      cards.map((card) => ({ ...entry, ...toAuditSubject(card) })),
    );
    await publishTimecardUpdates(manager, cards);
  }

  /** The refusal for the second of two people who act on one card. It names the first. */
  async createAlreadyDecidedError(manager: EntityManager, card: Timecard): Promise<ConflictError> {
    if (card.status === 'invoiced')
      return new ConflictError('This timecard is already on an invoice.');
    const entry = await manager.findOne(AuditEntry, {
      where: { subjectId: card.id, action: `timecard.${card.status}` },
      order: { id: 'DESC' },
    });
    return new ConflictError(
      entry
        ? `${entry.actorName} already ${card.status} this timecard.`
        : `This timecard is ${card.status}.`,
    );
  }
}
