import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlaceResults } from '../../components/customer/PlaceResults';
import { RecentDestinations } from '../../components/customer/RecentDestinations';
import { StopMarker } from '../../components/trip/TripStops';
import { BackButton } from '../../components/ui/BackButton';
import { Divider } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { SearchField } from '../../components/ui/SearchField';
import { Text } from '../../components/ui/Text';
import { colors } from '../../constants/tokens';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { movePickupToCurrentLocation } from '../../services/customer/pickupLocationService';
import { setDraftStop } from '../../store/orderDraftStore';

/** Sets the draft's stop named by the route's `kind`: `pickup` or `dropoff`. */
export function PlaceSearchScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());

  function selectStop(stop) {
    setDraftStop(kind, stop);
    navigation.popTo('Drawer');
  }

  function selectCurrentLocation() {
    movePickupToCurrentLocation();
    navigation.popTo('Drawer');
  }

  return (
    <Screen
      background="white"
      subheader={
        <View className="flex-row items-center gap-3 border-b border-border px-4 py-3">
          <BackButton />
          <SearchField
            autoFocus
            label={t(`customer:stop.question.${kind}`)}
            value={typedText}
            onChangeText={setTypedText}
            leading={<StopMarker kind={kind} />}
            className="flex-1"
          />
        </View>
      }
    >
      <ScreenContent className="gap-1 px-5 py-1">
        <ListRow
          icon={MapPinned}
          tone="solid"
          title={
            <Text weight="semibold" color={colors.primary.DEFAULT}>
              {t('customer:search.pickOnMap')}
            </Text>
          }
          onPress={() => navigation.navigate('PinPicker', { kind })}
        />
        {kind === 'pickup' && typedText === '' && (
          <ListRow
            icon={LocateFixed}
            title={t('customer:location.useCurrent')}
            onPress={selectCurrentLocation}
          />
        )}
        <Divider />
        {typedText.trim() === '' ? (
          <RecentDestinations
            onSelect={selectStop}
            emptyState={
              <EmptyState
                title={t('customer:search.introTitle')}
                message={t('customer:search.introMessage')}
              />
            }
          />
        ) : (
          <PlaceResults searchText={searchText} onSelect={selectStop} />
        )}
      </ScreenContent>
    </Screen>
  );
}
