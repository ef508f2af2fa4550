import { ApiError } from '../http/apiError.js';
import { lockSettingsForShare } from '../settings/settingsQueries.js';
import { findActiveTripId } from '../trips/tripStateQueries.js';
import {
  insertAccount,
  lockAccountByPhone,
  recordConsent,
  updateRole,
} from '../users/accountQueries.js';
import { findUser } from '../users/userQueries.js';
import { assertAccountEnabled, lockCaller } from './authentication.js';
import { redeemOtpCode } from './otpCodes.js';
import { endSession, startSession } from './sessions.js';

/** Ends the earlier sign-in and applies `role`, unless the account is an admin or on a trip. */
async function prepareExistingAccount(context, transaction, account, role) {
  await endSession(context, transaction, account.id);
  const isRoleChange = account.role !== 'admin' && account.role !== role;
  if (isRoleChange && !(await findActiveTripId(transaction, account.id))) {
    await updateRole(transaction, account.id, role);
  }
}

/** Signs in an E.164 `phone`, creating its user if needed. Returns `{ token, user }`. */
export async function logIn(context, { phone, role, consentVersion, code }) {
  const { config, database, sessionTokens } = context;
  const hasCode = code !== undefined;

  const { otpError, user, sessionId } = await database.runTransaction(async (transaction) => {
    // The lock keeps a sign-in without a code from committing after verification is switched on.
    const { otpEnabled } = await lockSettingsForShare(transaction);
    const account = await lockAccountByPhone(transaction, phone);
    if (account) assertAccountEnabled(account);

    if (hasCode) {
      const error = await redeemOtpCode(config, transaction, { phone, code });
      if (error) return { otpError: error };
    } else if (otpEnabled || account?.role === 'admin') {
      throw new ApiError('otp_required');
    }

    if (account) await prepareExistingAccount(context, transaction, account, role);
    const userId = account?.id ?? (await insertAccount(transaction, { phone, role }));
    await recordConsent(transaction, userId, consentVersion);
    return {
      sessionId: await startSession(transaction, userId, { isOtpVerified: hasCode }),
      user: await findUser(transaction, userId),
    };
  });

  if (otpError) throw otpError;
  return { token: await sessionTokens.signToken({ userId: user.id, sessionId }), user };
}

export function logOut(context, caller) {
  return context.database.runTransaction(async (transaction) => {
    await lockCaller(transaction, caller);
    await endSession(context, transaction, caller.id);
  });
}
