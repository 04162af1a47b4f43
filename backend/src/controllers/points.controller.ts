import { listPointsEntries } from '../services/basket/points.service.ts';
import type { Page } from '../validators/common.validator.ts';
import type { PageQuery } from '../validators/cursor.validator.ts';
import type { PointsEntry } from '../validators/points.validator.ts';
import type { CustomerRequest } from './request.ts';

export function handleListPointsEntries({
  context,
  customerId,
  query,
}: CustomerRequest<{ query: PageQuery }>): Page<PointsEntry> {
  return listPointsEntries(context, customerId, query.cursor);
}
