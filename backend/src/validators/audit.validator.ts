import { z } from 'zod';

export const auditCategorySchema = z.enum([
  'liveReservation',
  'stock',
  'points',
  'order',
  'liveSession',
  'product',
  'crystal',
  'games',
  'settings',
]);
export type AuditCategory = z.infer<typeof auditCategorySchema>;
