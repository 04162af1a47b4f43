import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { describeIssue } from './issueMessages.ts';

/** What the macros in templates/macros/forms.njk draw. */
export interface FormState {
  /** The prefix of its fields' element ids, which lets a page hold several forms. */
  id: string;
  /** By field name, as the inputs show them: "12.50", not 1250. */
  values: object;
  fieldErrors: Record<string, string>;
  /** Why the whole form was refused. */
  message: string | null;
}

type FormErrors = Partial<Pick<FormState, 'fieldErrors' | 'message'>>;

export function createForm(values: object = {}, errors: FormErrors = {}): FormState {
  return { id: `form-${randomUUID()}`, values, fieldErrors: {}, message: null, ...errors };
}

/** `input` is null if `values` are invalid. `form` then holds the first error of each field. */
export function parseForm<Input extends object>(
  schema: z.ZodType<Input>,
  values: object,
): { input: Input | null; form: FormState } {
  const form = createForm(values);
  const result = schema.safeParse(values, { error: describeIssue });
  for (const { path, message } of result.error?.issues ?? []) {
    if (path.length === 0) form.message ??= message;
    else form.fieldErrors[String(path[0])] ??= message;
  }
  return { input: result.data ?? null, form };
}
