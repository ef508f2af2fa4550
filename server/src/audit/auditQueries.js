/** Records an administrator's action in the transaction that performs it. */
export async function recordAdminAction(transaction, { adminId, action, targetId = null }) {
  await transaction.queryRows(
    'INSERT INTO admin_actions (admin_id, action, target_id) VALUES ($1, $2, $3)',
    [adminId, action, targetId],
  );
}
