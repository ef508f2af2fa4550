import { ApiError } from './apiError.js';

export const PAGE_SIZE = 20;
/** The LIMIT of a list query. The extra row shows whether another page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

const CURSOR_PATTERN = /^(\d{1,13})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

/** Returns the keyset position `{ timestamp, id }`; both are null on the first page. */
export function parseCursor(cursor) {
  if (cursor === undefined) return { timestamp: null, id: null };
  const match = CURSOR_PATTERN.exec(cursor);
  if (!match) throw new ApiError('invalid_cursor');
  return { timestamp: new Date(Number(match[1])), id: match[2] };
}

/** Builds a list response from up to PAGE_QUERY_LIMIT items ordered by a timestamp and `id`. */
export function createPage(items, getTimestamp) {
  if (items.length <= PAGE_SIZE) return createSinglePage(items);
  const lastItem = items[PAGE_SIZE - 1];
  return {
    items: items.slice(0, PAGE_SIZE),
    nextCursor: `${getTimestamp(lastItem).getTime()}_${lastItem.id}`,
  };
}

export function createSinglePage(items) {
  return { items, nextCursor: null };
}
