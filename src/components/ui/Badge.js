import { View } from 'react-native';
import { tones } from '../../constants/tokens';
import { Text } from './Text';

export function Badge({ label, tone = 'primary' }) {
  const { background, foreground } = tones[tone];
  return (
    <View className="rounded-full px-2.5 py-0.5" style={{ backgroundColor: background }}>
      <Text size={12} weight="semibold" align="center" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
