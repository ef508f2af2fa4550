import { recordAdminAction } from '../audit/auditQueries.js';
import { revokeUnverifiedSessions } from '../auth/unverifiedSessions.js';
import { createFieldError } from '../http/createFieldError.js';
import { calculateFare } from '../trips/fare.js';
import { convertToE164 } from '../users/phoneNumbers.js';
import { lockSettingsForUpdate, saveSettings } from './settingsQueries.js';

const EXAMPLE_DISTANCE_KM = 3.2;
const PRICE_FIELDS = ['baseFareEgp', 'perKmEgp'];
const PHONE_FIELDS = ['supportNumber', 'contractingNumber'];

/** PostgreSQL would round a third decimal, and so save a price that nobody typed. */
function assertWholePiastres(prices) {
  for (const fieldName of PRICE_FIELDS) {
    const price = prices[fieldName];
    if (price !== undefined && Number(price.toFixed(2)) !== price) {
      throw createFieldError(fieldName, 'must have at most two decimals');
    }
  }
}

function mergeSettings(currentSettings, changes) {
  const settings = { ...currentSettings, ...changes };
  for (const fieldName of PHONE_FIELDS) {
    if (changes[fieldName]) settings[fieldName] = convertToE164(changes[fieldName]);
  }
  return settings;
}

export function calculateExampleFare(prices) {
  assertWholePiastres(prices);
  return { distanceKm: EXAMPLE_DISTANCE_KM, fareEgp: calculateFare(prices, EXAMPLE_DISTANCE_KM) };
}

/** Applies the API's `SettingsUpdate` and returns the settings. */
export function updateSettings(context, { adminId, changes }) {
  assertWholePiastres(changes);
  return context.database.runTransaction(async (transaction) => {
    const currentSettings = await lockSettingsForUpdate(transaction);
    const settings = mergeSettings(currentSettings, changes);
    if (settings.policyVersion < currentSettings.policyVersion) {
      throw createFieldError('policyVersion', `must be at least ${currentSettings.policyVersion}`);
    }
    if (settings.otpEnabled && !currentSettings.otpEnabled) {
      await revokeUnverifiedSessions(context, transaction);
    }
    await recordAdminAction(transaction, { adminId, action: 'update_settings' });
    return saveSettings(transaction, settings);
  });
}
