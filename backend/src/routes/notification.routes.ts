import {
  handleListCustomerNotifications,
  handleListDeviceNotifications,
  handleRegisterDevice,
} from '../controllers/notification.controller.ts';
import { createDeviceThrottle } from '../middleware/deviceThrottle.middleware.ts';
import { createListSchema } from '../validators/common.validator.ts';
import { deviceParamsSchema, deviceRegistrationSchema } from '../validators/device.validator.ts';
import { queuedNotificationSchema } from '../validators/notification.validator.ts';
import { defineRoute } from './defineRoute.ts';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/notifications',
    operationId: 'listCustomerNotifications',
    summary: 'Lists the caller’s recent notifications, newest first.',
    access: 'customer',
    response: createListSchema(queuedNotificationSchema),
    controller: handleListCustomerNotifications,
  }),
  defineRoute({
    method: 'put',
    path: '/devices/:id',
    operationId: 'registerDevice',
    summary: 'Sets the crystals for which an installation receives stock alerts.',
    access: 'optional',
    createMiddleware: (context) => [createDeviceThrottle(context)],
    params: deviceParamsSchema,
    body: deviceRegistrationSchema,
    controller: handleRegisterDevice,
  }),
  defineRoute({
    method: 'get',
    path: '/devices/:id/notifications',
    operationId: 'listDeviceNotifications',
    summary:
      'Lists stock alerts for products that the caller can buy. After a 404, register again.',
    access: 'optional',
    params: deviceParamsSchema,
    response: createListSchema(queuedNotificationSchema),
    controller: handleListDeviceNotifications,
  }),
];
