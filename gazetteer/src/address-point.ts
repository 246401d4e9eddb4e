/** One row of `gazetteer.address_points`. An empty `number` marks the center of a street. */
export interface AddressPoint {
  number: string;
  /** What follows the digits of the house number, such as `A` or ` 1/2`. */
  suffix: string;
  street: string;
  city: string;
  zip: string;
  lat: number;
  lng: number;
}

/** The table holds only data derived from the operator's files, so it lives outside the server's migrations. */
export const CREATE_SCHEMA_SQL = `
  SELECT pg_advisory_xact_lock(hashtext('gazetteer schema'));
  DO $$ BEGIN
    IF to_regclass('gazetteer.address_points') IS NULL THEN
      CREATE SCHEMA IF NOT EXISTS gazetteer;
      CREATE TABLE gazetteer.address_points (
        source text NOT NULL,
        number text COLLATE "C" NOT NULL,
        suffix text NOT NULL,
        street_key text COLLATE "C" NOT NULL,
        street text NOT NULL,
        city text NOT NULL,
        zip text NOT NULL,
        lat double precision NOT NULL,
        lng double precision NOT NULL
      );
      CREATE INDEX ON gazetteer.address_points (number, street_key);
    END IF;
  END $$`;
