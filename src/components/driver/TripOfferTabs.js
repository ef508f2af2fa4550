import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { Money } from '../ui/Money';
import { Touchable } from '../ui/Touchable';

/** One tab per open offer, labelled with its fare. */
export function TripOfferTabs({ tripOffers, selectedTripId, onSelect }) {
  return (
    <View role="tablist" className="flex-row flex-wrap justify-center gap-2">
      {tripOffers.map(({ tripId, fareEgp }) => {
        const isSelected = tripId === selectedTripId;
        return (
          <Touchable
            key={tripId}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(tripId)}
            className={`min-h-12 min-w-20 items-center justify-center rounded-full px-4 ${isSelected ? 'bg-white' : 'bg-inverse-card'}`}
          >
            <Money
              amount={fareEgp}
              size={16}
              color={isSelected ? colors.inverse.DEFAULT : colors.white}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
