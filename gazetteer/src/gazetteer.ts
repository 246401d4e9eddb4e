import { type AddressMatch, type Geocoder, groupBy } from '@wirehand/core';
import pg from 'pg';
import { type AddressPoint, CREATE_SCHEMA_SQL } from './address-point.ts';
import { parseAddressQuery } from './address-query.ts';
import { getStreetKey, toCanonicalWord } from './address-words.ts';
import { searchLocalities } from './localities.ts';
import { type PointScore, scorePoint } from './score-point.ts';

/** A house letter and a direction can precede the word that a street is indexed under. */
const STREET_KEY_POSITIONS = 3;

// The index narrows by house number and street key. The ordering is a coarse cut before `scorePoint`.
const CANDIDATES_SQL = `
  SELECT number, suffix, street, city, zip, lat, lng
  FROM (
    SELECT * FROM gazetteer.address_points
    WHERE number = $1 AND (street_key = ANY ($2) OR street_key LIKE $3)
    LIMIT 2000
  ) AS point
  ORDER BY (
    SELECT count(*) FROM unnest($4::text[]) AS word
    WHERE strpos(lower(concat(' ', street_key, ' ', street, ' ', city, ' ', zip)), ' ' || word) > 0
  ) DESC, length(street)
  LIMIT 60`;

function toMatch({ number, suffix, street, city, zip, lat, lng }: AddressPoint): AddressMatch {
  const label = [`${number}${suffix} ${street}`.trim(), city, `CA ${zip}`.trim()]
    .filter(Boolean)
    .join(', ');
  return { label, lat, lng, precision: number ? 'address' : 'street' };
}

/** Searches the loaded address points, then the bundled California ZIP codes and cities. */
export class Gazetteer implements Geocoder {
  private constructor(private readonly pool: pg.Pool) {}

  static async open(databaseUrl: string): Promise<Gazetteer> {
    const pool = new pg.Pool({ connectionString: databaseUrl, max: 3, allowExitOnIdle: true });
    // The pool replaces a dropped idle connection by itself; an unhandled event would end the process.
    pool.on('error', () => undefined);
    await pool.query(CREATE_SCHEMA_SQL);
    return new Gazetteer(pool);
  }

  close(): Promise<void> {
    return this.pool.end();
  }

  async searchAddresses(text: string, limit: number): Promise<AddressMatch[]> {
    const { houseNumber, words } = parseAddressQuery(text);
    if (words.length === 0) return [];

    const points = await this.findRankedPoints(houseNumber, words);
    if (houseNumber && !points.some(({ isFullMatch }) => isFullMatch))
      points.push(...(await this.findRankedPoints('', words)));

    const fullMatches = points.filter(({ isFullMatch }) => isFullMatch).map(toMatch);
    const partialMatches = points.filter(({ isFullMatch }) => !isFullMatch).map(toMatch);
    const isAddressFound = fullMatches[0]?.precision === 'address';
    const matches = isAddressFound
      ? fullMatches
      : [...fullMatches, ...searchLocalities(words), ...partialMatches];
    return [...groupBy(matches, (match) => match.label).values()]
      .slice(0, limit)
      .map(([match]) => match);
  }

  private async findRankedPoints(
    houseNumber: string,
    words: string[],
  ): Promise<(AddressPoint & PointScore)[]> {
    const keyWords = words.slice(0, STREET_KEY_POSITIONS);
    const { rows } = await this.pool.query<AddressPoint>(CANDIDATES_SQL, [
      houseNumber,
      keyWords.map(toCanonicalWord),
      `${getStreetKey(words.join(' '))}%`,
      words.map(toCanonicalWord),
    ]);
    return rows
      .map((point) => ({ ...point, ...scorePoint(point, words) }))
      .sort((first, second) => second.score - first.score);
  }
}
