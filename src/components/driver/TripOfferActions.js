import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { acceptTripOffer, rejectTripOffer } from '../../services/driver/tripOfferService';
import { useTripOfferStore } from '../../store/tripOfferStore';
import { Button } from '../ui/Button';

export function TripOfferActions({ tripOffer }) {
  const { t } = useTranslation();
  const isAccepting = useTripOfferStore((state) => state.acceptingTripId !== null);
  return (
    <View className="flex-row gap-3">
      <Button
        label={t('driver:offer.accept')}
        icon={Check}
        variant="inverseSuccess"
        size="large"
        isLoading={isAccepting}
        onPress={() => acceptTripOffer(tripOffer)}
        className="flex-1"
      />
      <Button
        label={t('driver:offer.reject')}
        variant="inverseDanger"
        disabled={isAccepting}
        onPress={() => rejectTripOffer(tripOffer)}
        className="w-1/3"
      />
    </View>
  );
}
