import type { Job } from './scheduler.ts';

export const shopJobs: Job[] = [];
