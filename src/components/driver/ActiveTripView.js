import { useTranslation } from 'react-i18next';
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

export function ActiveTripView({ trip }) {
  const { t } = useTranslation();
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
        subtitle={t('driver:trip.customer')}
        avatarSize="medium"
        trailing={<CallButton person={trip.customer} />}
      />
      <LoadNote note={trip.loadNote} />
      <Card>
        <TripStops trip={trip} trailing={<Money amount={trip.fareEgp} />} />
      </Card>
    </MapScreen>
  );
}
