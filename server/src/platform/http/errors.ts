import type { ErrorBody } from '@wirehand/core';
import type { z } from 'zod';

/** An expected refusal. The app shows `message` to the user unchanged. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

export class InvalidInputError extends ApiError {
  constructor(fieldErrors: Record<string, string>) {
    const [message = 'Check the form and try again.'] = Object.values(fieldErrors);
    super(400, { code: 'invalid_input', message, fieldErrors });
  }
}

export class UnauthenticatedError extends ApiError {
  constructor() {
    super(401, { code: 'unauthenticated', message: 'Sign in to continue.' });
  }
}

export class ForbiddenError extends ApiError {
  constructor(message: string) {
    super(403, { code: 'forbidden', message });
  }
}

/** Also thrown for another shop's record, so that its existence is not revealed. */
export class NotFoundError extends ApiError {
  constructor(recordName: string) {
    super(404, { code: 'not_found', message: `We couldn't find that ${recordName}.` });
  }
}

/** The input is valid, but the record's current state does not allow the action. */
export class ConflictError extends ApiError {
  constructor(message: string) {
    super(409, { code: 'conflict', message });
  }
}

export class ServiceUnavailableError extends ApiError {
  constructor(message: string) {
    super(503, { code: 'service_unavailable', message });
  }
}

/** Validates `value`, throwing the first message for each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fieldErrors: Record<string, string> = {};
  for (const issue of result.error.issues) fieldErrors[issue.path.join('.')] ??= issue.message;
  throw new InvalidInputError(fieldErrors);
}
