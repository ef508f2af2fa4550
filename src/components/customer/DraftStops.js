import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useDraftStopLabel } from '../../hooks/useStopAddress';
import { joinDetails } from '../../utils/formatters';
import { StopRow } from '../trip/TripStops';
import { Touchable } from '../ui/Touchable';

function EditableStop({ kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactScreen();
  const label = useDraftStopLabel(kind);

  return (
    <Touchable
      aria-label={joinDetails(t(`customer:stop.change.${kind}`), label)}
      onPress={() => navigation.navigate('PlaceSearch', { kind })}
      className="flex-row items-center gap-3 px-4"
    >
      <View className="flex-1">
        <StopRow kind={kind} address={label} hasLabel numberOfLines={isCompact ? 1 : 2} />
      </View>
      <Pencil size={18} color={colors.foreground.secondary} />
    </Touchable>
  );
}

export function DraftStops() {
  return (
    <View className="rounded-card border border-border bg-field py-1">
      <EditableStop kind="pickup" />
      <EditableStop kind="dropoff" />
    </View>
  );
}
