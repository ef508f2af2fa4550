import { TripMap } from '../map/TripMap';

/** A fixed map of the trip's stops and route. */
export function TripRouteMap({ trip, topInset, bottomInset }) {
  return (
    <TripMap
      pickup={trip.pickup}
      dropoff={trip.dropoff}
      polyline={trip.polyline}
      isApproximate={trip.distanceSource === 'straight_line'}
      isInteractive={false}
      topInset={topInset}
      bottomInset={bottomInset}
    />
  );
}
