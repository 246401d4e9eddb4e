import { Injectable } from '@nestjs/common';
import { appPaths, type FileContent, type ParsedInput, type RealtimeEvent } from '@wirehand/core';
import { DataSource, type EntityManager, IsNull } from 'typeorm';
import { getTenantScope, type UserCaller } from '../../platform/access/caller.ts';
import { publishEvents } from '../../platform/events/publish-event.ts';
import { ConflictError, InvalidInputError } from '../../platform/http/errors.ts';
import type { UploadedFile } from '../../platform/http/upload.ts';
import { Clock } from '../../ports/clock.ts';
import { AudienceNotifier } from '../accounts/audience-notifier.ts';
import { saveFile } from '../files/file-store.ts';
import { IMAGE_CONTENT_TYPE, prepareUpload } from '../files/prepare-upload.ts';
import { Notification } from '../notifications/notification.entity.ts';
import type { NotificationContent } from '../notifications/notifier.ts';
import { Message } from './message.entity.ts';
import { advanceReadMark } from './read-marks.ts';
import { Thread, threadRecords } from './thread.entity.ts';

interface OutgoingMessage {
  threadId: string;
  messageId: string;
  text?: string;
  image?: FileContent;
}

function publishThreadEvent(
  manager: EntityManager,
  { contractorId }: Thread,
  event: RealtimeEvent,
): Promise<void> {
  return publishEvents(manager, [{ kind: 'contractor', contractorId, access: 'user', event }]);
}

@Injectable()
export class MessagesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly notifier: AudienceNotifier,
  ) {}

  async sendImage(
    sender: UserCaller,
    input: ParsedInput<'sendImageMessage'>,
    upload: UploadedFile,
  ): Promise<void> {
    const image = await prepareUpload(upload);
    if (image.contentType !== IMAGE_CONTENT_TYPE)
      throw new InvalidInputError({ file: 'Messages can carry photos, but not PDFs.' });
    await this.sendMessage(sender, { ...input, image });
  }

  async sendMessage(
    sender: UserCaller,
    { threadId, messageId, text, image }: OutgoingMessage,
  ): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      // The thread's lock makes sequences commit in order.
      const thread = await threadRecords.lock(manager, { id: threadId, ...getTenantScope(sender) });
      const existingMessage = await manager.findOneBy(Message, { id: messageId });
      if (existingMessage?.threadId === threadId && existingMessage.senderId === sender.userId)
        return;
      if (existingMessage)
        throw new ConflictError("This message couldn't be sent. Write it again.");

      const sentAt = this.clock.now();
      const sequence = thread.lastSequence + 1;
      const imageFileId = image
        ? await saveFile(manager, image, { contractorId: thread.contractorId, createdAt: sentAt })
        : null;
      await manager.insert(Message, {
        id: messageId,
        threadId,
        sequence,
        senderId: sender.userId,
        text,
        imageFileId,
        sentAt,
      });
      await manager.update(Thread, threadId, {
        lastSequence: sequence,
        lastMessageAt: sentAt,
        isAwaitingAdmin: sender.role !== 'admin',
      });
      await advanceReadMark(manager, thread, sender, sequence);
      await publishThreadEvent(manager, thread, { type: 'message.new', threadId, messageId });
      await this.notifyRecipients(manager, thread, sender, text ?? 'Sent a photo.');
    });
  }

  async markThreadRead(
    reader: UserCaller,
    { threadId, sequence }: ParsedInput<'markThreadRead'>,
  ): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const thread = await threadRecords.lock(manager, { id: threadId, ...getTenantScope(reader) });
      await advanceReadMark(manager, thread, reader, Math.min(sequence, thread.lastSequence));
      await manager.update(
        Notification,
        {
          userId: reader.userId,
          category: 'messages',
          link: appPaths.thread(threadId),
          readAt: IsNull(),
        },
        { readAt: this.clock.now() },
      );
      await publishThreadEvent(manager, thread, { type: 'message.read', threadId });
    });
  }

  /** Notifies only for the first unread message, so that a burst of messages sends one email. */
  private async notifyRecipients(
    manager: EntityManager,
    thread: Thread,
    sender: UserCaller,
    body: string,
  ): Promise<void> {
    const isFromAdmin = sender.role === 'admin';
    const recipientReadSequence = isFromAdmin ? thread.shopReadSequence : thread.adminReadSequence;
    if (recipientReadSequence < thread.lastSequence) return;

    const content: NotificationContent = {
      category: 'messages',
      title: `Message from ${sender.displayName}`,
      body,
      link: appPaths.thread(thread.id),
      quotedUserId: sender.userId,
    };
    if (isFromAdmin)
      await this.notifier.notifyMembers(manager, [
        { ...content, contractorId: thread.contractorId },
      ]);
    else await this.notifier.notifyAdmins(manager, content);
  }
}
