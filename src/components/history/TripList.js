import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { fetchTrips } from '../../api/tripApi';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { TRIPS_QUERY_KEY } from '../../services/currentTripService';
import { useCurrentUser } from '../../store/sessionStore';
import { TripCard, TripCardSkeleton } from '../trip/TripCard';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { SkeletonList } from '../ui/Skeleton';

export function TripList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCustomer = useCurrentUser()?.role === 'customer';
  const tripsQuery = usePagedQuery([TRIPS_QUERY_KEY, 'history'], fetchTrips);

  return (
    <PagedList
      query={tripsQuery}
      renderItem={(trip) => (
        <TripCard
          trip={trip}
          personName={isCustomer ? trip.driver?.name : trip.customer.name}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        />
      )}
      skeleton={<SkeletonList count={4} item={<TripCardSkeleton />} />}
      emptyState={
        <EmptyState
          title={t('history:trips.emptyTitle')}
          message={t('history:trips.emptyMessage')}
        />
      }
      errorTitle={t('history:trips.errorTitle')}
    />
  );
}
