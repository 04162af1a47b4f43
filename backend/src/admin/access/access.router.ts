import express, { Router, type NextFunction, type Request } from 'express';
import { z } from 'zod';
import { convertToApiError } from '../../middleware/error.middleware.ts';
import { createSignInThrottles } from '../../middleware/throttle.middleware.ts';
import { verifyStaffCredentials } from '../../services/staff/staff.service.ts';
import { credentialsSchema } from '../../validators/auth.validator.ts';
import { ADMIN_BASE_PATH, SIGN_IN_PATH } from '../adminPaths.ts';
import type { AdminResponse } from '../adminTypes.ts';
import { createForm, parseForm } from '../forms/formState.ts';
import { requireCsrfToken } from './security.middleware.ts';
import { endSession, findSignedInStaff, startSession } from './staffSession.middleware.ts';

// Only a back office path, so a crafted link cannot send staff to another site.
const nextPathSchema = z.string().startsWith(`${ADMIN_BASE_PATH}/`).catch(ADMIN_BASE_PATH);

function redirectToNextPath(request: Request, response: AdminResponse): void {
  response.redirect(303, nextPathSchema.parse(request.query.next));
}

function handleShowSignIn(request: Request, response: AdminResponse): void {
  if (findSignedInStaff(response.locals.context, request)) redirectToNextPath(request, response);
  else response.render('access/signIn', { form: createForm() });
}

async function handleSignIn(request: Request, response: AdminResponse): Promise<void> {
  const { context } = response.locals;
  const { input, form } = parseForm(credentialsSchema, request.body);
  if (!input) return response.status(400).render('access/signIn', { form });
  startSession(context, request, await verifyStaffCredentials(context, input));
  redirectToNextPath(request, response);
}

function handleSignInError(
  error: unknown,
  request: Request,
  response: AdminResponse,
  next: NextFunction,
): void {
  const { status, message } = convertToApiError(error);
  if (status >= 500) return next(error);
  response.status(status).render('access/signIn', { form: createForm(request.body, { message }) });
}

function handleSignOut(request: Request, response: AdminResponse): void {
  endSession(response.locals.context, request);
  response.redirect(303, SIGN_IN_PATH);
}

export function createSignInRouter(): Router {
  return Router()
    .get('/sign-in', handleShowSignIn)
    .post('/sign-in', express.urlencoded(), requireCsrfToken, createSignInThrottles(), handleSignIn)
    .use('/sign-in', handleSignInError);
}

export const signOutRouter = Router().post('/sign-out', handleSignOut);
