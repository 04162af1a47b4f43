import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.ts';
import type { AppContext } from './config/context.ts';
import { createHttpServer } from './httpServer.ts';
import { scheduledJobs } from './jobs/scheduledJobs.ts';
import { startJobs } from './jobs/scheduler.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * The listeners are never removed. Without one, a repeated signal would end the process at once,
 * and so would the first during a media write, because write-file-atomic raises it again.
 */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Replaces Node's default handler, which prints the error without the logger's redaction. */
function exitOnUncaughtException({ logger }: AppContext): void {
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'uncaught exception');
    process.exit(1);
  });
}

async function drainConnections(server: Server): Promise<void> {
  // `close` spares a busy keep-alive connection, which would go on to accept new requests.
  setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await once(server.close(), 'close');
}

/** Serves the app and runs its jobs until SIGINT or SIGTERM, then drains requests and closes the database. */
export async function runServer(context: AppContext): Promise<void> {
  const { environment, logger } = context;
  exitOnUncaughtException(context);
  const stopSignal = waitForStopSignal();
  const server = createHttpServer(createApp(context)).listen(environment.PORT, environment.HOST);
  await once(server, 'listening');
  const stopJobs = startJobs(context, scheduledJobs);
  logger.info({ port: (server.address() as AddressInfo).port }, 'server listening');

  logger.info({ signal: await stopSignal }, 'server stopping');
  await Promise.all([drainConnections(server), stopJobs()]);
  context.database.$client.close();
  logger.info('server stopped');
}
