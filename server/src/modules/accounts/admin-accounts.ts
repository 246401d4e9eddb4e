// Admins are managed from the command line. No API route grants or revokes the role.
import type { EntityManager } from 'typeorm';
import { ConfigurationError } from '../../platform/settings.ts';
import { User } from './user.entity.ts';

/** Creates an admin, who then signs in by emailed code. Repeating it has no effect. */
export async function createAdmin(
  manager: EntityManager,
  email: string,
  createdAt: Date,
): Promise<void> {
  const existingUser = await manager.findOneBy(User, { email });
  if (!existingUser) await manager.insert(User, { email, role: 'admin', createdAt });
  else if (existingUser.role !== 'admin')
    throw new ConfigurationError(`${email} belongs to a contractor account. Use another address.`);
}

export async function removeAdmin(
  manager: EntityManager,
  email: string,
  removedAt: Date,
): Promise<void> {
  const { affected } = await manager.update(
    User,
    { email, role: 'admin' },
    { email: null, passwordHash: null, removedAt },
  );
  if (!affected) throw new ConfigurationError(`No admin has the address ${email}.`);
}
