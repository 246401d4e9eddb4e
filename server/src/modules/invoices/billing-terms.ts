export const PAYMENT_TERM_DAYS = 7;
export const RETRY_DELAY_HOURS = 24;
export const ATTEMPT_TIMEOUT_HOURS = 1;
export const FAILURES_THAT_BLOCK_POSTING = 2;
