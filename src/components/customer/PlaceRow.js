import BedDouble from 'lucide-react-native/icons/bed-double';
import Building from 'lucide-react-native/icons/building';
import Church from 'lucide-react-native/icons/church';
import Fuel from 'lucide-react-native/icons/fuel';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hospital from 'lucide-react-native/icons/hospital';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mosque from 'lucide-react-native/icons/mosque';
import Pill from 'lucide-react-native/icons/pill';
import Signpost from 'lucide-react-native/icons/signpost';
import Store from 'lucide-react-native/icons/store';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import { Fragment } from 'react';
import { colors } from '../../constants/tokens';
import { formatDistance } from '../../utils/formatters';
import { ListRow } from '../ui/ListRow';
import { SecondaryText, Text } from '../ui/Text';

const ICON_BY_CATEGORY = {
  area: Building,
  street: Signpost,
  station: TrainFront,
  mosque: Mosque,
  church: Church,
  hospital: Hospital,
  pharmacy: Pill,
  education: GraduationCap,
  market: Store,
  hotel: BedDouble,
  restaurant: Utensils,
  park: Trees,
  government: Landmark,
  fuel: Fuel,
  landmark: MapPin,
};

/** `matchRanges` cover whole words, so the change of colour separates no joined letters. */
function HighlightedName({ name, matchRanges }) {
  return (
    <>
      {matchRanges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {name.slice(matchRanges[index - 1]?.end ?? 0, start)}
          <Text weight="semibold" color={colors.primary.DEFAULT}>
            {name.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {name.slice(matchRanges.at(-1)?.end ?? 0)}
    </>
  );
}

/** @param {{ place: import('../../api/schema').Place }} props */
export function PlaceRow({ place, onPress }) {
  const { name, matchRanges, address, category, distanceMeters } = place;
  return (
    <ListRow
      testID="place-result"
      icon={ICON_BY_CATEGORY[category]}
      title={<HighlightedName name={name} matchRanges={matchRanges} />}
      subtitle={address}
      trailing={
        distanceMeters !== undefined && (
          <SecondaryText>{formatDistance(distanceMeters)}</SecondaryText>
        )
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
