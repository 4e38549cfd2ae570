interface PagingOptions {
  initialPageParam: string | undefined;
  getNextPageParam: (page: { nextCursor: string | null }) => string | null;
}

/** The `useInfiniteQuery` options for the API's `{items, nextCursor}` lists. */
export const PAGING_OPTIONS: PagingOptions = {
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor,
};

export function getPageItems<Item>(data: { pages: { items: Item[] }[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
