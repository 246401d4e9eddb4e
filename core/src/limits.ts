export const MAX_UPLOAD_MEGABYTES = 20;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;
export const UPLOAD_TOO_LARGE_MESSAGE = `This file is too large. The limit is ${MAX_UPLOAD_MEGABYTES} MB.`;
export const MAX_JSON_BODY_BYTES = 1024 * 1024;
export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;
export const MAX_RATE_CENTS = 20_000;
