import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import constraints from '../../api/constraints.json';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { useConfig } from '../../store/configStore';
import { joinAddress } from '../../utils/formatters';
import { Divider } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { QueryContent } from '../ui/QueryContent';
import { SkeletonList } from '../ui/Skeleton';
import { SecondaryText } from '../ui/Text';
import { PlaceRow } from './PlaceRow';

function convertToStop({ name, address, lat, lng }) {
  const { maxLength } = constraints.TripStop.address;
  return { lat, lng, address: joinAddress(name, address).slice(0, maxLength) };
}

function PlaceList({ places, onSelect }) {
  const { t } = useTranslation();
  const { mapCredit } = useConfig();

  if (places.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('customer:search.emptyTitle')}
        message={t('customer:search.emptyMessage')}
      />
    );
  }
  return (
    <>
      {places.map((place) => (
        <Fragment key={`${place.name} ${place.lat} ${place.lng}`}>
          <PlaceRow place={place} onPress={() => onSelect(convertToStop(place))} />
          <Divider />
        </Fragment>
      ))}
      <SecondaryText size={12} align="center" className="py-3">
        {mapCredit}
      </SecondaryText>
    </>
  );
}

/** Calls `onSelect` with the chosen place as a trip stop. */
export function PlaceResults({ searchText, onSelect }) {
  const { t } = useTranslation();
  const placesQuery = usePlaceSearch(searchText);
  return (
    <QueryContent
      query={placesQuery}
      skeleton={<SkeletonList />}
      errorTitle={t('customer:search.errorTitle')}
    >
      {({ items }) => <PlaceList places={items} onSelect={onSelect} />}
    </QueryContent>
  );
}
