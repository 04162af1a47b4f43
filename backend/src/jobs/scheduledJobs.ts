import type { Job } from './scheduler.ts';

export const scheduledJobs: Job[] = [];
