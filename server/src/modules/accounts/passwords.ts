import { hash, verify } from '@node-rs/argon2';

/** Hashes with the library's defaults: argon2id, 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  // Equal work for unknown accounts keeps the response time from revealing them.
  await hashPassword(password);
  return false;
}
