import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { MessageReader } from './message-reader.ts';
import { Message } from './message.entity.ts';
import { MessagesController } from './messages.controller.ts';
import { MessagesService } from './messages.service.ts';
import { ThreadRead } from './thread-read.entity.ts';
import { Thread } from './thread.entity.ts';
import { ThreadsService } from './threads.service.ts';

export const messageEntities = [Message, ThreadRead, Thread];

@Module({
  imports: [AccountsModule],
  controllers: [MessagesController],
  providers: [MessageReader, MessagesService, ThreadsService],
})
export class MessagesModule {}
