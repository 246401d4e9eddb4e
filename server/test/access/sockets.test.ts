import { once } from 'node:events';
import { MAX_SOCKET_FRAME_BYTES, SOCKET_PATH, SOCKET_UNAUTHENTICATED_CODE } from '@wirehand/core';
import { EVENT_CHANNEL, publishEvents } from '@wirehand/server/platform/events/publish-event';
import { expect } from 'vitest';
import WebSocket from 'ws';
import { it } from '../server-test.ts';
import { createRouteScenario } from './route-scenario.ts';

const AUDIENCES = {
  'message.new': ['owner', 'staff', 'admin', 'lockedOwner'],
  'message.read': ['owner', 'staff', 'admin', 'lockedOwner'],
  'timecard.updated': ['owner', 'staff', 'admin'],
  'notification.new': ['owner', 'staff', 'lockedOwner'],
};

async function connectSocket(url, token = '') {
  const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH);
  const frameTypes = [];
  socket.on('message', (data) => frameTypes.push(JSON.parse(data).type));
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'authenticate', token }));
  await Promise.race([once(socket, 'message'), closed]);
  return { socket, frameTypes, closed };
}

it.for(['nobody', 'removedMember', 'trainee'])(
  'closes the socket of %s',
  async (callerName, { server }) => {
    const { token } = await (await createRouteScenario(server)).getCaller(callerName);

    expect(await (await connectSocket(server.url, token)).closed).toBe(SOCKET_UNAUTHENTICATED_CODE);
  },
);

it.for(['owner', 'staff', 'admin', 'lockedOwner', 'otherOwner'])(
  'delivers only the entitled events to %s on another instance',
  async (callerName, { server }) => {
    const scenario = await createRouteScenario(server);
    const admin = await scenario.getCaller('admin');
    const { token, id: userId } = await scenario.getCaller(callerName);
    const { frameTypes } = await connectSocket((await server.startInstance()).url, token);
    const expectedTypes = Object.keys(AUDIENCES).filter((type) =>
      AUDIENCES[type].includes(callerName),
    );

    for (const routeName of ['disputeTimecard', 'sendMessage', 'markThreadRead'])
      await admin.api.call(routeName, scenario.createInput(routeName));
    await publishEvents(server.manager, [{ kind: 'user', userId, event: { type: 'sentinel' } }]);

    await expect
      .poll(() => new Set(frameTypes), { timeout: 10_000 })
      .toEqual(new Set(['ready', 'sentinel', ...expectedTypes]));
  },
);

it("closes a member's open socket on removal", async ({ server, owner, staff }) => {
  const { closed } = await connectSocket(server.url, staff.token);

  await owner.api.call('removeMember', { userId: staff.id });

  expect(await closed).toBe(SOCKET_UNAUTHENTICATED_CODE);
});

it('closes a socket that sends a frame over 16 KB', async ({ server, owner }) => {
  const { socket, closed } = await connectSocket(server.url, owner.token);

  socket.send('x'.repeat(MAX_SOCKET_FRAME_BYTES + 1));

  expect(await closed).toBe(1009);
});

it('tells clients to refetch after the LISTEN connection is restored', async ({
  server,
  owner,
}) => {
  const { frameTypes } = await connectSocket(server.url, owner.token);

  await server.manager.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN ${EVENT_CHANNEL}'`,
  );

  await expect.poll(() => frameTypes, { timeout: 10_000 }).toEqual(['ready', 'ready']);
});
