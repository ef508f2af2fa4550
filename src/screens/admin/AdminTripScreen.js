import { useTranslation } from 'react-i18next';
import { cancelTripAsAdmin } from '../../api/adminApi';
import { ReasonPrompt } from '../../components/admin/ReasonPrompt';
import { TripParties } from '../../components/admin/TripParties';
import { TripDetails, TripDetailsSkeleton } from '../../components/trip/TripDetails';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { useAdminCommand } from '../../hooks/useAdminCommand';
import { getTripQueryKey, useTripQuery } from '../../hooks/useAdminQueries';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { isTripActive } from '../../utils/tripStatus';

function CancelTripButton({ tripId }) {
  const { t } = useTranslation();
  const cancelCommand = useAdminCommand({
    mutationFn: (reason) => cancelTripAsAdmin(tripId, reason),
    successMessage: t('admin:cancelTrip.success'),
    resultQueryKey: getTripQueryKey(tripId),
  });
  return (
    <ReasonPrompt kind="cancelTrip" command={cancelCommand}>
      {(openPrompt) => (
        <Button label={t('admin:cancelTrip.action')} variant="dangerOutline" onPress={openPrompt} />
      )}
    </ReasonPrompt>
  );
}

export function AdminTripScreen({ route }) {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const tripQuery = useTripQuery(tripId);
  const refreshControl = useRefreshControl(tripQuery);

  return (
    <Screen
      title={t('history:detail.title')}
      footer={isTripActive(tripQuery.data) && <CancelTripButton tripId={tripId} />}
    >
      <ScreenContent refreshControl={refreshControl}>
        <QueryContent
          query={tripQuery}
          skeleton={<TripDetailsSkeleton />}
          errorTitle={t('history:detail.errorTitle')}
        >
          {(trip) => (
            <TripDetails trip={trip}>
              <Card>
                <TripParties trip={trip} />
              </Card>
            </TripDetails>
          )}
        </QueryContent>
      </ScreenContent>
    </Screen>
  );
}
