import type { NextFunction, Request } from 'express';
import type { AppContext } from '../../config/context.ts';
import {
  createStaffSession,
  resumeStaffSession,
  revokeStaffSession,
  type Staff,
} from '../../services/staff/staffSession.service.ts';
import { SIGN_IN_PATH } from '../adminPaths.ts';
import type { AdminResponse } from '../adminTypes.ts';

export function findSignedInStaff(context: AppContext, request: Request): Staff | null {
  const sessionToken = request.session?.sessionToken;
  return sessionToken ? resumeStaffSession(context, sessionToken) : null;
}

/** Replaces the whole cookie, so the CSRF token from before sign-in stops working. */
export function startSession(context: AppContext, request: Request, staff: Staff): void {
  request.session = { sessionToken: createStaffSession(context, staff.id) };
}

export function endSession(context: AppContext, request: Request): void {
  revokeStaffSession(context, request.session!.sessionToken);
  request.session = null;
}

export function requireSignedInStaff(
  request: Request,
  response: AdminResponse,
  next: NextFunction,
): void {
  const staff = findSignedInStaff(response.locals.context, request);
  if (!staff) {
    const query =
      request.method === 'GET'
        ? `?next=${encodeURIComponent(request.originalUrl)}`
        : '?unsaved=true';
    return response.redirect(303, SIGN_IN_PATH + query);
  }
  response.locals.staff = staff;
  next();
}
