import { registerErrorToastListener } from './errorToasts';
import { registerGuideListeners } from './guide/guideListeners';
import { registerQueryPersistenceListeners } from './queryPersistence';
import type { StartListening } from './types';
import { registerUsageListener } from './usageEvents';

export function registerListeners(startListening: StartListening): void {
  // First, so that an account change clears the cache before another listener sends a request.
  registerQueryPersistenceListeners(startListening);
  registerErrorToastListener(startListening);
  registerUsageListener(startListening);
  registerGuideListeners(startListening);
}
