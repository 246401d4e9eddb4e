import type { Geocoder } from '@wirehand/core';

export const FIXED_POSITION = { lat: 37.77319, lng: -122.41371 };

/** Resolves any text to one position in San Francisco. */
export const fixedGeocoder: Geocoder = {
  searchAddresses: (text) =>
    Promise.resolve([
      { label: `${text}, San Francisco, CA 94103`, precision: 'address', ...FIXED_POSITION },
    ]),
};
