import { z } from 'zod';
import { describeIssue } from './issueMessages.ts';

// A field that is part of a nested value is named by its path, such as "hazards.0.warning".

export type FormValues = Record<string, unknown>;

/** Returns `{ 'goal.type': 'drawCards' }` for the `path` "goal" and `{ type: 'drawCards' }`. */
export function flattenValue(path: string, value: unknown): FormValues {
  if (typeof value !== 'object' || value === null) return { [path]: value };
  const groups = Object.entries(value).map(([key, item]) => flattenValue(`${path}.${key}`, item));
  return Object.assign({}, ...groups);
}

/** Returns `{ type: 'drawCards' }` for the `path` "goal" and `{ 'goal.type': 'drawCards' }`. */
export function selectFieldGroup(values: FormValues, path: string): FormValues {
  const entries = Object.entries(values).filter(([name]) => name.startsWith(`${path}.`));
  return Object.fromEntries(entries.map(([name, value]) => [name.slice(path.length + 1), value]));
}

/**
 * Validates the submitted values, with the result of `buildGroups` added, against `schema`. Each
 * issue is reported on the first field at or below its path.
 */
export function createNestedFormSchema<Output>(
  buildGroups: (values: FormValues) => FormValues,
  schema: z.ZodType<Output>,
): z.ZodType<Output> {
  return z.looseObject({}).transform((values, refinement) => {
    const result = schema.safeParse(
      { ...values, ...buildGroups(values) },
      { error: describeIssue },
    );
    if (result.success) return result.data;
    for (const { path, message } of result.error.issues) {
      const prefix = `${path.join('.')}.`;
      const fieldName = Object.keys(values).find((name) => `${name}.`.startsWith(prefix));
      refinement.addIssue({ code: 'custom', message, path: fieldName ? [fieldName] : path });
    }
    return z.NEVER;
  });
}
