import type { LoggerService } from '@nestjs/common';
import type { Logger } from 'pino';

/** Routes Nest's `Logger` to pino. Nest reports its start-up steps through `log`, hence `debug`. */
export function createNestLogger(logger: Logger): LoggerService {
  const createWriter =
    (level: 'debug' | 'warn' | 'error') =>
    (message: unknown, ...details: unknown[]): void => {
      logger[level]({ details }, String(message));
    };
  return {
    debug: createWriter('debug'),
    log: createWriter('debug'),
    warn: createWriter('warn'),
    error: createWriter('error'),
  };
}
