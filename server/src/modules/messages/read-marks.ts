import type { EntityManager } from 'typeorm';
import type { UserCaller } from '../../platform/access/caller.ts';
import { ThreadRead } from './thread-read.entity.ts';
import { Thread } from './thread.entity.ts';

/** Moves the reader's mark on a locked thread forward to `sequence`. Marks never move back. */
export async function advanceReadMark(
  manager: EntityManager,
  thread: Thread,
  reader: UserCaller,
  sequence: number,
): Promise<void> {
  if (reader.role === 'admin') {
    await manager.update(Thread, thread.id, {
      adminReadSequence: Math.max(sequence, thread.adminReadSequence),
    });
    return;
  }
  const key = { threadId: thread.id, userId: reader.userId };
  const mark = await manager.findOneBy(ThreadRead, key);
  await manager.upsert(ThreadRead, { ...key, sequence: Math.max(sequence, mark?.sequence ?? 0) }, [
    'threadId',
    'userId',
  ]);
  await manager.update(Thread, thread.id, {
    shopReadSequence: Math.max(sequence, thread.shopReadSequence),
  });
}
