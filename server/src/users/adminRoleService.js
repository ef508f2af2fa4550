import { assertAccountEnabled } from '../auth/authentication.js';
import { deleteOtpCodes, generateOtpCode, storeOtpCode } from '../auth/otpCodes.js';
import { endSession } from '../auth/sessions.js';
import { assertNoActiveTrip } from '../trips/tripParticipation.js';
import { insertAccount, lockAccountByPhone, updateRole } from './accountQueries.js';

async function promoteAccount(context, transaction, account) {
  assertAccountEnabled(account);
  await assertNoActiveTrip(transaction, account.id);
  await endSession(context, transaction, account.id);
  await updateRole(transaction, account.id, 'admin');
}

/** Makes an E.164 `phone` an administrator, signs it out, and returns a one-time code for it. */
export function grantAdminRole(context, phone) {
  return context.database.runTransaction(async (transaction) => {
    const account = await lockAccountByPhone(transaction, phone);
    if (account) {
      await promoteAccount(context, transaction, account);
    } else {
      await insertAccount(transaction, { phone, role: 'admin' });
    }
    const code = generateOtpCode();
    await storeOtpCode(context.config, transaction, { phone, code, channel: 'cli' });
    return code;
  });
}

/** Makes an administrator a customer again, and signs that user out. */
export function revokeAdminRole(context, phone) {
  return context.database.runTransaction(async (transaction) => {
    const account = await lockAccountByPhone(transaction, phone);
    if (account?.role !== 'admin') throw new Error(`${phone} is not an administrator`);
    await endSession(context, transaction, account.id);
    await updateRole(transaction, account.id, 'customer');
    await deleteOtpCodes(transaction, phone);
  });
}
