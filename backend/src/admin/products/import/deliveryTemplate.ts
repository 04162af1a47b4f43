import { stringify } from 'csv-stringify/sync';
import { addDays } from 'date-fns/addDays';
import type { DeliveryField } from '../../../services/products/deliveryImport.service.ts';
import { formatDate } from '../../rendering/filters.ts';
import { DELIVERY_COLUMNS, DELIVERY_FIELDS } from './deliveryColumns.ts';

/** Returns a CSV file with every heading and one example row, dated a week after `now`. */
export function createDeliveryTemplate(now: Date): string {
  const formatEvening = (dayCount: number): string =>
    `${formatDate(addDays(now, dayCount).toISOString(), 'dd/MM/yyyy')} 19:00`;
  const exampleRow: Record<DeliveryField, string> = {
    code: 'EXAMPLE-1',
    title: 'Amethyst cluster (replace this row)',
    priceMinor: '£12.50',
    stock: '3',
    crystalName: 'Amethyst',
    deliveryName: 'New from Brazil',
    earlyAccessFrom: formatEvening(7),
    publicFrom: formatEvening(8),
    description: 'Deep purple points on an agate base. About 6 cm across.',
  };
  const columns = DELIVERY_FIELDS.map((key) => ({ key, header: DELIVERY_COLUMNS[key].heading }));
  // Excel reads a file as UTF-8 only if it has a byte-order mark.
  return stringify([exampleRow], { columns, header: true, bom: true, record_delimiter: 'windows' });
}
