import type { InfiniteData } from '@reduxjs/toolkit/query';
import { PERSISTED_ENDPOINTS } from '@/api/persistedEndpoints';
import { getResponseSchema } from '@/api/responseSchemas';
import type { CachedQuery } from '@/database/cachedQueryRepository';

/** Every stored page is read at start-up and requested again when its list mounts. */
const MAX_STORED_PAGE_COUNT = 5;

function isInfiniteData(value: unknown): value is InfiniteData<unknown, unknown> {
  return typeof value === 'object' && value !== null && 'pageParams' in value;
}

function isSearchQuery({ arg }: CachedQuery): boolean {
  return typeof arg === 'object' && arg !== null && 'search' in arg;
}

export function isPublicQuery(query: CachedQuery): boolean {
  return PERSISTED_ENDPOINTS[query.endpointName] === 'public';
}

/** Search results are not stored, because a few typed words would evict every other list. */
export function isStorableQuery(query: CachedQuery): boolean {
  return (
    query.endpointName in PERSISTED_ENDPOINTS && query.value !== undefined && !isSearchQuery(query)
  );
}

/** False for an entry that an earlier release stored in a shape that this one cannot show. */
export function isCompatibleQuery({ endpointName, value }: CachedQuery): boolean {
  if (!(endpointName in PERSISTED_ENDPOINTS)) return false;
  const schema = getResponseSchema(endpointName);
  const responses = isInfiniteData(value) ? value.pages : [value];
  return responses.every((response) => schema.safeParse(response).success);
}

export function limitPageCount(query: CachedQuery): CachedQuery {
  if (!isInfiniteData(query.value)) return query;
  const pages = query.value.pages.slice(0, MAX_STORED_PAGE_COUNT);
  const pageParams = query.value.pageParams.slice(0, MAX_STORED_PAGE_COUNT);
  return { ...query, value: { pages, pageParams } };
}
