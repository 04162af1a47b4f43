import { generatedApi, type UsageEventName } from '@/api/generated/endpoints';
import { appStarted } from './lifecycleSlice';
import { UNTRACKED } from './requestOptions';
import { selectSettings } from './settingsSlice';
import type { AppThunk, StartListening } from './types';

/** Sends one anonymous event if the user has opted in. A failed request is not retried. */
export function trackUsageEvent(name: UsageEventName): AppThunk<void> {
  return (dispatch, getState) => {
    if (selectSettings(getState()).analyticsOptIn !== true) return;
    void dispatch(generatedApi.endpoints.recordUsageEvent.initiate({ body: { name } }, UNTRACKED));
  };
}

export function registerUsageListener(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: (_action, { dispatch }) => dispatch(trackUsageEvent('app_opened')),
  });
}
