import { endSession } from '../auth/sessions.js';
import { endAvailability } from '../trips/tripParticipation.js';
import { publishUserUpdate } from './userEvents.js';

/** Emits the user's final state before ending the session closes the sockets. Returns the user. */
export async function signOutDisabledUser(context, transaction, userId) {
  await endAvailability(context, transaction, userId);
  const user = await publishUserUpdate(context, transaction, userId);
  await endSession(context, transaction, userId);
  return user;
}
