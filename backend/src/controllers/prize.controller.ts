import { listPrizes } from '../services/prizes/prizeList.service.ts';
import type { Page } from '../validators/common.validator.ts';
import type { PageQuery } from '../validators/cursor.validator.ts';
import type { Prize } from '../validators/prize.validator.ts';
import type { CustomerRequest } from './request.ts';

export function handleListPrizes({
  context,
  customerId,
  query,
}: CustomerRequest<{ query: PageQuery }>): Page<Prize> {
  return listPrizes(context, customerId, query.cursor);
}
