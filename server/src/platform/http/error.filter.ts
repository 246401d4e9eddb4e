import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import type { FastifyError, FastifyReply } from 'fastify';
import { ApiError, NotFoundError } from './errors.ts';

/** Maps framework errors to the API's error shape. Returns null for unexpected errors. */
function toApiError(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  const { code, message, statusCode } = error as Partial<FastifyError>;
  const fastifyStatus = String(code).startsWith('FST_') ? statusCode : undefined;
  const status = error instanceof HttpException ? error.getStatus() : fastifyStatus;

  if (status === undefined || status >= 500) return null;
  if (status === 404) return new NotFoundError('page');
  if (status === 413) {
    return new ApiError(413, {
      code: 'too_large',
      message: 'This request is too large. The limit is 1 MB.',
    });
  }
  return new ApiError(status, {
    code: 'bad_request',
    message: message ?? 'The request is malformed.',
  });
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const apiError = toApiError(error);
    if (apiError) {
      void reply.status(apiError.statusCode).send(apiError.body);
      return;
    }
    // Only the stack is logged: database errors carry query parameters as properties.
    reply.log.error({ stack: (error as Error).stack }, 'Unhandled request error');
    void reply
      .status(500)
      .send({ code: 'internal_error', message: 'Something went wrong on our side. Try again.' });
  }
}
