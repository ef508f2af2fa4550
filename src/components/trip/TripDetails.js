import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { formatTime, formatWeekdayAndDate } from '../../utils/dates';
import { Card, Divider } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Money } from '../ui/Money';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { SecondaryText, Text } from '../ui/Text';
import { CancelReasonNotice } from './CancelReasonNotice';
import { FareBreakdown } from './FareBreakdown';
import { LoadNote } from './LoadNote';
import { TripCardSkeleton } from './TripCard';
import { TripRouteMap } from './TripRouteMap';
import { TripStatusBadge } from './TripStatusBadge';
import { TripStops } from './TripStops';

const TIME_FIELDS = ['createdAt', 'acceptedAt', 'startedAt', 'completedAt', 'cancelledAt'];

function OverviewCard({ trip }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text weight="semibold">{formatWeekdayAndDate(trip.createdAt)}</Text>
          <SecondaryText selectable>
            {t('history:detail.referenceNumber', { referenceNumber: trip.referenceNumber })}
          </SecondaryText>
        </View>
        <TripStatusBadge status={trip.status} />
      </View>
      <Divider />
      <TripStops trip={trip} numberOfLines={0} />
      <LoadNote note={trip.loadNote} />
      <CancelReasonNotice reason={trip.cancelReason} />
    </Card>
  );
}

function FareTotalCard({ trip }) {
  const { t } = useTranslation();
  const isCancelled = trip.cancelledAt !== null;
  return (
    <Card title={t('history:detail.fare')}>
      <FareBreakdown trip={trip} />
      <Divider />
      <View className="-my-1 flex-row items-center justify-between">
        <Text weight="semibold">
          {isCancelled ? t('history:detail.unpaidTotal') : t('history:detail.paidTotal')}
        </Text>
        <Money
          amount={trip.fareEgp}
          color={isCancelled ? colors.foreground.secondary : undefined}
        />
      </View>
    </Card>
  );
}

/** The cards of a trip's detail screen. `children` are the cards of its parties. */
export function TripDetails({ trip, children }) {
  const { t } = useTranslation();
  return (
    <>
      {trip.pickup && (
        <View className="h-52 overflow-hidden rounded-card border border-border bg-map-land">
          <TripRouteMap trip={trip} />
        </View>
      )}
      <OverviewCard trip={trip} />
      {children}
      <FareTotalCard trip={trip} />
      <Card title={t('history:detail.timeline')}>
        {TIME_FIELDS.filter((field) => trip[field]).map((field) => (
          <DetailRow
            key={field}
            label={t(`history:detail.times.${field}`)}
            value={formatTime(trip[field])}
          />
        ))}
      </Card>
    </>
  );
}

export function TripDetailsSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-52" />
      <TripCardSkeleton />
      <TripCardSkeleton />
    </Skeleton>
  );
}
