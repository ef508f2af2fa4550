import { useTranslation } from 'react-i18next';
import { useTripSearchQuery } from '../../hooks/useAdminQueries';
import { TripCardSkeleton } from '../trip/TripCard';
import { PagedList } from '../ui/PagedList';
import { SkeletonList } from '../ui/Skeleton';
import { AdminTripCard } from './AdminTripCard';

/** Lists the trips that match the `filters` of `searchTrips`. */
export function AdminTripList({ filters, emptyState }) {
  const { t } = useTranslation();
  const tripsQuery = useTripSearchQuery(filters);
  return (
    <PagedList
      query={tripsQuery}
      renderItem={(trip) => <AdminTripCard trip={trip} />}
      skeleton={<SkeletonList count={4} item={<TripCardSkeleton />} />}
      emptyState={emptyState}
      errorTitle={t('admin:trips.errorTitle')}
    />
  );
}
