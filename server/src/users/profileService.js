import { lockCaller } from '../auth/authentication.js';
import { ApiError } from '../http/apiError.js';
import { createFieldError } from '../http/createFieldError.js';
import { assertNoActiveTrip, endAvailability } from '../trips/tripParticipation.js';
import { markPending, updatePlate } from '../verification/verificationQueries.js';
import { recordConsent, updateName, updateRole } from './accountQueries.js';
import { findUser } from './userQueries.js';

/** Returns one trimmed line. Direction marks go too: they would reorder the text around it. */
function cleanProfileText(fieldName, text) {
  const cleanedText = text
    .toWellFormed()
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  if (!/[\p{L}\p{N}]/u.test(cleanedText)) {
    throw createFieldError(fieldName, 'must contain a letter or a digit');
  }
  return cleanedText;
}

async function switchRole(context, transaction, user, role) {
  if (user.role === 'admin') throw new ApiError('forbidden');
  await assertNoActiveTrip(transaction, user.id);
  await endAvailability(context, transaction, user.id);
  await updateRole(transaction, user.id, role);
}

/** Saves the name and plate. A review covers both, so a change needs a new one in either role. */
async function updateIdentity(context, transaction, user, changes) {
  const name = changes.name && cleanProfileText('name', changes.name);
  const plate = changes.plate && cleanProfileText('plate', changes.plate);
  const isNameChanged = name !== undefined && name !== user.name;
  const isPlateChanged = plate !== undefined && plate !== user.driverProfile?.plate;
  const isSubmitted = ['pending', 'approved'].includes(user.driverProfile?.verification);

  if (isSubmitted && (isNameChanged || isPlateChanged)) {
    await endAvailability(context, transaction, user.id);
    await markPending(transaction, user.id);
  }
  if (isNameChanged) await updateName(transaction, user.id, name);
  if (isPlateChanged) await updatePlate(transaction, user.id, plate);
}

/** Applies the API's `ProfileUpdate` and returns the user. */
export function updateProfile(context, caller, changes) {
  return context.database.runTransaction(async (transaction) => {
    await lockCaller(transaction, caller);
    const user = await findUser(transaction, caller.id);
    const { role = user.role, plate, consentVersion } = changes;
    if (plate && role !== 'driver' && !user.driverProfile) {
      throw createFieldError('plate', 'requires the driver role');
    }

    if (role !== user.role) await switchRole(context, transaction, user, role);
    await updateIdentity(context, transaction, user, changes);
    if (consentVersion) await recordConsent(transaction, user.id, consentVersion);
    return findUser(transaction, user.id);
  });
}
