import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, shadows } from '../../constants/tokens';
import { useDraftStopLabel } from '../../hooks/useStopAddress';
import { joinDetails } from '../../utils/formatters';
import { MenuButton } from '../navigation/MenuButton';
import { StopMarker } from '../trip/TripStops';
import { SecondaryText, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The header of Home: the menu button and the pick-up. */
export function PickupBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickupLabel = useDraftStopLabel('pickup');

  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-2.5">
      <MenuButton />
      <Touchable
        aria-label={joinDetails(t('customer:stop.change.pickup'), pickupLabel)}
        onPress={() => navigation.navigate('PlaceSearch', { kind: 'pickup' })}
        className="min-h-13 flex-1 flex-row items-center gap-3 rounded-full bg-white px-4 py-1"
        style={shadows.floating}
      >
        <StopMarker kind="pickup" />
        <View className="flex-1">
          <SecondaryText size={12}>{t('customer:home.pickupLabel')}</SecondaryText>
          <Text size={14} weight="semibold" numberOfLines={1}>
            {pickupLabel}
          </Text>
        </View>
        <Text size={14} weight="semibold" color={colors.primary.DEFAULT}>
          {t('customer:home.change')}
        </Text>
      </Touchable>
    </View>
  );
}
