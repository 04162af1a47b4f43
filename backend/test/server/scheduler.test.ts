import { pino } from 'pino';
import { expect, it, vi } from 'vitest';
import { startJobs } from '../../src/jobs/scheduler.ts';
import { createTestContext } from '../support/testServer.ts';

it('runs a job again after it throws', async () => {
  const context = createTestContext({ logger: pino({ level: 'silent' }) });
  const run = vi.fn().mockRejectedValueOnce(new Error('first run failed'));

  const stopJobs = startJobs(context, [{ name: 'test', intervalMs: 1, run }]);
  await vi.waitUntil(() => run.mock.calls.length > 1, { timeout: 10_000 });
  await stopJobs();

  expect(run.mock.settledResults[1].type).toBe('fulfilled');
});

it('aborts the signal of a running job on stop', async () => {
  const run = vi.fn();
  const stopJobs = startJobs(createTestContext(), [{ name: 'test', intervalMs: 60_000, run }]);

  await stopJobs();

  expect(run.mock.calls[0][1].aborted).toBe(true);
});
