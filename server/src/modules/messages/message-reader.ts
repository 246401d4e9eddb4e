import { Injectable } from '@nestjs/common';
import {
  buildRouteRequest,
  type FileContent,
  type MessageView,
  type Page,
  type ParsedInput,
  routes,
  toSiteTimestamp,
} from '@wirehand/core';
import { DataSource } from 'typeorm';
import { getTenantScope, type UserCaller } from '../../platform/access/caller.ts';
import { mapPage, readPage } from '../../platform/database/pagination.ts';
import { selectColumns } from '../../platform/database/query-helpers.ts';
import { NotFoundError } from '../../platform/http/errors.ts';
import { getDisplayName } from '../accounts/display-name.ts';
import { User } from '../accounts/user.entity.ts';
import { readFileContent } from '../files/file-store.ts';
import { IMAGE_CONTENT_TYPE } from '../files/prepare-upload.ts';
import { Message } from './message.entity.ts';
import { threadRecords } from './thread.entity.ts';

type MessageRow = Omit<Message, 'threadId'> & Pick<User, 'role' | 'name' | 'email'>;

@Injectable()
export class MessageReader {
  constructor(private readonly dataSource: DataSource) {}

  async listMessages(
    caller: UserCaller,
    { threadId, ...pageInput }: ParsedInput<'listMessages'>,
  ): Promise<Page<MessageView>> {
    await threadRecords.find(this.dataSource.manager, { id: threadId, ...getTenantScope(caller) });
    const builder = this.dataSource
      .createQueryBuilder(Message, 'message')
      .innerJoin(User, 'sender', 'sender.id = message.senderId')
      .select(
        selectColumns('message', ['id', 'sequence', 'senderId', 'text', 'imageFileId', 'sentAt']),
      )
      .addSelect(selectColumns('sender', ['role', 'name', 'email']))
      .where({ threadId });
    const page = await readPage<MessageRow>(builder, pageInput, {
      direction: 'DESC',
      key: { 'message.sequence': 'integer' },
    });
    return mapPage(page, (row) => {
      const { url } = buildRouteRequest(routes.downloadMessageImage, {
        threadId,
        messageId: row.id,
      });
      return {
        id: row.id,
        sequence: row.sequence,
        senderId: row.senderId,
        senderName: getDisplayName(row),
        text: row.text,
        image: row.imageFileId ? { url, name: 'Photo.jpg', contentType: IMAGE_CONTENT_TYPE } : null,
        sentAt: toSiteTimestamp(row.sentAt),
      };
    });
  }

  async downloadImage(
    caller: UserCaller,
    { threadId, messageId }: ParsedInput<'downloadMessageImage'>,
  ): Promise<FileContent> {
    const { manager } = this.dataSource;
    await threadRecords.find(manager, { id: threadId, ...getTenantScope(caller) });
    const message = await manager.findOneBy(Message, { id: messageId, threadId });
    if (!message?.imageFileId) throw new NotFoundError('photo');
    return readFileContent(manager, message.imageFileId);
  }
}
