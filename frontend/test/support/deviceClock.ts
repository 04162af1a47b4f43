import { registerCleanup } from './cleanup';

// Fake timers would stall a loopback server, so only Date is replaced.
const REAL_APIS = [
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

/** Stops the device's clock at `isoTime` until the next call or the end of the test. */
export function setDeviceTime(isoTime) {
  jest.useFakeTimers({ now: new Date(isoTime), doNotFake: REAL_APIS });
  registerCleanup(() => jest.useRealTimers());
}
