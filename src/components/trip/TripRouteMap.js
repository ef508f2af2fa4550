import { TripMap } from '../map/TripMap';

/** A fixed map of the trip's stops and route, with its driver while the trip is active. */
export function TripRouteMap({ trip, topInset, bottomInset }) {
  return (
    <TripMap
      pickup={trip.pickup}
      dropoff={trip.dropoff}
      driver={trip.driver?.location}
      polyline={trip.polyline}
      isApproximate={trip.distanceSource === 'straight_line'}
      isInteractive={false}
      topInset={topInset}
      bottomInset={bottomInset}
    />
  );
}
