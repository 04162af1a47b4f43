import type { Job } from './scheduler.ts';

export const gamesJobs: Job[] = [];
