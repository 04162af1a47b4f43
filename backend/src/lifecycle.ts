import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.ts';
import type { AppContext } from './config/context.ts';
import { scheduledJobs } from './jobs/scheduledJobs.ts';
import { startJobs } from './jobs/scheduler.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Serves the app and runs its jobs until SIGINT or SIGTERM, then drains requests and closes the database. */
export async function runServer(context: AppContext): Promise<void> {
  const server = createServer(createApp(context)).listen(context.environment.PORT);
  await once(server, 'listening');
  const stopJobs = startJobs(context, scheduledJobs);
  context.logger.info({ port: context.environment.PORT }, 'server listening');

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);

  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([once(server.close(), 'close'), stopJobs()]);
  context.database.$client.close();
  context.logger.info('server stopped');
}
