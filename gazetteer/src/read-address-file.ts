import { existsSync } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { CsvError, parse } from 'csv-parse';

/** A problem with the file as a whole. The message names the cause. */
export class AddressFileError extends Error {}

/** The cells of one row under their lowercase column names, or null when the line cannot be parsed. */
export interface SourceRow {
  lineNumber: number;
  cells: Record<string, string | undefined> | null;
}

const REQUIRED_COLUMNS = ['lon', 'lat', 'number', 'street'];

function normalizeHeader(header: string[]): string[] {
  const columns = header.map((name) => name.toLowerCase());
  const missingColumns = REQUIRED_COLUMNS.filter((name) => !columns.includes(name));
  if (missingColumns.length > 0) {
    throw new AddressFileError(
      `The first row must be a comma-separated OpenAddresses header. It lacks ${missingColumns.join(', ').toUpperCase()}.`,
    );
  }
  return columns;
}

async function* readCsvRows(filePath: string): AsyncGenerator<SourceRow> {
  const file = await open(filePath);
  const parser = file.createReadStream().pipe(
    parse({
      bom: true,
      columns: normalizeHeader,
      info: true,
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      record_delimiter: ['\r\n', '\n', '\r'],
    }),
  );
  try {
    for await (const { record, info } of parser as AsyncIterable<{
      record: SourceRow['cells'];
      info: { lines: number; error?: CsvError };
    }>) {
      yield { lineNumber: info.lines, cells: info.error ? null : record };
    }
  } catch (error) {
    throw error instanceof CsvError ? new AddressFileError(error.message) : error;
  } finally {
    await file.close();
  }
}

function parseFeature(line: string): SourceRow['cells'] {
  try {
    const { properties, geometry } = JSON.parse(line) as {
      properties: object;
      geometry: { coordinates: unknown[] };
    };
    const [lon, lat] = geometry.coordinates;
    const entries = Object.entries<unknown>({ ...properties, lon, lat }).filter(
      ([, value]) => value !== null,
    );
    return Object.fromEntries(
      entries.map(([name, value]) => [name.toLowerCase(), String(value).trim()]),
    );
  } catch {
    return null;
  }
}

async function* readGeoJsonRows(filePath: string): AsyncGenerator<SourceRow> {
  const file = await open(filePath);
  let lineNumber = 0;
  for await (const line of file.readLines()) {
    lineNumber++;
    if (line.trim()) yield { lineNumber, cells: parseFeature(line.trim()) };
  }
}

/** Streams the rows of an OpenAddresses CSV or line-delimited GeoJSON file. */
export function readAddressFile(filePath: string): AsyncGenerator<SourceRow> {
  if (!existsSync(filePath)) throw new AddressFileError(`${filePath} does not exist.`);
  const extension = path.extname(filePath).toLowerCase();
  if (extension === '.csv') return readCsvRows(filePath);
  if (['.geojson', '.geojsonl', '.ndjson', '.jsonl'].includes(extension))
    return readGeoJsonRows(filePath);
  throw new AddressFileError(
    `Expected a .csv or line-delimited .geojson file, but got "${extension}".`,
  );
}
