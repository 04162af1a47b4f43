import type { AppThunk, StoreDependencies } from './types';

/** Returns a thunk that runs `thunk`, or joins the run already in progress in the same store. */
export function createSingleFlightThunk<Result>(
  thunk: AppThunk<Promise<Result>>,
): AppThunk<Promise<Result>> {
  const pendingRuns = new WeakMap<StoreDependencies, Promise<Result>>();

  return (dispatch, _getState, dependencies) => {
    const pendingRun =
      pendingRuns.get(dependencies) ??
      dispatch(thunk).finally(() => pendingRuns.delete(dependencies));
    pendingRuns.set(dependencies, pendingRun);
    return pendingRun;
  };
}
