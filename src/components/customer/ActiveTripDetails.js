import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { joinDetails, splitAddress } from '../../utils/formatters';
import { LoadNote } from '../trip/LoadNote';
import { PersonRow } from '../trip/PersonRow';
import { Plate } from '../trip/Plate';
import { TripProgress } from '../trip/TripProgress';
import { Heading, SecondaryText } from '../ui/Text';
import { DriverEta } from './DriverEta';

function StatusHeader({ trip }) {
  const { t } = useTranslation();
  const nextStop = trip.status === 'started' ? trip.dropoff : trip.pickup;
  const placeName = splitAddress(nextStop.address).title;
  return (
    <View className="flex-row items-center gap-3">
      <View aria-live="polite" className="flex-1">
        <Heading size={20}>{t(`customer:trip.title.${trip.status}`)}</Heading>
        <SecondaryText numberOfLines={1}>
          {t(`customer:trip.subtitle.${trip.status}`, { placeName })}
        </SecondaryText>
      </View>
      <DriverEta />
    </View>
  );
}

function DriverCard({ driver }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  return (
    <PersonRow
      name={driver.name}
      isVerified={driver.verified}
      avatarSize={isCompact ? 'small' : 'medium'}
      subtitle={joinDetails(
        driver.verified && !isCompact && t('customer:trip.verifiedDriver'),
        t('customer:trip.tripCount', { count: driver.completedTripCount }),
      )}
      trailing={<Plate plate={driver.plate} />}
    />
  );
}

/** The content of the sheet of an accepted or started trip. */
export function ActiveTripDetails({ trip }) {
  return (
    <>
      <StatusHeader trip={trip} />
      <TripProgress status={trip.status} />
      <DriverCard driver={trip.driver} />
      <LoadNote note={trip.loadNote} />
    </>
  );
}
