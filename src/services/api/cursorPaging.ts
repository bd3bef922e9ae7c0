export interface CursorPage<Item> {
  results: Item[];
  nextCursor?: string;
}

/** The `infiniteQueryOptions` of every list. Send `pageParam` as the `cursor` parameter. */
export const cursorPagingOptions = {
  initialPageParam: '',
  getNextPageParam: (lastPage: { nextCursor?: string }): string | undefined => lastPage.nextCursor,
};

export function flattenPages<Item>(data: { pages: CursorPage<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap(page => page.results) ?? [];
}
