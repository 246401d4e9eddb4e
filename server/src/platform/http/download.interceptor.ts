import {
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
  StreamableFile,
} from '@nestjs/common';
import type { FileContent } from '@wirehand/core';
import { create as createContentDisposition } from 'content-disposition';
import { map, type Observable } from 'rxjs';

/** Sends a handler's `FileContent` as an attachment. */
export class DownloadInterceptor implements NestInterceptor<FileContent, StreamableFile> {
  intercept(
    _context: ExecutionContext,
    next: CallHandler<FileContent>,
  ): Observable<StreamableFile> {
    return next.handle().pipe(
      map(
        (file) =>
          new StreamableFile(file.content, {
            type: file.contentType,
            disposition: createContentDisposition(file.name),
          }),
      ),
    );
  }
}
