import { hash } from 'node:crypto';
import type { Request } from 'express';
import { ApiError } from '../../utils/ApiError.ts';
import { createForm, type FormState } from './formState.ts';

const STALE_FORM_MESSAGE =
  'This was changed while your page was open, so nothing was saved. Open it in another tab to see the change, or save again to replace it with yours.';

function getRevision(storedValues: object): string {
  return hash('sha256', JSON.stringify(storedValues));
}

/** Returns a form that shows `storedValues` and posts their hash as `revision`. */
export function createEditForm(storedValues: object): FormState {
  return createForm({ ...storedValues, revision: getRevision(storedValues) });
}

/**
 * Throws if the form was rendered from other values than `storedValues`. The refused form gets the
 * current `revision`, so that submitting it again overwrites them.
 */
export function assertFormCurrent({ body }: Request, storedValues: object): void {
  const revision = getRevision(storedValues);
  if (body.revision === revision) return;
  body.revision = revision;
  throw new ApiError(409, 'STALE_FORM', STALE_FORM_MESSAGE);
}
