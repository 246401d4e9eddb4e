import { existsSync } from 'node:fs';
import { ConfigurationError } from '../platform/settings.ts';

const ENV_FILE = new URL('../../../.env', import.meta.url);

/** Adds the variables in the project's `.env` file to the environment, which takes precedence. */
export function loadEnvironment(): void {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
}

/** Runs a program's `main` function. A `ConfigurationError` is printed without a stack trace. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  loadEnvironment();
  try {
    await main();
  } catch (error) {
    if (!(error instanceof ConfigurationError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
