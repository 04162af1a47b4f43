import type { Job } from './scheduler.ts';

export const backupJobs: Job[] = [];
