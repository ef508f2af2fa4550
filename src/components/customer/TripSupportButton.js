import Headset from 'lucide-react-native/icons/headset';
import { useTranslation } from 'react-i18next';
import { openTripSupport } from '../../services/contactService';
import { useSupportNumber } from '../../store/configStore';
import { requestConfirmation } from '../../store/confirmationStore';
import { IconButton } from '../ui/IconButton';

export function TripSupportButton({ trip }) {
  const { t } = useTranslation();
  const supportNumber = useSupportNumber();
  if (!supportNumber) return null;

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      icon: Headset,
      title: t('trip:problem'),
      message: t('customer:trip.supportMessage', { referenceNumber: trip.referenceNumber }),
      confirmLabel: t('customer:trip.contactSupport'),
    });
    if (isConfirmed) await openTripSupport(trip);
  }

  return (
    <IconButton
      icon={Headset}
      label={t('trip:problem')}
      variant="floating"
      onPress={handlePress}
      className="self-end"
    />
  );
}
