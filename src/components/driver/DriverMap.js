import { useAvailabilityStatus } from '../../hooks/useAvailabilityStatus';
import { useConfig } from '../../store/configStore';
import { useDriverPosition } from '../../store/dutyStore';
import { TripMap } from '../map/TripMap';

// These read the position themselves, so that a new fix does not re-render the screen.

export function DriverHomeMap({ insets }) {
  const position = useDriverPosition();
  const cityCenter = useConfig()?.serviceArea.center;
  const isAvailable = useAvailabilityStatus() === 'available';
  const initialCenter = position ?? cityCenter;
  if (!initialCenter) return null;

  return (
    <TripMap
      {...insets}
      initialCenter={initialCenter}
      driver={position}
      hasDriverHalo={isAvailable}
    />
  );
}

export function DriverTripMap({ trip, insets }) {
  const position = useDriverPosition();
  const hasStarted = trip.status === 'started';
  return (
    <TripMap
      {...insets}
      pickup={hasStarted ? undefined : trip.pickup}
      dropoff={trip.dropoff}
      driver={position}
      polyline={trip.polyline}
      routeStart={hasStarted ? position : undefined}
      isApproximate={trip.distanceSource !== 'road'}
    />
  );
}
