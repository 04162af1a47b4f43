import type { z } from 'zod';
import { ApiError } from '../utils/ApiError.ts';

const MAX_REPORTED_ISSUE_COUNT = 3;
const MAX_REPORTED_VALUE_LENGTH = 60;
const SECRET_PARAMETER_PATTERN = /password|token/i;

function formatIssue(inputName: string, issue: z.core.$ZodIssue): string {
  const parameter = [inputName, ...issue.path].join('.');
  const isScalar = ['string', 'number', 'boolean'].includes(typeof issue.input);
  if (!isScalar || SECRET_PARAMETER_PATTERN.test(parameter))
    return `${parameter}: ${issue.message}`;
  const value = JSON.stringify(issue.input).slice(0, MAX_REPORTED_VALUE_LENGTH);
  return `${parameter} = ${value}: ${issue.message}`;
}

/** Returns the parsed `input`, or throws a 400 that names each invalid parameter and its value. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  inputName: string,
): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  const messages = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => formatIssue(inputName, issue));
  throw new ApiError(400, 'INVALID_REQUEST', messages.join('; '));
}
