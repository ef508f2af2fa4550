import { NEWEST_FIRST_CURSOR } from '../db/cursorPositions.js';
import { createPage, PAGE_QUERY_LIMIT, parseCursor } from '../http/pagination.js';

/** Records an administrator's action in the transaction that performs it. */
export async function recordAdminAction(transaction, { adminId, action, targetId = null }) {
  await transaction.queryRows(
    'INSERT INTO admin_actions (admin_id, action, target_id) VALUES ($1, $2, $3)',
    [adminId, action, targetId],
  );
}

/** Names are joined at read time, so an erased user or a deleted promotion has a null label. */
export async function listAdminActions(queryable, cursor) {
  const { timestamp, id } = parseCursor(cursor);
  const actions = await queryable.queryRows(
    `SELECT actions.id, action, admin_id, admins.name AS admin_name, target_id, actions.created_at,
       coalesce(targets.name, trips.reference_number::text, promotions.title) AS target_label
     FROM admin_actions AS actions
     JOIN users AS admins ON admins.id = admin_id
     LEFT JOIN users AS targets ON targets.id = target_id
     LEFT JOIN trips ON trips.id = target_id
     LEFT JOIN promotions ON promotions.id = target_id
     WHERE (actions.created_at, actions.id) < ${NEWEST_FIRST_CURSOR}
     ORDER BY actions.created_at DESC, actions.id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [timestamp, id],
  );
  return createPage(actions, (action) => action.createdAt);
}
