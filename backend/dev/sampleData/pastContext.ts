import type { AppContext } from '../../src/config/context.ts';

/** Returns a context whose clock reads `time`, so that the real services can write history. */
export function createPastContext(context: AppContext, time: Date): AppContext {
  return { ...context, getNow: () => time };
}
