/** Makes `initiate` send one request and keep no subscription. */
export const FETCH_ONCE = { subscribe: false, forceRefetch: true };
