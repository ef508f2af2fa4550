import Clock from 'lucide-react-native/icons/clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OrderButton } from '../../components/customer/OrderButton';
import { MapScreen } from '../../components/map/MapScreen';
import { CancelReasonNotice } from '../../components/trip/CancelReasonNotice';
import { TripRouteMap } from '../../components/trip/TripRouteMap';
import { TripStops } from '../../components/trip/TripStops';
import { BackButton } from '../../components/ui/BackButton';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Illustration } from '../../components/ui/Illustration';
import { Money } from '../../components/ui/Money';
import { Heading, SecondaryText } from '../../components/ui/Text';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { dismissEndedTrip } from '../../store/currentTripStore';
import { fillDraftFromTrip } from '../../store/orderDraftStore';

/** A trip that expired, or that its driver or an administrator cancelled. */
export function OrderEndedScreen({ trip }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const [fareEgp, setFareEgp] = useState(trip.fareEgp);
  const illustration =
    trip.status === 'expired' ? (
      <Illustration icon={Clock} />
    ) : (
      <Illustration icon={X} tone="danger" />
    );
  useBackHandler(dismissEndedTrip);

  function editTrip() {
    fillDraftFromTrip(trip);
    dismissEndedTrip();
  }

  return (
    <MapScreen
      renderMap={(insets) => (
        <>
          <TripRouteMap trip={trip} {...insets} />
          <View className="absolute inset-0 bg-inverse/20" />
        </>
      )}
      header={<BackButton variant="floating" onPress={dismissEndedTrip} />}
      footer={
        <>
          <OrderButton
            label={t('customer:ended.retry')}
            icon={RotateCcw}
            estimate={{ pickup: trip.pickup, dropoff: trip.dropoff, fareEgp }}
            loadNote={trip.loadNote}
            onFareChange={setFareEgp}
          />
          <Button label={t('customer:ended.edit')} variant="outline" onPress={editTrip} />
        </>
      }
    >
      {!isCompact && illustration}
      <View>
        <Heading size={isCompact ? 18 : 22} align="center">
          {t(`customer:ended.title.${trip.status}`)}
        </Heading>
        <SecondaryText size={14} align="center">
          {t('customer:ended.message')}
        </SecondaryText>
      </View>
      <CancelReasonNotice reason={trip.cancelReason} />
      <Card>
        <TripStops trip={trip} numberOfLines={1} trailing={<Money amount={fareEgp} />} />
      </Card>
    </MapScreen>
  );
}
