import type { z } from 'zod';
import { formatNumber } from '../rendering/filters.ts';

export const REQUIRED_MESSAGE = 'Fill this in';

type Issue = z.core.$ZodRawIssue;

function describeMinimum(origin: string, minimum: number): string {
  if (origin === 'array') return `Choose at least ${minimum}`;
  if (origin !== 'string') return `Enter ${formatNumber(minimum)} or more`;
  return minimum === 1 ? REQUIRED_MESSAGE : `Write at least ${formatNumber(minimum)} characters`;
}

function describeMaximum(origin: string, maximum: number): string {
  if (origin === 'array') return `Choose up to ${formatNumber(maximum)}`;
  if (origin === 'string') return `Keep this to ${formatNumber(maximum)} characters`;
  return `Enter ${formatNumber(maximum)} or less`;
}

/** A zod error map in staff's words. A message that the schema itself gives takes priority. */
export function describeIssue(issue: Issue): string {
  switch (issue.code) {
    case 'too_small':
      return describeMinimum(issue.origin, Number(issue.minimum));
    case 'too_big':
      return describeMaximum(issue.origin, Number(issue.maximum));
    case 'invalid_value':
      return 'Choose one of the options';
    default:
      return (issue.input ?? '') === '' ? REQUIRED_MESSAGE : 'Check what is entered here';
  }
}
