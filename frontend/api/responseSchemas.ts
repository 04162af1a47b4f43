import type { ZodType } from 'zod/v3';
import * as validators from './generated/validators/zod.gen';

const validatorsByName: Record<string, ZodType> = validators;

/** Returns the generated validator for an operation: `zGetBasketResponse` for `getBasket`. */
export function getResponseSchema(operationId: string): ZodType {
  const name = `z${operationId.charAt(0).toUpperCase()}${operationId.slice(1)}Response`;
  const schema = validatorsByName[name];
  if (!schema) throw new Error(`operationId "${operationId}" has no generated validator ${name}`);
  return schema;
}
