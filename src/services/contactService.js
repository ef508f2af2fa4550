import { i18n } from '../i18n';
import { useConfigStore } from '../store/configStore';
import { requestConfirmation } from '../store/confirmationStore';
import { extractDigits } from '../utils/digits';
import { convertToLocalPhone } from '../utils/phone';
import { getDevice } from './deviceService';

/** Shows the number when no installed app opens `url`. */
async function openContactUrl(url, phone, failureTitle) {
  try {
    await getDevice().links.openUrl(url);
  } catch {
    await requestConfirmation({
      title: failureTitle,
      message: i18n.t('common:contact.useNumber', { phone: convertToLocalPhone(phone) }),
    });
  }
}

/** @param {string} phone E.164 */
export function callPhone(phone) {
  return openContactUrl(`tel:${phone}`, phone, i18n.t('common:contact.dialerFailed'));
}

/** @param {string} phone E.164 */
export function openWhatsApp(phone, message) {
  const url = `https://wa.me/${extractDigits(phone)}?text=${encodeURIComponent(message)}`;
  return openContactUrl(url, phone, i18n.t('common:contact.whatsAppFailed'));
}

/** Offer this only while the configuration has a `supportNumber`. */
export function openTripSupport({ referenceNumber }) {
  const { supportNumber } = useConfigStore.getState().config;
  return openWhatsApp(
    supportNumber,
    i18n.t('common:contact.tripSupportMessage', { referenceNumber }),
  );
}
