import type { Health } from '../validators/health.validator.ts';

export function handleGetHealth(): Health {
  return { status: 'ok' };
}
