import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_POSITION_AGE_MS } from '../../constants/dispatch';
import { colors } from '../../constants/tokens';
import { useHasPassed } from '../../hooks/useSecondsLeft';
import { useTripDriverLocationStore } from '../../store/currentTripStore';
import { formatTime } from '../../utils/dates';
import { Text } from '../ui/Text';

function MinutesBadge({ minutes }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('customer:trip.eta', { duration: t('common:minutes', { count: minutes }) })}
      className="min-w-16 items-center rounded-field bg-primary px-3 pb-1.5 pt-0.5"
    >
      <Text size={20} weight="bold" color={colors.white}>
        {minutes}
      </Text>
      <Text size={12} weight="semibold" color={colors.white} className="-mt-1">
        {t('customer:trip.minuteUnit', { count: minutes })}
      </Text>
    </View>
  );
}

function LastSeenBadge({ seenAt }) {
  const { t } = useTranslation();
  return (
    <View accessible className="items-center rounded-field bg-warning-tint px-3 py-1.5">
      <Text size={12} color={colors.warning.DEFAULT}>
        {t('customer:trip.lastUpdate')}
      </Text>
      <Text size={14} weight="bold" color={colors.warning.DEFAULT}>
        {formatTime(seenAt)}
      </Text>
    </View>
  );
}

function LocationBadge({ location: { seenAt, etaMinutes } }) {
  const isStale = useHasPassed(dayjs(seenAt).add(MAX_POSITION_AGE_MS, 'ms').toISOString());
  return isStale ? (
    <LastSeenBadge seenAt={seenAt} />
  ) : (
    <MinutesBadge minutes={Math.max(1, etaMinutes)} />
  );
}

/** The minutes to the next stop, or the time of the driver's last position once that is stale. */
export function DriverEta() {
  const location = useTripDriverLocationStore((state) => state.location);
  return location && <LocationBadge location={location} />;
}
