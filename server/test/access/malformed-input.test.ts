import { MAX_JSON_BODY_BYTES, routes } from '@wirehand/core';
import fc from 'fast-check';
import { expect } from 'vitest';
import { it } from '../server-test.ts';
import { ROUTE_TABLE } from './route-table.ts';
import { setUpSharedScenario } from './shared-scenario.ts';

const EDGE_VALUES = [
  undefined,
  null,
  '',
  'a\0b',
  "'; --",
  '%',
  -1,
  1.5,
  2 ** 31,
  1e308,
  true,
  [],
  [null],
  {},
  '0000-01-01',
  '2027-02-30',
  '2099-12-31',
  '24:00',
  'x'.repeat(10_001),
  Buffer.from('["x","y","z"]').toString('base64url'),
];
const RANDOM_VALUES = fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: 20270108, numRuns: 6 });
const ROUTES_WITH_INPUT = ROUTE_TABLE.filter(
  ({ routeName }) => Object.keys(routes[routeName].input.shape).length > 0,
);

const getScenario = setUpSharedScenario();

it.for(ROUTES_WITH_INPUT)(
  'never answers malformed input to $routeName with a server error',
  async ({ routeName, allowedCallers: [callerName = 'owner'] }) => {
    const scenario = await getScenario(routeName);
    const validInput = scenario.createInput(routeName);

    for (const key of Object.keys(validInput)) {
      for (const value of [...EDGE_VALUES, ...RANDOM_VALUES]) {
        const status = await scenario.callRoute(callerName, routeName, {
          ...validInput,
          [key]: value,
        });

        expect(status, `${key} = ${JSON.stringify(value)?.slice(0, 40)}`).toBeLessThan(500);
      }
    }
  },
);

it.for([
  ['invalid JSON', 'application/json', '{"a":', 400],
  ['a JSON array', 'application/json', '[]', 400],
  [
    'a body over 1 MB',
    'application/json',
    JSON.stringify({ name: 'x'.repeat(MAX_JSON_BODY_BYTES) }),
    413,
  ],
  ['an unknown content type', 'application/xml', '<a/>', 415],
])(
  'answers %s in the common error shape',
  async ([, contentType, body, status], { server, owner }) => {
    const response = await fetch(`${server.url}/api/user/name`, {
      method: 'PUT',
      body,
      headers: { authorization: `Bearer ${owner.token}`, 'content-type': contentType },
    });

    expect({ status: response.status, ...(await response.json()) }).toMatchObject({
      status,
      code: expect.any(String),
      message: expect.any(String),
    });
  },
);
