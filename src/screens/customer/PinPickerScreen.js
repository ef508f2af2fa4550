import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MapHintBar } from '../../components/customer/MapHintBar';
import { CenterPin } from '../../components/map/CenterPin';
import { MapScreen } from '../../components/map/MapScreen';
import { TripMap } from '../../components/map/TripMap';
import { StopMarker } from '../../components/trip/TripStops';
import { Button } from '../../components/ui/Button';
import { Heading, Text } from '../../components/ui/Text';
import { colors } from '../../constants/tokens';
import { useStopAddress } from '../../hooks/useStopAddress';
import { useConfig } from '../../store/configStore';
import { getOrderDraft, setDraftStop } from '../../store/orderDraftStore';

function getInitialCenter(kind, serviceArea) {
  const draft = getOrderDraft();
  const { lat, lng } = draft[kind] ?? draft.pickup ?? draft.dropoff ?? serviceArea.center;
  return { lat, lng };
}

/** Sets the draft's stop named by the route's `kind` to the point under a fixed pin. */
export function PinPickerScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const { serviceArea } = useConfig();
  const [center, setCenter] = useState(() => getInitialCenter(kind, serviceArea));
  const { label, isOutsideServiceArea } = useStopAddress(center);

  function confirmCenter() {
    setDraftStop(kind, center);
    navigation.popTo('Drawer');
  }

  return (
    <MapScreen
      renderMap={(insets) => (
        <>
          <TripMap initialCenter={center} onCenterChange={setCenter} {...insets} />
          <CenterPin kind={kind} {...insets} />
        </>
      )}
      header={<MapHintBar hint={t('customer:picker.hint')} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t(`customer:stop.confirm.${kind}`)}
          isDisabled={isOutsideServiceArea}
          onPress={confirmCenter}
        />
      }
    >
      <Heading size={20}>{t(`customer:stop.choose.${kind}`)}</Heading>
      <View className="min-h-17 flex-row items-center gap-3 rounded-field border border-border bg-field px-4 py-1">
        <StopMarker kind={kind} />
        <Text
          aria-live="polite"
          testID="picked-address"
          weight="semibold"
          color={isOutsideServiceArea ? colors.danger.dark : undefined}
          numberOfLines={2}
          className="flex-1"
        >
          {label}
        </Text>
      </View>
    </MapScreen>
  );
}
