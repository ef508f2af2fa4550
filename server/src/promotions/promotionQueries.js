import { CAIRO_TIME_ZONE } from '../db/cairoTime.js';
import { NEWEST_FIRST_CURSOR } from '../db/cursorPositions.js';
import { createPage, PAGE_QUERY_LIMIT, parseCursor } from '../http/pagination.js';

const PROMOTION_COLUMNS = 'id, audience, title, body, valid_from, valid_to';

/** `condition` numbers its parameters from $3. */
async function queryPromotionPage(queryable, { cursor, condition = 'true', values = [] }) {
  const position = parseCursor(cursor);
  const rows = await queryable.queryRows(
    `SELECT ${PROMOTION_COLUMNS}, created_at FROM promotions
     WHERE ${condition} AND (created_at, id) < ${NEWEST_FIRST_CURSOR}
     ORDER BY created_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [position.timestamp, position.id, ...values],
  );
  const { items, nextCursor } = createPage(rows, (row) => row.createdAt);
  return { items: items.map(({ createdAt: _createdAt, ...promotion }) => promotion), nextCursor };
}

export function listAllPromotions(queryable, cursor) {
  return queryPromotionPage(queryable, { cursor });
}

/** Lists the promotions for `audience` whose dates include the Cairo day of the instant `now`. */
export function listCurrentPromotions(queryable, { audience, now, cursor }) {
  return queryPromotionPage(queryable, {
    cursor,
    condition: `audience = $3
      AND ($4::timestamptz AT TIME ZONE '${CAIRO_TIME_ZONE}')::date BETWEEN valid_from AND valid_to`,
    values: [audience, now],
  });
}

export function insertPromotionRow(transaction, { audience, title, body, validFrom, validTo }) {
  return transaction.queryRow(
    `INSERT INTO promotions (audience, title, body, valid_from, valid_to)
     VALUES ($1, $2, $3, $4, $5) RETURNING ${PROMOTION_COLUMNS}`,
    [audience, title, body, validFrom, validTo],
  );
}

/** Returns undefined for an unknown `id`. */
export function updatePromotionRow(transaction, id, { audience, title, body, validFrom, validTo }) {
  return transaction.queryRow(
    `UPDATE promotions SET audience = $2, title = $3, body = $4, valid_from = $5, valid_to = $6
     WHERE id = $1 RETURNING ${PROMOTION_COLUMNS}`,
    [id, audience, title, body, validFrom, validTo],
  );
}

/** Returns undefined for an unknown `id`. */
export function deletePromotionRow(transaction, id) {
  return transaction.queryRow('DELETE FROM promotions WHERE id = $1 RETURNING id', [id]);
}
