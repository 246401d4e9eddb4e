import type { DataSource, ObjectLiteral, SelectQueryBuilder } from 'typeorm';

/** Converts `{ alias: 'sql expression' }` into the argument of `QueryBuilder.select`. */
export function toSelection<Row>(expressions: Record<keyof Row, string>): string[] {
  return Object.entries<string>(expressions).map(
    ([alias, expression]) => `${expression} AS "${alias}"`,
  );
}

/** Builds an `ILIKE` pattern that matches `text` literally, anywhere in the value. */
export function toContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** The `lock` find option for lock, check, write. Unlike FOR UPDATE, it lets child rows be inserted. */
export const ROW_LOCK = { mode: 'for_no_key_update' } as const;

/** Selects properties of the entity at `alias` under their own names. */
export function selectColumns(alias: string, propertyNames: readonly string[]): string[] {
  return propertyNames.map((name) => `${alias}.${name} AS "${name}"`);
}

/** Counts the rows of `builder`, stopping at `maxCount` so that the cost is bounded. */
export async function countUpTo(
  builder: SelectQueryBuilder<ObjectLiteral>,
  maxCount: number,
): Promise<number> {
  const [sql, parameters] = builder.select('1').limit(maxCount).getQueryAndParameters();
  const [row] = await builder.dataSource.query<[{ count: number }]>(
    `SELECT count(*) FROM (${sql}) AS bounded`,
    parameters,
  );
  return row.count;
}

/** Starts a query that returns one row of scalar subqueries. */
export function selectExpressions<Row>(
  dataSource: DataSource,
  expressions: Record<keyof Row, string>,
): SelectQueryBuilder<ObjectLiteral> {
  return dataSource
    .createQueryBuilder()
    .fromDummy()
    .select(toSelection(expressions)) as SelectQueryBuilder<ObjectLiteral>;
}
