import type { DataSource, EntityManager } from 'typeorm';

/** Runs `task` while holding a database-wide lock, which PostgreSQL releases if the process dies. */
export async function runWithAdvisoryLock<Result>(
  dataSource: DataSource,
  lockName: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const queryRunner = dataSource.createQueryRunner();
  try {
    await queryRunner.query('SELECT pg_advisory_lock(hashtext($1))', [lockName]);
    try {
      return await task();
    } finally {
      await queryRunner.query('SELECT pg_advisory_unlock(hashtext($1))', [lockName]);
    }
  } finally {
    await queryRunner.release();
  }
}

/** Takes a database-wide lock that is held until `manager`'s transaction ends. */
export async function acquireTransactionLock(
  manager: EntityManager,
  lockName: string,
): Promise<void> {
  await manager.query('SELECT pg_advisory_xact_lock(hashtext($1))', [lockName]);
}
