import { formatCount } from '@wirehand/core';
import pg from 'pg';
import { CREATE_SCHEMA_SQL } from './address-point.ts';
import { getStreetKey } from './address-words.ts';
import { parseAddressRow } from './parse-address-row.ts';
import { AddressFileError, readAddressFile } from './read-address-file.ts';

const BATCH_SIZE = 10_000;

export interface LoadReport {
  rowCount: number;
  /** Rows for the units of one building count as one address. */
  addressCount: number;
  skippedRows: Map<string, { rowCount: number; firstLineNumber: number }>;
}

const COLUMNS = 'number, suffix, street_key, street, city, zip, lat, lng';

const STAGE_BATCH_SQL = `
  INSERT INTO staged_points (${COLUMNS})
  SELECT ${COLUMNS} FROM json_populate_recordset(NULL::staged_points, $1)`;

const INSERT_ADDRESSES_SQL = `
  INSERT INTO gazetteer.address_points (source, ${COLUMNS})
  SELECT DISTINCT ON (number, street_key, suffix, street, city, zip) $1, ${COLUMNS}
  FROM staged_points ORDER BY number, street_key, suffix, street, city, zip, row_index`;

const INSERT_STREETS_SQL = `
  INSERT INTO gazetteer.address_points (source, ${COLUMNS})
  SELECT $1, '', '', street_key, street, city, zip, avg(lat), avg(lng)
  FROM staged_points GROUP BY street_key, street, city, zip`;

async function stageFile(
  client: pg.Client,
  filePath: string,
  onProgress: (rowCount: number) => void,
): Promise<LoadReport> {
  const report: LoadReport = { rowCount: 0, addressCount: 0, skippedRows: new Map() };
  let batch: object[] = [];
  for await (const { lineNumber, cells } of readAddressFile(filePath)) {
    report.rowCount++;
    const point = parseAddressRow(cells);
    if (typeof point === 'string') {
      const skipped = report.skippedRows.get(point) ?? { rowCount: 0, firstLineNumber: lineNumber };
      report.skippedRows.set(point, { ...skipped, rowCount: skipped.rowCount + 1 });
    } else {
      batch.push({ ...point, street_key: getStreetKey(point.street) });
    }
    if (report.rowCount % BATCH_SIZE === 0) {
      await client.query(STAGE_BATCH_SQL, [JSON.stringify(batch)]);
      batch = [];
      onProgress(report.rowCount);
    }
  }
  await client.query(STAGE_BATCH_SQL, [JSON.stringify(batch)]);
  return report;
}

export function describeSkippedRows({ skippedRows }: LoadReport): string[] {
  return [...skippedRows].map(
    ([reason, { rowCount, firstLineNumber }]) =>
      `Skipped ${formatCount(rowCount, 'row')}, first at line ${firstLineNumber}: ${reason}.`,
  );
}

/** Replaces the points of `source` with the file's, in one transaction. A failed load changes nothing. */
export async function loadAddressPoints(
  databaseUrl: string,
  { filePath, source }: { filePath: string; source: string },
  onProgress: (rowCount: number) => void,
): Promise<LoadReport> {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(CREATE_SCHEMA_SQL);
    await client.query(`
      BEGIN;
      SELECT pg_advisory_xact_lock(hashtext('gazetteer load'));
      CREATE TEMPORARY TABLE staged_points AS SELECT ${COLUMNS} FROM gazetteer.address_points WITH NO DATA;
      ALTER TABLE staged_points ADD COLUMN row_index serial`);
    const report = await stageFile(client, filePath, onProgress);

    await client.query('DELETE FROM gazetteer.address_points WHERE source = $1', [source]);
    const { rowCount: addressCount } = await client.query(INSERT_ADDRESSES_SQL, [source]);
    if (!addressCount)
      throw new AddressFileError(
        ['The file holds no usable address.', ...describeSkippedRows(report)].join('\n'),
      );
    await client.query(INSERT_STREETS_SQL, [source]);
    await client.query('ANALYZE gazetteer.address_points; COMMIT');
    return { ...report, addressCount };
  } finally {
    // Closing the connection rolls back an uncommitted load.
    await client.end();
  }
}
