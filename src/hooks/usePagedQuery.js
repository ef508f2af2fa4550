import { useInfiniteQuery } from '@tanstack/react-query';

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.items);
}

/** Queries a cursor-paged list through `fetchPage(cursor)`. Its `data` is the loaded items. */
export function usePagedQuery(queryKey, fetchPage) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
  });
}
