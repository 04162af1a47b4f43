import { z } from 'zod';

const notificationKindSchema = z
  .enum(['stockAlert', 'liveReservation', 'prize', 'friend'])
  .meta({ id: 'NotificationKind' });
export type NotificationKind = z.infer<typeof notificationKindSchema>;

export const queuedNotificationSchema = z
  .object({
    id: z.string().describe('Stable, and unique across every queue. A device shows each id once.'),
    kind: notificationKindSchema,
    targetId: z
      .string()
      .describe('By kind, the id of a product, live reservation, prize or customer.'),
    title: z.string(),
    body: z.string(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'QueuedNotification' });
export type QueuedNotification = z.infer<typeof queuedNotificationSchema>;

export type NotificationContent = Omit<QueuedNotification, 'id' | 'createdAt'>;
