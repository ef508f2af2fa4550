import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { formatDistance, formatKilometers } from '../../utils/formatters';
import { LoadNote } from '../trip/LoadNote';
import { TripStops } from '../trip/TripStops';
import { CountdownRing } from '../ui/CountdownRing';
import { Money } from '../ui/Money';
import { Text } from '../ui/Text';

const MIN_THREE_DIGIT_FARE = 100;
const RING_SIZES = {
  regular: { diameter: 200, fareSize: 56, longFareSize: 36, labelSize: 16 },
  compact: { diameter: 144, fareSize: 36, longFareSize: 26, labelSize: 13 },
};

function FareCountdown({ tripOffer, size }) {
  const { t } = useTranslation();
  const { sentAt, expiresAt, fareEgp } = tripOffer;
  const { diameter, fareSize, longFareSize, labelSize } = RING_SIZES[size];
  return (
    <CountdownRing
      startedAt={sentAt}
      deadline={expiresAt}
      size={diameter}
      color={colors.success.light}
      fillColor={colors.primary.deep}
    >
      {(secondsLeft) => (
        <>
          <Money
            amount={fareEgp}
            size={fareEgp < MIN_THREE_DIGIT_FARE ? fareSize : longFareSize}
            color={colors.white}
          />
          <Text size={labelSize} weight="semibold" align="center" color={colors.success.light}>
            {t('driver:offer.secondsLeft', { count: secondsLeft })}
          </Text>
        </>
      )}
    </CountdownRing>
  );
}

function DistanceTile({ value, label, isCompact }) {
  return (
    <View
      accessible
      className={`justify-center rounded-card bg-inverse-card px-2 ${isCompact ? 'py-1.5' : 'flex-1 py-2.5'}`}
    >
      <Text size={isCompact ? 18 : 20} weight="bold" align="center" color={colors.white}>
        {value}
      </Text>
      <Text size={isCompact ? 12 : 13} align="center" color={colors.neutral.DEFAULT}>
        {label}
      </Text>
    </View>
  );
}

/** On a short phone the distances sit beside the ring, so that the stops stay in view. */
export function TripOfferDetails({ tripOffer }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  return (
    <View className="gap-3">
      <View className={isCompact ? 'flex-row items-center gap-5 pb-1 ps-2 pt-4' : 'gap-7 pt-6'}>
        <FareCountdown tripOffer={tripOffer} size={isCompact ? 'compact' : 'regular'} />
        <View className={`gap-2.5 ${isCompact ? 'flex-1' : 'flex-row'}`}>
          <DistanceTile
            value={formatDistance(tripOffer.pickupDistanceMeters)}
            label={t('driver:offer.pickupDistance')}
            isCompact={isCompact}
          />
          <DistanceTile
            value={formatKilometers(tripOffer.distanceKm)}
            label={t('driver:offer.tripDistance')}
            isCompact={isCompact}
          />
        </View>
      </View>
      <View className="rounded-card bg-inverse-card px-4 py-3">
        <TripStops trip={tripOffer} hasLabel={!isCompact} isInverse />
      </View>
      <LoadNote note={tripOffer.loadNote} tone="inverseWarning" />
    </View>
  );
}
