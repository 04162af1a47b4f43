import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Below every system's ephemeral range, so no listen(0) or outgoing connection takes one of these.
const FIRST_PORT = 20_000;
const BLOCK_COUNT = 3000;
const BLOCK_SIZE = 3;

/** Resolves to null if `port` is in use. */
async function listenOnPort(port) {
  const server = createServer().listen(port, '127.0.0.1').unref();
  try {
    await once(server, 'listening');
    return server;
  } catch (error) {
    if (error.code === 'EADDRINUSE') return null;
    throw error;
  }
}

function closeServers(servers) {
  return Promise.all(servers.map((server) => once(server.close(), 'close')));
}

/**
 * Reserves two free ports until `release` is called. The port before them stays bound as a lock,
 * so that no other test process chooses them, even while nothing listens on them.
 */
export async function reservePortPair() {
  const lockPort = FIRST_PORT + randomInt(BLOCK_COUNT) * BLOCK_SIZE;
  const ports = [lockPort + 1, lockPort + 2];
  const lockServer = await listenOnPort(lockPort);
  if (!lockServer) return reservePortPair();
  const release = () => closeServers([lockServer]);

  const probeServers = await Promise.all(ports.map(listenOnPort));
  await closeServers(probeServers.filter(Boolean));
  if (probeServers.every(Boolean)) return { ports, release };
  await release();
  return reservePortPair();
}
