import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { deleteCustomerBackup } from '../backup/backup.service.ts';
import { updateCustomer } from './customer.service.ts';
import { deleteCustomerGameData } from '../games/gameData.service.ts';
import { deleteCustomerNotificationData } from '../notifications/notification.service.ts';

/** Erases what the app collected. The account, basket, orders, points and prizes stay. */
export function deleteCustomerData(context: AppContext, customerId: string): void {
  runTransaction(context.database, () => {
    updateCustomer(context, customerId, { birthDate: null });
    deleteCustomerBackup(context, customerId);
    deleteCustomerNotificationData(context, customerId);
    deleteCustomerGameData(context, customerId);
  });
}
