import { useTranslation } from 'react-i18next';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { MapScreen } from '../map/MapScreen';
import { CallButton } from '../trip/CallButton';
import { LoadNote } from '../trip/LoadNote';
import { PersonRow } from '../trip/PersonRow';
import { TripProgress } from '../trip/TripProgress';
import { TripStops } from '../trip/TripStops';
import { Card } from '../ui/Card';
import { Money } from '../ui/Money';
import { DeviceProblemBanner } from './DeviceProblemBanner';
import { DriverTripMap } from './DriverMap';
import { NextStopBanner } from './NextStopBanner';
import { TripProblemButton } from './TripProblemButton';
import { TripStepButton } from './TripStepButton';

/** On a short phone the stops lose their card, which leaves room for the map. */
export function ActiveTripView({ trip }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const fare = <Money amount={trip.fareEgp} size={isCompact ? 18 : 22} />;

  return (
    <MapScreen
      renderMap={(insets) => <DriverTripMap trip={trip} insets={insets} />}
      header={
        <>
          <NextStopBanner trip={trip} />
          <DeviceProblemBanner isBlockingOnly />
        </>
      }
      footer={
        <>
          <TripStepButton trip={trip} />
          <TripProblemButton trip={trip} />
        </>
      }
    >
      <TripProgress status={trip.status} />
      <PersonRow
        name={trip.customer.name}
        subtitle={t('trip:party.customer')}
        avatarSize={isCompact ? 'small' : 'medium'}
        trailing={
          <>
            {isCompact && fare}
            <CallButton person={trip.customer} />
          </>
        }
      />
      <LoadNote note={trip.loadNote} />
      {isCompact ? (
        <TripStops trip={trip} />
      ) : (
        <Card>
          <TripStops trip={trip} trailing={fare} />
        </Card>
      )}
    </MapScreen>
  );
}
