import { Injectable } from '@nestjs/common';
import { type HistoryEntry, MAX_PAGE_SIZE, toSiteTimestamp } from '@wirehand/core';
import type { EntityManager } from 'typeorm';
import { Clock } from '../../ports/clock.ts';
import { insertRows } from '../database/insert-rows.ts';
import { AuditEntry } from './audit-entry.entity.ts';

/** Satisfied by `UserCaller`, `TraineeCaller` and `SYSTEM_ACTOR`. */
export interface Actor {
  userId?: string;
  displayName: string;
}

export const SYSTEM_ACTOR: Actor = { displayName: 'Wirehand' };

export interface AuditedChange extends Pick<
  AuditEntry,
  'action' | 'subjectId' | 'contractorId' | 'summary'
> {
  note?: string | null;
  /** Defaults to the current time. */
  at?: Date;
}

@Injectable()
export class AuditService {
  constructor(private readonly clock: Clock) {}

  recordChange(manager: EntityManager, actor: Actor, change: AuditedChange): Promise<void> {
    return this.recordChanges(manager, actor, [change]);
  }

  recordChanges(manager: EntityManager, actor: Actor, changes: AuditedChange[]): Promise<void> {
    const defaults = {
      at: this.clock.now(),
      note: null,
      actorUserId: actor.userId ?? null,
      actorName: actor.displayName,
    };
    return insertRows(
      manager,
      AuditEntry,
      changes.map((change) => ({ ...defaults, ...change })),
    );
  }

  /** Returns the subject's latest entries, newest first. The caller checks access to the subject. */
  async listHistory(manager: EntityManager, subjectId: string): Promise<HistoryEntry[]> {
    const entries = await manager.find(AuditEntry, {
      where: { subjectId },
      order: { id: 'DESC' },
      take: MAX_PAGE_SIZE,
    });
    return entries.map(({ id, at, actorName, summary, note }) => ({
      id: String(id),
      at: toSiteTimestamp(at),
      actorName,
      summary,
      note,
    }));
  }
}

/** An update to one record together with the audit entry that describes it. */
export interface RecordChange<Row> extends Pick<AuditedChange, 'action' | 'summary' | 'note'> {
  actor: Actor;
  values: Partial<Row>;
}

export function toAuditSubject(record: {
  id: string;
  contractorId: string;
}): Pick<AuditedChange, 'subjectId' | 'contractorId'> {
  return { subjectId: record.id, contractorId: record.contractorId };
}
