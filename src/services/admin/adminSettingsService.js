import { updateSettings } from '../../api/adminApi';
import constraints from '../../api/constraints.json';
import { isValidLocalPhone } from '../../api/validators';
import { i18n } from '../../i18n';
import { parseDecimal } from '../../utils/decimals';
import { logError } from '../../utils/logError';
import { convertToLocalPhone } from '../../utils/phone';
import { refreshConfig } from '../sessionService';

/** @import { Settings, SettingsUpdate } from '../../api/schema' */

/** The numeric settings, with the number of decimals that each allows. */
export const DECIMAL_COUNT_BY_FIELD = {
  baseFareEgp: 2,
  perKmEgp: 2,
  orderTimeoutSec: 0,
  radiusKm: 2,
  maxDrivers: 0,
  policyVersion: 0,
};

const NUMBER_FIELDS = Object.keys(DECIMAL_COUNT_BY_FIELD);
const PHONE_FIELDS = ['supportNumber', 'contractingNumber'];

/** Returns the message for `text` in a numeric field, or undefined when it is valid. */
export function getNumberError(
  fieldName,
  text,
  minimum = constraints.SettingsUpdate[fieldName].minimum,
) {
  const { maximum } = constraints.SettingsUpdate[fieldName];
  const maxDecimalCount = DECIMAL_COUNT_BY_FIELD[fieldName];
  const decimal = parseDecimal(text);

  if (!decimal || decimal.value < minimum || decimal.value > maximum) {
    return i18n.t('admin:settings.errors.range', { minimum, maximum });
  }
  if (decimal.decimalCount > maxDecimalCount) {
    return maxDecimalCount === 0
      ? i18n.t('admin:settings.errors.integer')
      : i18n.t('admin:settings.errors.decimals');
  }
  return undefined;
}

/** Returns the message for `text` in a phone field, or undefined when it is valid or blank. */
export function getPhoneError(text) {
  const isValid = text.trim() === '' || isValidLocalPhone(convertToLocalPhone(text));
  return isValid ? undefined : i18n.t('admin:settings.errors.phone');
}

/** @param {Settings} settings */
export function convertToFormValues(settings) {
  return Object.fromEntries([
    ...NUMBER_FIELDS.map((name) => [name, String(settings[name])]),
    ...PHONE_FIELDS.map((name) => [name, convertToLocalPhone(settings[name] ?? '')]),
    ['otpEnabled', settings.otpEnabled],
  ]);
}

function parseFormValues(formValues) {
  return Object.fromEntries([
    ...NUMBER_FIELDS.map((name) => [name, parseDecimal(formValues[name]).value]),
    ...PHONE_FIELDS.map((name) => [name, convertToLocalPhone(formValues[name]) || null]),
    ['otpEnabled', formValues.otpEnabled],
  ]);
}

/**
 * Returns the valid `formValues` that differ from `settings`. Sending only these keeps another
 * administrator's change to a different field.
 *
 * @returns {SettingsUpdate}
 */
export function getSettingsChanges(formValues, settings) {
  const savedValues = parseFormValues(convertToFormValues(settings));
  return Object.fromEntries(
    Object.entries(parseFormValues(formValues)).filter(
      ([name, value]) => value !== savedValues[name],
    ),
  );
}

/** @type {(changes: SettingsUpdate) => Promise<Settings>} */
export async function saveSettings(changes) {
  const settings = await updateSettings(changes);
  refreshConfig().catch((error) => logError('refreshConfig', error));
  return settings;
}
