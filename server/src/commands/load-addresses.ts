import path from 'node:path';
import { formatCount } from '@wirehand/core';
import { AddressFileError, describeSkippedRows, loadAddressPoints } from '@wirehand/gazetteer';
import { ConfigurationError } from '../platform/settings.ts';
import { runDatabaseCommand } from './run-database-command.ts';

await runDatabaseCommand(async (_manager, databaseUrl) => {
  const [filePath, sourceName] = process.argv.slice(2);
  if (!filePath)
    throw new ConfigurationError('Usage: npm run load-addresses -- <file> [source name]');
  const source = sourceName ?? path.parse(filePath).name;
  try {
    const report = await loadAddressPoints(databaseUrl, { filePath, source }, (rowCount) => {
      console.error(`Read ${formatCount(rowCount, 'row')}...`);
    });
    for (const line of describeSkippedRows(report)) console.log(line);
    console.log(
      `Loaded ${formatCount(report.addressCount, 'address', 'addresses')} from ${formatCount(report.rowCount, 'row')} as "${source}".`,
    );
  } catch (error) {
    throw error instanceof AddressFileError
      ? new ConfigurationError(`${error.message}\nThe earlier data is unchanged.`)
      : error;
  }
});
