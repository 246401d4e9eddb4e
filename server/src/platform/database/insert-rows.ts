import type { EntityManager, EntityTarget, ObjectLiteral } from 'typeorm';

/**
 * Inserts any number of rows with one statement and one parameter, where `manager.insert` would
 * exceed PostgreSQL's 65,535 parameters. The first row's keys select the columns.
 */
export async function insertRows<Row extends ObjectLiteral>(
  manager: EntityManager,
  entity: EntityTarget<Row>,
  rows: Partial<Row>[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const metadata = manager.dataSource.getMetadata(entity);
  const columns = metadata.columns.filter((column) => column.propertyName in firstRow);
  const columnList = columns.map((column) => `"${column.databaseName}"`).join(', ');
  const records = rows.map((row) =>
    Object.fromEntries(columns.map((column) => [column.databaseName, row[column.propertyName]])),
  );
  await manager.query(
    `INSERT INTO "${metadata.tableName}" (${columnList})
     SELECT ${columnList} FROM json_populate_recordset(NULL::"${metadata.tableName}", $1)`,
    [JSON.stringify(records)],
  );
}
