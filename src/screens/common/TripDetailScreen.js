import { useQuery } from '@tanstack/react-query';
import Headset from 'lucide-react-native/icons/headset';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { fetchTrip } from '../../api/tripApi';
import { PersonRow } from '../../components/trip/PersonRow';
import { Plate } from '../../components/trip/Plate';
import { TripDetails, TripDetailsSkeleton } from '../../components/trip/TripDetails';
import { Button } from '../../components/ui/Button';
import { Card, ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { openTripSupport } from '../../services/contactService';
import { TRIPS_QUERY_KEY } from '../../services/currentTripService';
import { useSupportNumber } from '../../store/configStore';
import { fillDraftFromTrip } from '../../store/orderDraftStore';
import { useCurrentUser } from '../../store/sessionStore';

function OtherPartyCard({ person, roleLabel }) {
  if (!person) return null;
  return (
    <Card>
      <PersonRow
        name={person.name}
        isVerified={person.verified}
        subtitle={roleLabel}
        trailing={person.plate ? <Plate plate={person.plate} /> : null}
      />
    </Card>
  );
}

export function TripDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const isCustomer = useCurrentUser()?.role === 'customer';
  const supportNumber = useSupportNumber();
  const tripQuery = useQuery({
    queryKey: [TRIPS_QUERY_KEY, tripId],
    queryFn: () => fetchTrip(tripId),
  });

  function orderAgain() {
    fillDraftFromTrip(tripQuery.data);
    navigation.popToTop();
  }

  return (
    <Screen
      title={t('history:detail.title')}
      footer={
        isCustomer &&
        tripQuery.data && (
          <Button label={t('history:detail.orderAgain')} icon={RotateCcw} onPress={orderAgain} />
        )
      }
    >
      <ScreenContent>
        <QueryContent
          query={tripQuery}
          skeleton={<TripDetailsSkeleton />}
          errorTitle={t('history:detail.errorTitle')}
        >
          {(trip) => (
            <>
              <TripDetails trip={trip}>
                {isCustomer ? (
                  <OtherPartyCard person={trip.driver} roleLabel={t('trip:party.driver')} />
                ) : (
                  <OtherPartyCard person={trip.customer} roleLabel={t('trip:party.customer')} />
                )}
              </TripDetails>
              {supportNumber !== null && (
                <ListCard>
                  <ListRow
                    icon={Headset}
                    title={t('trip:problem')}
                    onPress={() => openTripSupport(trip)}
                  />
                </ListCard>
              )}
            </>
          )}
        </QueryContent>
      </ScreenContent>
    </Screen>
  );
}
