import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { joinDetails, splitAddress } from '../../utils/formatters';
import { Money } from '../ui/Money';
import { Text } from '../ui/Text';

/** The destination and fare, on Waiting's blue background. */
export function OrderSummaryRow({ trip }) {
  const { t } = useTranslation();
  const placeName = splitAddress(trip.dropoff.address).title;
  return (
    <View
      accessible
      className="flex-row items-center gap-3 rounded-card border border-white/20 bg-white/10 px-4 py-2"
    >
      <Text size={14} weight="semibold" color={colors.white} numberOfLines={1} className="flex-1">
        {joinDetails(t('customer:waiting.destination', { placeName }), t('customer:fare.cash'))}
      </Text>
      <Money amount={trip.fareEgp} color={colors.white} />
    </View>
  );
}
