import type { User } from './user.entity.ts';

export const FORMER_MEMBER_NAME = 'Former member';

/** The name that other users see. An admin's email address is never shown to shops. */
export function getDisplayName({
  role,
  name,
  email,
}: Pick<User, 'role' | 'name' | 'email'>): string {
  if (role === 'admin') return name ? `${name} (Wirehand)` : 'Wirehand admin';
  return name ?? email ?? FORMER_MEMBER_NAME;
}
