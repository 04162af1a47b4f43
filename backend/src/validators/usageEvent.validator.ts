import { z } from 'zod';

export const usageEventNameSchema = z
  .enum([
    'app_opened',
    'crystal_viewed',
    'guide_filtered',
    'live_viewed',
    'replay_opened',
    'product_viewed',
    'basket_line_added',
    'checkout_started',
    'collection_item_saved',
    'wishlist_item_added',
    'backup_completed',
    'daily_card_drawn',
    'quiz_finished',
    'crystal_finder_finished',
    'card_shared',
  ])
  .meta({ id: 'UsageEventName' });
export type UsageEventName = z.infer<typeof usageEventNameSchema>;

// Strict, so that a client cannot attach an identifier or free text.
export const usageEventSchema = z.strictObject({ name: usageEventNameSchema });
export type UsageEvent = z.infer<typeof usageEventSchema>;
