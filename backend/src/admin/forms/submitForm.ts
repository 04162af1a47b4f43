import { hash } from 'node:crypto';
import type { Request } from 'express';
import type { z } from 'zod';
import { recordAuditEntry, type NewAuditEntry } from '../../services/staff/audit.service.ts';
import { runSubmissionOnce } from '../../services/staff/formSubmission.service.ts';
import { ApiError } from '../../utils/ApiError.ts';
import type { AdminResponse, Flash } from '../adminTypes.ts';
import { assertFormCurrent } from './editForm.ts';
import { createForm, parseForm, type FormState } from './formState.ts';

export interface SubmissionResult extends Omit<Flash, 'tone'> {
  redirectPath: string;
  audit?: NewAuditEntry | NewAuditEntry[];
}

interface FormOptions<Input, Prepared> {
  schema: z.ZodType<Input>;
  /** For a form from `createEditForm`, the values that it would show now. */
  storedValues?: object;
  /** Asynchronous work that `save` needs, such as storing an image. It runs again on a repeat. */
  prepare?: (input: Input) => Promise<Prepared>;
  /** Runs in one transaction with its audit entry, and only once for a repeated submission. */
  save: (input: Input, prepared: Prepared) => SubmissionResult;
  /** The field to mark for an `ApiError` code. Any other refusal appears above the form. */
  fieldsByErrorCode?: Record<string, string>;
  renderRefusal: (form: FormState) => void;
}

interface ActionOptions {
  redirectPath: string;
  /** As `FormOptions.save`. */
  save: () => Omit<SubmissionResult, 'redirectPath'>;
}

/** The body includes the page's random `submissionId`, so only a true repeat has the same key. */
function getIdempotencyKey({ originalUrl, body }: Request): string {
  const json = JSON.stringify([originalUrl, body], (_key, value) =>
    Buffer.isBuffer(value?.buffer) ? hash('sha256', value.buffer) : value,
  );
  return hash('sha256', json);
}

function redirectWithFlash(response: AdminResponse, redirectPath: string, flash: Flash): void {
  response.req.session!.flash = flash;
  response.redirect(303, redirectPath);
}

function saveAndRedirect(response: AdminResponse, save: () => SubmissionResult): void {
  const { context, staff } = response.locals;
  const idempotencyKey = getIdempotencyKey(response.req);
  const { redirectPath, ...flash } = runSubmissionOnce(context, idempotencyKey, () => {
    const { audit = [], ...result } = save();
    for (const entry of [audit].flat()) recordAuditEntry(context, staff, entry);
    return result;
  });
  redirectWithFlash(response, redirectPath, { tone: 'success', ...flash });
}

/** Handles a posted form. A refusal renders it again with what was typed and its errors. */
export async function submitForm<Input extends object, Prepared = undefined>(
  response: AdminResponse,
  options: FormOptions<Input, Prepared>,
): Promise<void> {
  const { schema, storedValues, prepare, save, fieldsByErrorCode, renderRefusal } = options;
  const request = response.req;
  const { input, form } = parseForm(schema, request.body);
  if (!input) {
    response.status(400);
    return renderRefusal(form);
  }
  try {
    const prepared = (await prepare?.(input)) as Prepared;
    saveAndRedirect(response, () => {
      if (storedValues) assertFormCurrent(request, storedValues);
      return save(input, prepared);
    });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { status, code, message } = error;
    const fieldName = fieldsByErrorCode?.[code];
    const errors = fieldName ? { fieldErrors: { [fieldName]: message } } : { message };
    response.status(status);
    renderRefusal(createForm(request.body, errors));
  }
}

/** Handles a button that posts no fields. A refusal becomes the next page's flash message. */
export function submitAction(response: AdminResponse, { redirectPath, save }: ActionOptions): void {
  try {
    saveAndRedirect(response, () => ({ ...save(), redirectPath }));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    redirectWithFlash(response, redirectPath, { tone: 'danger', message: error.message });
  }
}
