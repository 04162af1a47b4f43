import { registerErrorToastListener } from './errorToasts';
import { registerGuideListeners } from './guide/guideListeners';
import type { StartListening } from './types';
import { registerUsageListener } from './usageEvents';

export function registerListeners(startListening: StartListening): void {
  registerErrorToastListener(startListening);
  registerUsageListener(startListening);
  registerGuideListeners(startListening);
}
