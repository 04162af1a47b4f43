import { registerAccountListeners } from './account/accountListeners';
import { registerCollectionListeners } from './collection/collectionListeners';
import { registerErrorToastListener } from './errorToasts';
import { registerGamesListeners } from './games/gamesListeners';
import { registerGuideListeners } from './guide/guideListeners';
import { registerNotificationListeners } from './notifications/notificationListeners';
import { registerQueryPersistenceListeners } from './queryPersistence';
import { registerQuizListeners } from './quiz/quizListeners';
import type { StartListening } from './types';
import { registerUsageListener } from './usageEvents';

export function registerListeners(startListening: StartListening): void {
  // First, so that an account change clears the cache before another listener sends a request.
  registerQueryPersistenceListeners(startListening);
  registerErrorToastListener(startListening);
  registerUsageListener(startListening);
  registerGuideListeners(startListening);
  registerCollectionListeners(startListening);
  registerAccountListeners(startListening);
  registerNotificationListeners(startListening);
  registerGamesListeners(startListening);
  registerQuizListeners(startListening);
}
