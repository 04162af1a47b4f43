import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { deleteInactiveDevices } from '../services/notifications/device.service.ts';
import { endOverdueLiveSessions } from '../services/live/liveSession.service.ts';
import { deleteExpiredNotifications } from '../services/notifications/notification.service.ts';
import { deleteExpiredStockAlerts } from '../services/notifications/stockAlertDelivery.service.ts';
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
