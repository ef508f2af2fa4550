import { View } from 'react-native';
import { shadows } from '../../constants/tokens';
import { BackButton } from '../ui/BackButton';
import { Text } from '../ui/Text';

/** A map screen's header: Back, and a hint on how to use the map. */
export function MapHintBar({ hint, onBack }) {
  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-2">
      <BackButton variant="floating" onPress={onBack} />
      <View pointerEvents="none" className="flex-1 items-center">
        <View className="rounded-full bg-white px-3.5 py-1" style={shadows.floating}>
          <Text size={13} weight="semibold" align="center">
            {hint}
          </Text>
        </View>
      </View>
    </View>
  );
}
