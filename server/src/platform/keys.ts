import { hkdfSync } from 'node:crypto';

/** Derives an independent 256-bit key from `APP_SECRET` for each purpose. */
export function deriveKey(appSecret: string, purpose: string): Uint8Array<ArrayBuffer> {
  return new Uint8Array(hkdfSync('sha256', appSecret, '', purpose, 32));
}
