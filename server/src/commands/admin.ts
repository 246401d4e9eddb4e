import { emailField } from '@wirehand/core';
import { z } from 'zod';
import { systemClock } from '../adapters/system-clock.ts';
import { createAdmin, removeAdmin } from '../modules/accounts/admin-accounts.ts';
import { ConfigurationError } from '../platform/settings.ts';
import { runDatabaseCommand } from './run-database-command.ts';

const argumentsSchema = z.tuple([z.enum(['add', 'remove']), emailField]);

await runDatabaseCommand(async (manager) => {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success)
    throw new ConfigurationError('Usage: npm run admin -- add|remove <email>');
  const [action, email] = parsedArguments.data;
  if (action === 'add') {
    await createAdmin(manager, email, systemClock.now());
    console.log(`${email} is an admin and can sign in with an emailed code.`);
  } else {
    await removeAdmin(manager, email, systemClock.now());
    console.log(`${email} is no longer an admin.`);
  }
});
