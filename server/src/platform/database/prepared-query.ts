import { createHash } from 'node:crypto';
import type { DataSource, ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { getConnectionPool } from './connection.ts';

export type PreparedQuery<Parameters, Row> = (parameters: Parameters) => Promise<Row[]>;

/**
 * Builds the SQL once and runs it as a named prepared statement, outside any transaction.
 * Reserved for the hottest reads. `parameterNames` lists every `:name` in `builder`.
 */
export function prepareQuery<Parameters extends object, Row extends object>(
  dataSource: DataSource,
  builder: SelectQueryBuilder<ObjectLiteral>,
  parameterNames: (keyof Parameters & string)[],
): PreparedQuery<Parameters, Row> {
  // Binding each parameter to its own name reveals the positional order that TypeORM assigns.
  builder.setParameters(Object.fromEntries(parameterNames.map((name) => [name, name])));
  const [text, orderedNames] = builder.getQueryAndParameters() as [string, (keyof Parameters)[]];
  const name = createHash('sha1').update(text).digest('hex');
  const pool = getConnectionPool(dataSource);

  return async (parameters) => {
    const values = orderedNames.map((parameterName) => parameters[parameterName]);
    const result = await pool.query<Row>({ name, text, values });
    return result.rows;
  };
}
