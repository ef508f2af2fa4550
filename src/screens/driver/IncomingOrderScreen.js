import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { TripOfferActions } from '../../components/driver/TripOfferActions';
import { TripOfferDetails } from '../../components/driver/TripOfferDetails';
import { TripOfferTabs } from '../../components/driver/TripOfferTabs';
import { FadeIn } from '../../components/ui/FadeIn';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { Heading } from '../../components/ui/Text';
import { colors } from '../../constants/tokens';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useTripOfferStore } from '../../store/tripOfferStore';

// Back must neither reject an order by accident nor act on the screen underneath.
function ignoreBackPress() {}

export function IncomingOrderScreen() {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const tripOffers = useTripOfferStore((state) => state.tripOffers);
  const [selectedTripId, setSelectedTripId] = useState(null);
  useBackHandler(ignoreBackPress);
  useEffect(() => Keyboard.dismiss(), []);

  const tripOffer = tripOffers.find(({ tripId }) => tripId === selectedTripId) ?? tripOffers[0];
  if (!tripOffer) return null;

  const total = tripOffers.length;
  const position = tripOffers.indexOf(tripOffer) + 1;
  return (
    <Screen
      background="inverse"
      subheader={
        <View className={`gap-2 px-5 ${isCompact ? 'pt-1' : 'pt-5'}`}>
          <Heading size={isCompact ? 22 : 26} align="center" color={colors.white}>
            {total > 1
              ? t('driver:offer.titleWithPosition', { position, total })
              : t('driver:offer.title')}
          </Heading>
          {total > 1 && (
            <TripOfferTabs
              tripOffers={tripOffers}
              selectedTripId={tripOffer.tripId}
              onSelect={setSelectedTripId}
            />
          )}
        </View>
      }
      // The key ends a press that began on an offer which has closed since.
      footer={<TripOfferActions key={tripOffer.tripId} tripOffer={tripOffer} />}
    >
      <ScreenContent className="px-5 pb-2" persistentScrollbar>
        <FadeIn key={tripOffer.tripId}>
          <TripOfferDetails tripOffer={tripOffer} />
        </FadeIn>
      </ScreenContent>
    </Screen>
  );
}
