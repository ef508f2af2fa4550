import { recordAdminAction } from '../audit/auditQueries.js';
import { ApiError } from '../http/apiError.js';
import { createFieldError } from '../http/createFieldError.js';
import { deletePromotionRow, insertPromotionRow, updatePromotionRow } from './promotionQueries.js';

function parsePromotionFields(fields) {
  if (fields.validTo < fields.validFrom) {
    throw createFieldError('validTo', 'must not be before validFrom');
  }
  return { ...fields, title: fields.title.trim(), body: fields.body.trim() };
}

/** Runs `writeRow`, which returns the affected promotion, and audits it in the same transaction. */
function runAuditedWrite(database, { adminId, action }, writeRow) {
  return database.runTransaction(async (transaction) => {
    const promotion = await writeRow(transaction);
    if (!promotion) throw new ApiError('not_found');
    await recordAdminAction(transaction, { adminId, action, targetId: promotion.id });
    return promotion;
  });
}

export function createPromotion(database, { adminId, fields }) {
  return runAuditedWrite(database, { adminId, action: 'create_promotion' }, (transaction) =>
    insertPromotionRow(transaction, parsePromotionFields(fields)),
  );
}

export function updatePromotion(database, { adminId, promotionId, fields }) {
  return runAuditedWrite(database, { adminId, action: 'update_promotion' }, (transaction) =>
    updatePromotionRow(transaction, promotionId, parsePromotionFields(fields)),
  );
}

export async function deletePromotion(database, { adminId, promotionId }) {
  await runAuditedWrite(database, { adminId, action: 'delete_promotion' }, (transaction) =>
    deletePromotionRow(transaction, promotionId),
  );
}
