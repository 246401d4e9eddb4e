import { formatCount } from '@wirehand/core';
import { createCardProcessor, stripeSettingsSchema } from '../app/production-settings.ts';
import { findDiscrepancies } from '../modules/payroll/reconciliation.ts';
import { parseSettings } from '../platform/settings.ts';
import { runDatabaseCommand } from './run-database-command.ts';

await runDatabaseCommand(async (manager) => {
  const processor = createCardProcessor(parseSettings(stripeSettingsSchema, process.env));
  const discrepancies = await findDiscrepancies(manager, processor);
  for (const discrepancy of discrepancies) console.log(discrepancy);
  console.log(`Found ${formatCount(discrepancies.length, 'discrepancy', 'discrepancies')}.`);
  if (discrepancies.length > 0) process.exitCode = 1;
});
