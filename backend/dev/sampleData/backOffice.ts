import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns/subHours';
import type { AppContext } from '../../src/config/context.ts';
import { usageCounts } from '../../src/models/usageCount.model.ts';
import { addBasketLine } from '../../src/services/basket/basketUpdate.service.ts';
import { startCheckout } from '../../src/services/basket/checkout.service.ts';
import { registerDevice } from '../../src/services/notifications/device.service.ts';
import { applyOrderEvent } from '../../src/services/orders/orderEvent.service.ts';
import { upsertProduct } from '../../src/services/products/product.service.ts';
import { adjustStock } from '../../src/services/stock/stockAdjustment.service.ts';
import { addCalendarDays } from '../../src/utils/calendarDate.ts';
import { formatShopDate } from '../../src/utils/shopTime.ts';
import { usageEventNameSchema } from '../../src/validators/usageEvent.validator.ts';
import { createPastContext } from './pastContext.ts';
import { seedSampleCustomer } from './sampleCustomer.ts';

const WISHLIST_CRYSTAL_IDS = ['moldavite', 'sugilite', 'phenakite', 'tanzanite', 'charoite'];
const DEVICE_COUNT = 14;
const WEEKLY_OPEN_COUNTS = [46, 78, 58, 44, 39, 42, 61];
const USAGE_DAY_COUNT = 28;

function seedStockAlertSubscriptions(context: AppContext): void {
  for (let deviceIndex = 0; deviceIndex < DEVICE_COUNT; deviceIndex += 1) {
    const crystalCount = (deviceIndex % WISHLIST_CRYSTAL_IDS.length) + 1;
    registerDevice(context, randomUUID(), null, WISHLIST_CRYSTAL_IDS.slice(0, crystalCount));
  }
}

function seedUsageCounts(context: AppContext): void {
  const today = formatShopDate(context.getNow());
  for (let ageDays = 0; ageDays < USAGE_DAY_COUNT; ageDays += 1) {
    const openCount = WEEKLY_OPEN_COUNTS[ageDays % WEEKLY_OPEN_COUNTS.length]! - ageDays;
    const rows = usageEventNameSchema.options.map((eventName, eventIndex) => ({
      date: addCalendarDays(today, -ageDays),
      eventName,
      eventCount: Math.ceil(openCount / (eventIndex + 1)),
    }));
    context.database.insert(usageCounts).values(rows).run();
  }
}

/** Creates an order that was paid after its checkout expired and the website sold its product. */
function seedFlaggedOrder(context: AppContext): void {
  const now = context.getNow().toISOString();
  const customer = { id: 'customer-bryony', email: 'bryony@example.com', displayName: 'Bryony' };
  seedSampleCustomer(context, customer);
  const product = {
    id: 'smoky-quartz-sceptre',
    crystalId: 'smoky-quartz',
    title: 'Smoky quartz sceptre',
    priceMinor: 4600,
    stock: 1,
    earlyAccessFrom: now,
    publicFrom: now,
  };
  upsertProduct(context, product);
  addBasketLine(context, customer.id, { productId: product.id, qty: 1 });
  const { orderId } = startCheckout(context, customer.id);
  applyOrderEvent(context, orderId, 'expired');
  adjustStock(context, { productId: product.id, stockDelta: -1, type: 'websiteAdjustment' });
  applyOrderEvent(context, orderId, 'paid');
  upsertProduct(context, { ...product, isPublished: false });
}

/** Fills the lists and the plot on the back office's Home page. */
export function seedBackOffice(context: AppContext): void {
  seedStockAlertSubscriptions(context);
  seedUsageCounts(context);
  seedFlaggedOrder(createPastContext(context, subHours(context.getNow(), 5)));
}
