import type { Request, Response } from 'express';
import type { AppContext } from '../config/context.ts';
import type { Staff } from '../services/staff/staffSession.service.ts';

/** `AdminRequest<'id'>` is a request to a route that has an `:id` parameter. */
export type AdminRequest<ParameterName extends string = never> = Request<
  Record<ParameterName, string>
>;

/** Templates can read every local. `staff` is set on every route except sign-in. */
export type AdminResponse = Response<unknown, { context: AppContext; staff: Staff }>;

/** A message that the next page shows once. */
export interface Flash {
  tone: 'success' | 'danger';
  message: string;
  /** Shown beside the message with a Copy button. */
  copyText?: string;
}
