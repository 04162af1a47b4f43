import type { Request } from 'express';
import { z } from 'zod';
import type { ListQuery } from '../../utils/numberedPage.ts';

const MAX_SEARCH_LENGTH = 200;

export const searchSchema = z
  .string()
  .trim()
  .overwrite((text) => text.slice(0, MAX_SEARCH_LENGTH))
  .catch('');

const pageNumberSchema = z.coerce.number().int().min(1).catch(1);

/** Reads `?search=` and `?page=`. A malformed value counts as absent. */
export function parseListQuery({ query }: Pick<Request, 'query'>): ListQuery {
  return {
    search: searchSchema.parse(query.search),
    pageNumber: pageNumberSchema.parse(query.page),
  };
}

/** Reads a query parameter that `lists.filters` sets. Anything but a key of `labels` is no filter. */
export function parseFilter<Filter extends string>(
  value: unknown,
  labels: Record<Filter, string>,
): Filter | undefined {
  return (Object.keys(labels) as Filter[]).find((filter) => filter === value);
}
