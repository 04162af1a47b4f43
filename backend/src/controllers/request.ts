import type { Request, Response } from 'express';
import type { AppContext } from '../config/context.ts';

/** A controller's parameter. `Input` declares the validated `params`, `query` and `body` it reads. */
export type ApiRequest<Input = object> = Input & {
  context: AppContext;
  /** Null for a guest. */
  customerId: string | null;
  request: Request;
  response: Response;
};

/** The parameter of a controller whose route has `access: 'customer'`. */
export type CustomerRequest<Input = object> = ApiRequest<Input> & { customerId: string };
