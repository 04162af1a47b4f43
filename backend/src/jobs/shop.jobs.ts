import { releaseExpiredReservations } from '../services/stock/reservationRelease.service.ts';
import type { Job } from './scheduler.ts';

// Reads do not check deadlines, so this interval is how long they can show an expired reservation.
const EXPIRY_INTERVAL_MS = 1000;

export const shopJobs: Job[] = [
  {
    name: 'releaseExpiredReservations',
    intervalMs: EXPIRY_INTERVAL_MS,
    run: releaseExpiredReservations,
  },
];
