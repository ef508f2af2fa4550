import { i18n } from '../i18n';
import { convertToLocalPhone } from './phone';

const ADDRESS_SEPARATOR = '، ';
const METERS_PER_KM = 1000;
const DISTANCE_STEP_METERS = 50;

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

/** Formats with the digits 0-9, such as `6,420` or `12.5`. */
export function formatNumber(value) {
  return numberFormat.format(value);
}

export function formatMoney(amountEgp) {
  return `${formatNumber(amountEgp)} ${i18n.t('common:currency')}`;
}

export function formatKilometers(distanceKm) {
  return i18n.t('common:kilometers', { value: distanceKm.toFixed(1) });
}

/** Formats in steps of 50 m under one kilometre, and in kilometres from there. */
export function formatDistance(distanceMeters) {
  const stepCount = Math.max(1, Math.round(distanceMeters / DISTANCE_STEP_METERS));
  const roundedMeters = stepCount * DISTANCE_STEP_METERS;
  return roundedMeters < METERS_PER_KM
    ? i18n.t('common:meters', { value: roundedMeters })
    : formatKilometers(distanceMeters / METERS_PER_KM);
}

/** Formats as `m:ss`. */
export function formatCountdown(totalSeconds) {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function formatRoleAndPhone({ role, phone }) {
  return joinDetails(i18n.t(`account:role.${role}`), convertToLocalPhone(phone));
}

export function joinAddress(...parts) {
  return parts.filter(Boolean).join(ADDRESS_SEPARATOR);
}

/** Splits an address into its most specific part and the remainder. */
export function splitAddress(address) {
  const [title, ...otherParts] = address.split(ADDRESS_SEPARATOR);
  return { title, subtitle: joinAddress(...otherParts) };
}
