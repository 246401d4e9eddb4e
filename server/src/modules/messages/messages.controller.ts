import { Controller } from '@nestjs/common';
import type { FileContent, ParsedInput, RouteOutput } from '@wirehand/core';
import { Caller, type UserCaller } from '../../platform/access/caller.ts';
import { Endpoint, Input } from '../../platform/http/endpoint.ts';
import { Upload, type UploadedFile } from '../../platform/http/upload.ts';
import { MessageReader } from './message-reader.ts';
import { MessagesService } from './messages.service.ts';
import { ThreadsService } from './threads.service.ts';

@Controller()
export class MessagesController {
  constructor(
    private readonly threads: ThreadsService,
    private readonly reader: MessageReader,
    private readonly messages: MessagesService,
  ) {}

  @Endpoint('listThreads')
  listThreads(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'listThreads'>,
  ): Promise<RouteOutput<'listThreads'>> {
    return this.threads.listThreads(caller, input);
  }

  @Endpoint('openThread')
  openThread(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'openThread'>,
  ): Promise<RouteOutput<'openThread'>> {
    return this.threads.openThread(caller, input);
  }

  @Endpoint('getThread')
  getThread(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'getThread'>,
  ): Promise<RouteOutput<'getThread'>> {
    return this.threads.getThread(caller, input.threadId);
  }

  @Endpoint('listMessages')
  listMessages(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'listMessages'>,
  ): Promise<RouteOutput<'listMessages'>> {
    return this.reader.listMessages(caller, input);
  }

  @Endpoint('downloadMessageImage')
  downloadMessageImage(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'downloadMessageImage'>,
  ): Promise<FileContent> {
    return this.reader.downloadImage(caller, input);
  }

  @Endpoint('sendMessage')
  sendMessage(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'sendMessage'>,
  ): Promise<void> {
    return this.messages.sendMessage(caller, input);
  }

  @Endpoint('sendImageMessage')
  sendImageMessage(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'sendImageMessage'>,
    @Upload() upload: UploadedFile,
  ): Promise<void> {
    return this.messages.sendImage(caller, input, upload);
  }

  @Endpoint('markThreadRead')
  markThreadRead(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'markThreadRead'>,
  ): Promise<void> {
    return this.messages.markThreadRead(caller, input);
  }
}
