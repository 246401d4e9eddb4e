import { Injectable } from '@nestjs/common';
import { type Page, type ParsedInput, type ThreadView, toSiteTimestamp } from '@wirehand/core';
import { DataSource, IsNull, MoreThan, Not, type SelectQueryBuilder } from 'typeorm';
import { assertShopAccess, getTenantScope, type UserCaller } from '../../platform/access/caller.ts';
import { mapPage, readPage } from '../../platform/database/pagination.ts';
import { selectColumns, toSelection } from '../../platform/database/query-helpers.ts';
import { NotFoundError } from '../../platform/http/errors.ts';
import { Clock } from '../../ports/clock.ts';
import { Contractor, contractorRecords } from '../accounts/contractor.entity.ts';
import { Job, jobRecords } from '../jobs/job.entity.ts';
import { Message } from './message.entity.ts';
import { ThreadRead } from './thread-read.entity.ts';
import { Thread, threadRecords } from './thread.entity.ts';

type ThreadRow = Omit<ThreadView, 'lastMessageAt'> & { lastMessageAt: Date };

const PREVIEW_SQL = `CASE WHEN message.image_file_id IS NULL THEN left(message.text, 140) ELSE 'Photo' END`;
const RECENCY_KEY = { 'thread.lastMessageAt': 'instant', 'thread.id': 'uuid' } as const;

function toThreadView(row: ThreadRow): ThreadView {
  return { ...row, lastMessageAt: toSiteTimestamp(row.lastMessageAt) };
}

@Injectable()
export class ThreadsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listThreads(
    caller: UserCaller,
    pageInput: ParsedInput<'listThreads'>,
  ): Promise<Page<ThreadView>> {
    const builder = this.selectThreads(caller).where({
      ...getTenantScope(caller),
      lastSequence: MoreThan(0),
    });
    const key =
      caller.role === 'admin'
        ? { 'thread.isAwaitingAdmin': 'boolean' as const, ...RECENCY_KEY }
        : RECENCY_KEY;
    return mapPage(
      await readPage<ThreadRow>(builder, pageInput, { direction: 'DESC', key }),
      toThreadView,
    );
  }

  async getThread(caller: UserCaller, threadId: string): Promise<ThreadView> {
    const row = await this.selectThreads(caller)
      .where({ id: threadId, ...getTenantScope(caller) })
      .getRawOne<ThreadRow>();
    if (!row) throw new NotFoundError('conversation');
    return toThreadView(row);
  }

  async openThread(
    caller: UserCaller,
    { contractorId, jobId }: ParsedInput<'openThread'>,
  ): Promise<{ id: string }> {
    const { manager } = this.dataSource;
    assertShopAccess(caller, contractorId);
    await contractorRecords.find(manager, { id: contractorId, deletedAt: IsNull() });
    if (jobId) await jobRecords.find(manager, { id: jobId, contractorId, status: Not('draft') });

    const externalChannelId = jobId ? `job:${jobId}` : `support:${contractorId}`;
    await manager
      .createQueryBuilder()
      .insert()
      .into(Thread)
      .values({ contractorId, jobId, externalChannelId, lastMessageAt: this.clock.now() })
      .orIgnore()
      .execute();
    const { id } = await threadRecords.find(manager, { externalChannelId });
    return { id };
  }

  private selectThreads({ userId, role }: UserCaller): SelectQueryBuilder<Thread> {
    const ownReadSequence =
      role === 'admin' ? 'thread.adminReadSequence' : 'coalesce(mark.sequence, 0)';
    return this.dataSource
      .createQueryBuilder(Thread, 'thread')
      .innerJoin(Contractor, 'contractor', 'contractor.id = thread.contractorId')
      .leftJoin(Job, 'job', 'job.id = thread.jobId')
      .leftJoin(
        Message,
        'message',
        'message.threadId = thread.id AND message.sequence = thread.lastSequence',
      )
      .leftJoin(ThreadRead, 'mark', 'mark.threadId = thread.id AND mark.userId = :userId', {
        userId,
      })
      .select(
        selectColumns('thread', [
          'id',
          'contractorId',
          'jobId',
          'lastMessageAt',
          'isAwaitingAdmin',
        ]),
      )
      .addSelect(
        toSelection({
          contractorName: 'contractor.legalName',
          jobTitle: 'job.title',
          preview: PREVIEW_SQL,
          unreadCount: `thread.lastSequence - ${ownReadSequence}`,
          peerReadSequence:
            role === 'admin' ? 'thread.shopReadSequence' : 'thread.adminReadSequence',
        }),
      );
  }
}
