import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createDatabase,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '@wirehand/dev-server/databases';
import { describeSkippedRows, Gazetteer, loadAddressPoints } from '@wirehand/gazetteer';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

const CSV_HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,POSTCODE';
const CSV_ROWS = [
  '-122.41,37.771,55,09TH ST,,SAN FRANCISCO,94103',
  '-122.41,37.771,55,09TH ST,2,SAN FRANCISCO,94103',
  '-122.42,37.772,100,VAN NESS AVE,,SAN FRANCISCO,94102',
  '-122.42,37.773,100,SOUTH VAN NESS AVE,,SAN FRANCISCO,94103',
  '-119.79,36.731,100,VAN NESS AVE,,,93721',
  '-122.43,37.774,718,HAYES ST,,SAN FRANCISCO,94102',
  '-122.43,37.775,718A,HAYES ST,,SAN FRANCISCO,94102',
];

let databaseUrl;
let directory;
let gazetteer;

function loadLines(lines, fileName = 'county.csv') {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, lines.join('\r\n'));
  return loadAddressPoints(databaseUrl, { filePath, source: 'county' }, () => undefined);
}

beforeAll(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'gazetteer-'));
  databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), `wirehand_test_${randomUUID()}`);
  await createDatabase(databaseUrl);
  gazetteer = await Gazetteer.open(databaseUrl);
});
beforeEach(() => loadLines([CSV_HEADER, ...CSV_ROWS]));
afterAll(async () => {
  await gazetteer.close();
  await dropDatabase(databaseUrl);
  rmSync(directory, { recursive: true });
});

it.each([
  ['55 9th Street', '55 9th St, San Francisco, CA 94103', 'address'],
  ['55 ninth st., suite 200', '55 9th St, San Francisco, CA 94103', 'address'],
  ['100 VAN NESS AV #4, San Francisco, CA', '100 Van Ness Ave, San Francisco, CA 94102', 'address'],
  ['100 s van n', '100 South Van Ness Ave, San Francisco, CA 94103', 'address'],
  ['100 Van Ness Avenue Fresno', '100 Van Ness Ave, Fresno, CA 93721', 'address'],
  ['718 hay', '718 Hayes St, San Francisco, CA 94102', 'address'],
  ['718-A Hayes', '718A Hayes St, San Francisco, CA 94102', 'address'],
  ['9th Street', '9th St, San Francisco, CA 94103', 'street'],
  ['999 Hayes St', 'Hayes St, San Francisco, CA 94102', 'street'],
  ['12 Unknown Rd, CA 95814', 'Sacramento, CA 95814', 'zip'],
  ['718 Hayes St, Los Angeles', 'Los Angeles, CA', 'city'],
  ['sacram', 'Sacramento, CA', 'city'],
])('resolves %j to %s', async (text, label, precision) => {
  expect((await gazetteer.searchAddresses(text, 5))[0]).toMatchObject({ label, precision });
});

it('replaces a source when it is loaded again', async () => {
  const feature = {
    properties: { number: '1', street: 'Elm St', city: null, postcode: '94102' },
    geometry: { coordinates: [-122.42, 37.78] },
  };

  await loadLines([JSON.stringify(feature)], 'county.geojson');

  expect(await gazetteer.searchAddresses('1 Elm', 5)).toMatchObject([{ lat: 37.78 }]);
  expect(await gazetteer.searchAddresses('718 Hayes St', 5)).toEqual([]);
});

it('counts and explains skipped rows', async () => {
  const report = await loadLines([
    CSV_HEADER,
    ...CSV_ROWS,
    '37.77,-122.41,1,ELM ST,,,',
    ',,1,ELM ST,,,',
    ',,2,ELM ST,,,',
  ]);

  expect(describeSkippedRows(report)).toEqual([
    'Skipped 1 row, first at line 9: the position is outside California.',
    'Skipped 2 rows, first at line 10: LAT or LON is not a number.',
  ]);
});

it.each([
  [['X,Y,NUMBER,STREET', CSV_ROWS[0]], 'It lacks LON, LAT'],
  [[CSV_HEADER], 'no usable address'],
  [[CSV_HEADER, CSV_ROWS[0], '-122.4,37.7,1,"ELM'], 'Quote Not Closed'],
])('keeps the earlier data when loading %j fails', async (lines, expectedMessage) => {
  await expect(loadLines(lines)).rejects.toThrow(expectedMessage);

  expect(await gazetteer.searchAddresses('718A Hayes', 5)).toHaveLength(1);
});
