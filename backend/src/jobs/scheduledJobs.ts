import { photoImportJob } from './photoImport.job.ts';
import type { Job } from './scheduler.ts';

export const scheduledJobs: Job[] = [photoImportJob];
