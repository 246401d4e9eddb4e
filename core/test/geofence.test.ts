import { checkFence, parseCoordinates } from '@wirehand/core';
import { expect, it } from 'vitest';

const SITE = { lat: 37.77319, lng: -122.41371, geofenceM: 150 };

it.each([
  [37.77449, -122.41371, 145, true],
  [37.77459, -122.41371, 156, false],
  [37.77319, -122.41211, 141, true],
  [37.77319, -122.41191, 158, false],
])('measures %d, %d as %i m from the pin', (lat, lng, distanceM, insideFence) => {
  expect(checkFence(SITE, { lat, lng })).toEqual({ distanceM, insideFence });
});

it.each(['37.77, -122.41', '(37.77,-122.41)', '37.77° N, 122.41° W', ' 37.77 −122.41 '])(
  'parses the coordinates %j',
  (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 37.77, lng: -122.41 });
  },
);
