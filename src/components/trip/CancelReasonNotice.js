import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';

const REASON_CODES = [
  'no_show',
  'load_too_large',
  'breakdown',
  'driver_unreachable',
  'account_blocked',
];

/** `reason` is a reason code, text that an administrator typed, or null. */
export function CancelReasonNotice({ reason }) {
  const { t } = useTranslation();
  if (!reason) return null;
  const description = REASON_CODES.includes(reason) ? t(`trip:cancelReason.${reason}`) : reason;
  return (
    <Notice icon={Info} tone="neutral" message={t('trip:cancelReasonNotice', { description })} />
  );
}
