import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { useBackHandler } from '../../hooks/useBackHandler';
import { getCancellationSource } from '../../services/driver/driverTripService';
import { dismissEndedTrip } from '../../store/currentTripStore';
import { CancelReasonNotice } from '../trip/CancelReasonNotice';
import { TripStops } from '../trip/TripStops';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenContent } from '../ui/ScreenContent';
import { TripProblemButton } from './TripProblemButton';

export function CancelledTripView({ trip }) {
  const { t } = useTranslation();
  const source = getCancellationSource(trip);
  useBackHandler(dismissEndedTrip);

  return (
    <Screen
      background="white"
      footer={
        <>
          <Button label={t('common:close')} onPress={dismissEndedTrip} />
          <TripProblemButton trip={trip} />
        </>
      }
    >
      <ScreenContent className="">
        <EmptyState
          icon={CircleX}
          tone="danger"
          title={t(`driver:cancelled.${source}.title`)}
          message={t(`driver:cancelled.${source}.message`)}
        >
          {source !== 'expiry' && <CancelReasonNotice reason={trip.cancelReason} />}
          <Card>
            <TripStops trip={trip} />
          </Card>
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}
