const PAGE_SIZE = 25;

/** What staff asked of a list. An empty `search` matches every row. */
export interface ListQuery {
  search: string;
  pageNumber: number;
}

export const DEFAULT_LIST_QUERY: ListQuery = { search: '', pageNumber: 1 };

/** A page of a back office list. Page and item numbers start at 1. */
export interface NumberedPage<Item> {
  items: Item[];
  totalCount: number;
  pageNumber: number;
  pageCount: number;
  firstItemNumber: number;
}

/** A `requestedPageNumber` past the end selects the last page. */
export function selectNumberedPage<Item>(
  requestedPageNumber: number,
  totalCount: number,
  selectItems: (limit: number, offset: number) => Item[],
): NumberedPage<Item> {
  const pageCount = Math.max(1, Math.ceil(totalCount / PAGE_SIZE));
  const pageNumber = Math.min(requestedPageNumber, pageCount);
  const offset = (pageNumber - 1) * PAGE_SIZE;
  const items = selectItems(PAGE_SIZE, offset);
  return { items, totalCount, pageNumber, pageCount, firstItemNumber: offset + 1 };
}

export function sliceNumberedPage<Item>(pageNumber: number, items: Item[]): NumberedPage<Item> {
  return selectNumberedPage(pageNumber, items.length, (limit, offset) =>
    items.slice(offset, offset + limit),
  );
}
