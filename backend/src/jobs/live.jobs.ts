import type { Job } from './scheduler.ts';

export const liveJobs: Job[] = [];
