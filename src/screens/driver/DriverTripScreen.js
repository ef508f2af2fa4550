import { useTranslation } from 'react-i18next';
import { ActiveTripView } from '../../components/driver/ActiveTripView';
import { CancelledTripView } from '../../components/driver/CancelledTripView';
import { CompletedTripSummary } from '../../components/trip/CompletedTripSummary';
import { useCurrentTrip } from '../../store/currentTripStore';
import { isTripActive } from '../../utils/tripStatus';

/** The driver's current trip, from acceptance until its outcome is dismissed. */
export function DriverTripScreen() {
  const { t } = useTranslation();
  const trip = useCurrentTrip();

  if (!trip) return null;
  if (isTripActive(trip)) return <ActiveTripView trip={trip} />;
  if (trip.status !== 'completed') return <CancelledTripView trip={trip} />;
  return (
    <CompletedTripSummary
      trip={trip}
      title={t('driver:trip.completedTitle')}
      cashLabel={t('driver:trip.cashToCollect')}
      otherParty={trip.customer}
    />
  );
}
