import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { ApiClient } from '@wirehand/dev-server/api-client';
import { DEV_APP_SECRET } from '@wirehand/dev-server/create-dev-server';
import { findFreePort } from './free-port.ts';

const INSTANCE_SCRIPT = fileURLToPath(
  new URL('../../dev/server/dist/instance-process.js', import.meta.url),
);

/** Starts a server in its own process, on the database and stand-ins of a test server. */
export async function forkInstance(server, smtpUrl = server.inbox.smtpUrl) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = fork(INSTANCE_SCRIPT, {
    execArgv: [],
    env: {
      ...process.env,
      DATABASE_URL: server.databaseUrl,
      APP_SECRET: DEV_APP_SECRET,
      PUBLIC_URL: url,
      HOST: '127.0.0.1',
      PORT: port,
      LOG_LEVEL: 'silent',
      SMTP_URL: smtpUrl,
      PROCESSOR_PORT: server.processor.port,
      START_TIME: server.clock.now().toISOString(),
    },
  });
  const pendingReplies = new Map();
  const waitForReply = (id) =>
    new Promise((resolve, reject) => pendingReplies.set(id, { resolve, reject }));
  child.on('message', ({ id, result, error }) =>
    error
      ? pendingReplies.get(id).reject(new Error(error))
      : pendingReplies.get(id).resolve(result),
  );
  const exited = once(child, 'exit').then(([code, signal]) => {
    for (const { reject } of pendingReplies.values())
      reject(new Error(`The instance exited with ${signal ?? code}`));
    return signal;
  });
  await waitForReply('ready');

  return {
    url,
    /** Resolves to the signal that ended the process, or null if it exited by itself. */
    exited,
    createClient: (token) => new ApiClient(url, token),
    runCommand(name, argument) {
      const id = randomUUID();
      const reply = waitForReply(id);
      child.send({ id, name, argument }, (error) => error && pendingReplies.get(id).reject(error));
      return reply;
    },
    kill() {
      child.kill('SIGKILL');
      return exited;
    },
  };
}
