import { backupJobs } from './backup.jobs.ts';
import { gamesJobs } from './games.jobs.ts';
import { liveJobs } from './live.jobs.ts';
import { shopJobs } from './shop.jobs.ts';
import { photoImportJob } from './photoImport.job.ts';
import type { Job } from './scheduler.ts';

export const scheduledJobs: Job[] = [
  photoImportJob,
  ...shopJobs,
  ...liveJobs,
  ...gamesJobs,
  ...backupJobs,
];
