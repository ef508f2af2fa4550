import { normalizeDigits } from './digits';

/** @import { ProfileUpdate, User } from '../api/schema' */

/** Matches the server's cleaning, which also removes the direction marks of pasted text. */
const cleanText = (text) =>
  text
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

/** @param {User} user */
export function isProfileComplete({ name, role, driverProfile }) {
  return name !== null && (role !== 'driver' || driverProfile.plate !== null);
}

/** @returns {ProfileUpdate} The profile form's values. Only a driver's form has `plate`. */
export function createProfileUpdate({ name, plate }) {
  return {
    name: cleanText(name),
    plate: plate && normalizeDigits(cleanText(plate)),
  };
}

/**
 * Whether `update` returns an approved driver to review. It does so in the customer role too.
 *
 * @param {User} user
 * @param {ProfileUpdate} update
 */
export function isApprovalRevokedBy({ name, driverProfile }, update) {
  if (driverProfile?.verification !== 'approved') return false;
  const { plate = driverProfile.plate } = update;
  return update.name !== name || plate !== driverProfile.plate;
}
