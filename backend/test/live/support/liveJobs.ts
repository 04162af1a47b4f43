import { add } from 'date-fns/add';
import { liveJobs } from '../../../src/jobs/live.jobs.ts';

export function advanceClock(context, duration) {
  context.setNow(add(context.getNow(), duration));
}

export function runLiveJobsAfter(context, duration) {
  advanceClock(context, duration);
  for (const job of liveJobs) job.run(context);
}
