import { registerCleanup } from './cleanup';

/**
 * The preset tells React that every update happens inside act(). A running app also updates on real
 * HTTP responses and timers, which no test can wrap, so its tests wait with findBy and waitFor.
 */
export function leaveActEnvironment() {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  registerCleanup(() => (globalThis.IS_REACT_ACT_ENVIRONMENT = true));
}
