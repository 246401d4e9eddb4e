import { Any, type EntityManager, IsNull, Not } from 'typeorm';
import { AuditEntry } from '../../platform/audit/audit-entry.entity.ts';
import { FORMER_MEMBER_NAME } from '../accounts/display-name.ts';
import { Invite } from '../accounts/invite.entity.ts';
import { SignInCode } from '../accounts/sign-in-code.entity.ts';
import { User } from '../accounts/user.entity.ts';
import { deleteFile } from '../files/file-store.ts';
import { Message } from '../messages/message.entity.ts';
import { Thread } from '../messages/thread.entity.ts';
import { Notification } from '../notifications/notification.entity.ts';

/** Erases one person's data. The row stays, anonymous, for the records that refer to it. */
export async function eraseUser(manager: EntityManager, user: User, now: Date): Promise<void> {
  const userId = user.id;
  const contractorId = user.contractorId ?? IsNull();
  const threads = await manager.findBy(Thread, { contractorId });
  const ownMessages = { senderId: userId, threadId: Any(threads.map(({ id }) => id)) };
  for (const message of await manager.findBy(Message, {
    ...ownMessages,
    imageFileId: Not(IsNull()),
  }))
    await deleteFile(manager, message.imageFileId);
  await manager.update(Message, ownMessages, { text: null });

  await manager.delete(Notification, { userId });
  await manager.delete(Notification, { quotedUserId: userId });
  await manager.update(
    AuditEntry,
    { actorUserId: userId },
    { actorName: FORMER_MEMBER_NAME, note: null },
  );

  if (user.email) {
    await manager.update(AuditEntry, { contractorId, note: user.email }, { note: null });
    await manager.delete(Invite, { email: user.email });
    await manager.delete(SignInCode, { email: user.email });
  }
  await manager.update(User, userId, {
    email: null,
    name: null,
    passwordHash: null,
    deletionRequestedAt: null,
    removedAt: user.removedAt ?? now,
  });
}
