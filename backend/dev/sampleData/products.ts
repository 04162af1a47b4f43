import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { subSeconds } from 'date-fns/subSeconds';
import { startOfHour } from 'date-fns/startOfHour';
import type { AppContext } from '../../src/config/context.ts';
import { upsertProduct } from '../../src/services/products/product.service.ts';
import { COLLECTOR_PRODUCTS } from './deliveries/collectors.ts';
import { INDIA_PRODUCTS } from './deliveries/india.ts';
import { MADAGASCAR_PRODUCTS } from './deliveries/madagascar.ts';
import { MOROCCO_PRODUCTS } from './deliveries/morocco.ts';
import { PERMANENT_RANGE_PRODUCTS } from './deliveries/permanentRange.ts';
import type { SampleProduct } from './deliveries/sampleProduct.ts';
import { SOUTH_AMERICA_PRODUCTS } from './deliveries/southAmerica.ts';
import { createPastContext } from './pastContext.ts';

const EARLY_ACCESS_DAYS = 4;

interface SampleDelivery {
  name: string | null;
  ageDays: number;
  products: SampleProduct[];
}

/** Only the first is still in early access. */
const SAMPLE_DELIVERIES: SampleDelivery[] = [
  { name: 'Just in from Madagascar', ageDays: 1, products: MADAGASCAR_PRODUCTS },
  { name: 'The collector’s cabinet', ageDays: 6, products: COLLECTOR_PRODUCTS },
  { name: 'The South American crate', ageDays: 12, products: SOUTH_AMERICA_PRODUCTS },
  { name: 'Finds from India', ageDays: 26, products: INDIA_PRODUCTS },
  { name: 'Finds from Morocco', ageDays: 40, products: MOROCCO_PRODUCTS },
  { name: null, ageDays: 120, products: PERMANENT_RANGE_PRODUCTS },
];

export function seedProducts(context: AppContext): void {
  for (const { name, ageDays, products } of SAMPLE_DELIVERIES) {
    const arrivalTime = startOfHour(subDays(context.getNow(), ageDays));
    for (const [index, product] of products.entries()) {
      upsertProduct(createPastContext(context, arrivalTime), {
        ...product,
        deliveryName: name,
        // Lists sort newest first, so the offset keeps a delivery in its written order.
        earlyAccessFrom: subSeconds(arrivalTime, index).toISOString(),
        publicFrom: addDays(arrivalTime, EARLY_ACCESS_DAYS).toISOString(),
      });
    }
  }
}
