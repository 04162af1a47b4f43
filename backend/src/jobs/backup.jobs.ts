import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { deleteUnreferencedPhotos } from '../services/backup/backupPhoto.service.ts';
import { deleteDueFiles } from '../services/media/fileDeletion.service.ts';
import type { Job } from './scheduler.ts';

export const backupJobs: Job[] = [
  {
    name: 'deleteUnreferencedPhotos',
    intervalMs: millisecondsInHour,
    run: deleteUnreferencedPhotos,
  },
  { name: 'deleteDueFiles', intervalMs: millisecondsInMinute, run: deleteDueFiles },
];
