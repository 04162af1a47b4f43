/** Makes a query's `initiate` send one request and keep no subscription. */
export const FETCH_ONCE = { subscribe: false, forceRefetch: true };

/** Makes a mutation's `initiate` show no error toast, for a caller that handles the error. */
export const UNTRACKED = { track: false };
