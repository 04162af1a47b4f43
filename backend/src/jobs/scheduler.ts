import { setTimeout as sleep } from 'node:timers/promises';
import type { AppContext } from '../config/context.ts';

export interface Job {
  name: string;
  /** The delay between runs. Null runs the job once, at start-up. */
  intervalMs: number | null;
  /** Must be idempotent. A long run returns early once `signal` aborts. */
  run: (context: AppContext, signal: AbortSignal) => unknown;
}

async function runJobLoop(context: AppContext, job: Job, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await job.run(context, signal);
    } catch (error) {
      context.logger.error({ err: error, job: job.name }, 'job failed');
    }
    if (job.intervalMs === null) return;
    // sleep rejects only when `signal` aborts, which also ends the loop.
    await sleep(job.intervalMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Runs each job now and then at its interval. The returned function stops them and awaits current runs. */
export function startJobs(context: AppContext, jobs: Job[]): () => Promise<void> {
  const abortController = new AbortController();
  const loops = jobs.map((job) => runJobLoop(context, job, abortController.signal));
  return async () => {
    abortController.abort();
    await Promise.all(loops);
  };
}
