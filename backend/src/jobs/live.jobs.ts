import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { deleteInactiveDevices } from '../services/device.service.ts';
import { endOverdueLiveSessions } from '../services/liveSession.service.ts';
import { deleteExpiredNotifications } from '../services/notification.service.ts';
import { deleteExpiredStockAlerts } from '../services/stockAlertDelivery.service.ts';
import type { Job } from './scheduler.ts';

export const liveJobs: Job[] = [
  { name: 'endOverdueLiveSessions', intervalMs: millisecondsInMinute, run: endOverdueLiveSessions },
  { name: 'deleteInactiveDevices', intervalMs: millisecondsInHour, run: deleteInactiveDevices },
  {
    name: 'deleteExpiredStockAlerts',
    intervalMs: millisecondsInHour,
    run: deleteExpiredStockAlerts,
  },
  {
    name: 'deleteExpiredNotifications',
    intervalMs: millisecondsInHour,
    run: deleteExpiredNotifications,
  },
];
