import { incrementUsageCount } from '../services/usageEvent.service.ts';
import type { UsageEvent } from '../validators/usageEvent.validator.ts';
import type { ApiRequest } from './request.ts';

export function handleRecordUsageEvent({ context, body }: ApiRequest<{ body: UsageEvent }>): void {
  incrementUsageCount(context, body.name);
}
