import { canTransition, type TransitionTable } from '@wirehand/core';
import type { EntityManager, EntityTarget, FindOptionsWhere, ObjectLiteral } from 'typeorm';
import { NotFoundError } from '../http/errors.ts';
import { ROW_LOCK } from './query-helpers.ts';

/** Loads the records of one entity, answering 404 under `recordName` when there is no match. */
export class RecordLoader<Row extends ObjectLiteral> {
  constructor(
    private readonly entity: EntityTarget<Row>,
    private readonly recordName: string,
  ) {}

  async find(manager: EntityManager, where: FindOptionsWhere<Row>): Promise<Row> {
    return this.requireRow(await manager.findOne(this.entity, { where }));
  }

  /** Like `find`, and holds the row's lock until the transaction ends. */
  async lock(manager: EntityManager, where: FindOptionsWhere<Row>): Promise<Row> {
    return this.requireRow(await manager.findOne(this.entity, { where, lock: ROW_LOCK }));
  }

  private requireRow(row: Row | null): Row {
    if (!row) throw new NotFoundError(this.recordName);
    return row;
  }
}

/** Guards a status write whose preconditions the caller has already checked. */
export function assertTransition<Status extends string>(
  table: TransitionTable<Status>,
  from: Status,
  to: Status,
): void {
  if (!canTransition(table, from, to))
    throw new Error(`Illegal status transition from ${from} to ${to}`);
}
