import { createTextField, dateField, type Page } from '@wirehand/core';
import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { z } from 'zod';
import { InvalidInputError } from '../http/errors.ts';

const KEY_SCHEMAS = {
  uuid: z.uuid(),
  instant: z.iso.datetime().startsWith('2'),
  date: dateField,
  integer: z.int32(),
  text: createTextField({ maxLength: 200 }),
  boolean: z.boolean(),
};
type KeyType = keyof typeof KEY_SCHEMAS;

/** Decodes a cursor into the sort key that `buildPage` encoded. */
export function decodeCursor(cursor: string, keyTypes: KeyType[]): unknown[] {
  try {
    const values = z
      .array(z.unknown())
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return keyTypes.map((keyType, index) => KEY_SCHEMAS[keyType].parse(values[index]));
  } catch {
    throw new InvalidInputError({ cursor: 'This page is not available. Reload the list.' });
  }
}

/** Builds a page from a query limited to `limit + 1` rows; the extra row signals a next page. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown[],
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url')
      : null,
  };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}

interface SortOrder {
  direction: 'ASC' | 'DESC';
  /** Maps each SQL expression of a unique sort key to its type, most significant first. */
  key: Record<string, KeyType>;
}

/** Reads one keyset-paginated page of the raw rows that `builder` selects. */
export async function readPage<Row>(
  builder: SelectQueryBuilder<ObjectLiteral>,
  { cursor, limit }: { cursor?: string; limit: number },
  { direction, key }: SortOrder,
): Promise<Page<Row>> {
  const expressions = Object.keys(key);
  const aliases = expressions.map((_expression, index) => `sortKey${index}`);
  expressions.forEach((expression, index) =>
    builder.addSelect(`(${expression})`, aliases[index]).addOrderBy(expression, direction),
  );
  if (cursor !== undefined) {
    builder.andWhere(
      `(${expressions.join(', ')}) ${direction === 'ASC' ? '>' : '<'} (:...cursorKey)`,
      { cursorKey: decodeCursor(cursor, Object.values(key)) },
    );
  }

  const rows = await builder.limit(limit + 1).getRawMany<Record<string, unknown>>();
  const page = buildPage(rows, limit, (row) => aliases.map((alias) => row[alias]));
  return mapPage(
    page,
    (row) =>
      Object.fromEntries(Object.entries(row).filter(([name]) => !aliases.includes(name))) as Row,
  );
}
