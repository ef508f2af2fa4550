import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatKilometers, formatMoney } from '../../utils/formatters';
import { DetailRow } from '../ui/DetailRow';

function roundToPiastres(amountEgp) {
  return Math.round(amountEgp * 100) / 100;
}

/** Rows that add up to the fare that the server fixed for `trip`. */
export function FareBreakdown({ trip }) {
  const { t } = useTranslation();
  const distanceEgp = roundToPiastres(trip.perKmEgp * trip.distanceKm);
  const roundingEgp = roundToPiastres(trip.fareEgp - trip.baseFareEgp - distanceEgp);
  const distanceLabel = t(
    trip.distanceSource === 'road' ? 'trip:fare.distance' : 'trip:fare.approximateDistance',
    {
      distance: formatKilometers(trip.distanceKm),
      price: formatMoney(trip.perKmEgp),
    },
  );

  return (
    <View className="gap-2">
      <DetailRow label={t('trip:fare.base')} value={formatMoney(trip.baseFareEgp)} />
      <DetailRow label={distanceLabel} value={formatMoney(distanceEgp)} />
      {roundingEgp > 0 && (
        <DetailRow label={t('trip:fare.rounding')} value={formatMoney(roundingEgp)} />
      )}
    </View>
  );
}
