import { registerDevice } from '../services/notifications/device.service.ts';
import { listCustomerNotifications } from '../services/notifications/notification.service.ts';
import { deliverStockAlerts } from '../services/notifications/stockAlertDelivery.service.ts';
import type { IdParams, List } from '../validators/common.validator.ts';
import type { DeviceRegistration } from '../validators/device.validator.ts';
import type { QueuedNotification } from '../validators/notification.validator.ts';
import type { ApiRequest, CustomerRequest } from './request.ts';

export function handleListCustomerNotifications({
  context,
  customerId,
}: CustomerRequest): List<QueuedNotification> {
  return { items: listCustomerNotifications(context, customerId) };
}

export function handleRegisterDevice({
  context,
  customerId,
  params,
  body,
}: ApiRequest<{ params: IdParams; body: DeviceRegistration }>): void {
  registerDevice(context, params.id, customerId, body.crystalIds);
}

export function handleListDeviceNotifications({
  context,
  customerId,
  params,
}: ApiRequest<{ params: IdParams }>): List<QueuedNotification> {
  return { items: deliverStockAlerts(context, params.id, customerId) };
}
