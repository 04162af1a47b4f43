import timers from 'node:timers';

// A timer outlives its test file, and its error fails whichever file the worker runs next.
// react-native-actions-sheet, for one, does not cancel its closing timer on unmount.
const pendingTimers = new Set();

globalThis.setTimeout = (callback, delayMs, ...args) => {
  const timer = timers.setTimeout(() => {
    pendingTimers.delete(timer);
    callback(...args);
  }, delayMs);
  pendingTimers.add(timer);
  return timer;
};

afterAll(() => pendingTimers.forEach((timer) => timers.clearTimeout(timer)));
