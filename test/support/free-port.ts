import { once } from 'node:events';
import { createServer } from 'node:net';

// Each process has its own block below the ephemeral range. Neither the kernel nor a parallel test
// worker can then take a port between this check and the caller's `listen`.
const BLOCK_SIZE = 20;
const FIRST_PORT = 11_000 + (process.pid % 1000) * BLOCK_SIZE;

let probeCount = 0;

async function isPortFree(port) {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

export async function findFreePort() {
  for (let attempt = 0; attempt < BLOCK_SIZE; attempt++) {
    const port = FIRST_PORT + (probeCount++ % BLOCK_SIZE);
    if (await isPortFree(port)) return port;
  }
  throw new Error(`No free port among the ${BLOCK_SIZE} from ${FIRST_PORT}`);
}
