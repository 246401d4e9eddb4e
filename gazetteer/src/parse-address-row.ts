import { isNearCalifornia } from '@wirehand/core';
import type { AddressPoint } from './address-point.ts';
import { getStreetKey, toTitleCase } from './address-words.ts';
import { findCityOfZip } from './localities.ts';
import type { SourceRow } from './read-address-file.ts';

const HOUSE_NUMBER_PATTERN = /^0*(\d+)([a-z]|[\s-].*)?$/i;
const UNREADABLE_CHARACTER = /[\0\uFFFD]/;

/** Returns the row's address point, or the reason that it is skipped. */
export function parseAddressRow(cells: SourceRow['cells']): AddressPoint | string {
  if (!cells) return 'the line is malformed, or its cell count differs from the header';
  const { lat, lon, number = '', street = '', city = '', postcode = '' } = cells;
  const position = { lat: Number(lat), lng: Number(lon) };
  const [, digits, suffix = ''] =
    HOUSE_NUMBER_PATTERN.exec(number.replace(/,(?=\d{3})|\.0+$/g, '')) ?? [];

  if (UNREADABLE_CHARACTER.test(number + street + city)) return 'the text is not UTF-8';
  if (!lat || !lon || Number.isNaN(position.lat + position.lng))
    return 'LAT or LON is not a number';
  if (!isNearCalifornia(position)) return 'the position is outside California';
  if (digits === undefined) return 'NUMBER is not a house number';
  if (!getStreetKey(street)) return 'STREET is empty';

  const zip = /^\d{5}/.exec(postcode)?.[0] ?? '';
  return {
    ...position,
    number: digits,
    suffix: suffix.toUpperCase(),
    street: toTitleCase(street),
    city: toTitleCase(city) || (findCityOfZip(zip) ?? ''),
    zip,
  };
}
