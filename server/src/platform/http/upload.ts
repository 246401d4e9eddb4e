import '@fastify/multipart';
import { createParamDecorator } from '@nestjs/common';
import { UPLOAD_TOO_LARGE_MESSAGE } from '@wirehand/core';
import type { FastifyRequest } from 'fastify';
import { ApiError, InvalidInputError } from './errors.ts';

export interface UploadedFile {
  name: string;
  content: Buffer;
}

/** Injects the file part of a multipart body. It is read only after access has been granted. */
export const Upload = createParamDecorator(
  async (_data: unknown, context): Promise<UploadedFile> => {
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    try {
      const part = request.isMultipart() ? await request.file() : undefined;
      if (part) return { name: part.filename || 'file', content: await part.toBuffer() };
    } catch (error) {
      if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
        throw new ApiError(413, { code: 'too_large', message: UPLOAD_TOO_LARGE_MESSAGE });
      }
      throw new InvalidInputError({ file: 'The upload was cut off. Try again.' });
    }
    throw new InvalidInputError({ file: 'Choose a file.' });
  },
);
