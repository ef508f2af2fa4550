import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { SecondaryText, Text } from '../ui/Text';

const MARKER_CLASSES = {
  pickup: 'rounded-full bg-primary',
  dropoff: 'rounded-xs bg-danger-bright',
};

/** @param {{ kind: 'pickup' | 'dropoff' }} props */
export function StopMarker({ kind }) {
  return <View className={`h-3 w-3 ${MARKER_CLASSES[kind]}`} />;
}

function ConnectorLine({ isVisible }) {
  return <View className={`w-0.5 flex-1 ${isVisible ? 'bg-foreground-faint/40' : ''}`} />;
}

/** One stop. A pick-up row directly above a drop-off row joins it with a line. */
export function StopRow({ kind, address, hasLabel = false, isInverse = false, numberOfLines = 2 }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      <View className="items-center gap-1">
        <ConnectorLine isVisible={kind === 'dropoff'} />
        <StopMarker kind={kind} />
        <ConnectorLine isVisible={kind === 'pickup'} />
      </View>
      <View className="flex-1 py-1">
        {hasLabel && (
          <SecondaryText color={isInverse ? colors.neutral.DEFAULT : colors.foreground.secondary}>
            {t(`trip:stop.${kind}`)}
          </SecondaryText>
        )}
        <Text
          size={hasLabel ? 16 : 14}
          weight="semibold"
          color={isInverse ? colors.white : undefined}
          numberOfLines={numberOfLines}
        >
          {address ?? t('trip:erasedAddress')}
        </Text>
      </View>
    </View>
  );
}

/** Both stops of a trip or trip offer, with an optional `trailing` element such as the fare. */
export function TripStops({ trip, trailing, ...rowProps }) {
  return (
    <View className="-my-1 flex-row items-center gap-3">
      <View className="flex-1">
        <StopRow kind="pickup" address={trip.pickup?.address} {...rowProps} />
        <StopRow kind="dropoff" address={trip.dropoff?.address} {...rowProps} />
      </View>
      {trailing}
    </View>
  );
}
