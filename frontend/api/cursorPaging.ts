import type { InfiniteData } from '@reduxjs/toolkit/query';

/** Null requests the first page. */
export type Cursor = string | null;

interface Page<Item> {
  items: Item[];
  nextCursor: Cursor;
}

/** The `infiniteQueryOptions` of an endpoint that returns `{ items, nextCursor }`. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

export function listPageItems<Item>(data: InfiniteData<Page<Item>, Cursor>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
