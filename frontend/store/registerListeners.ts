import * as collection from './registration/collection';
import * as shop from './registration/shop';
import * as account from './registration/account';
import * as live from './registration/live';
import * as games from './registration/games';
import * as social from './registration/social';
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
  for (const register of [collection, shop, account, live, games, social].flatMap(
    (feature) => feature.listeners,
  ))
    register(startListening);
}
