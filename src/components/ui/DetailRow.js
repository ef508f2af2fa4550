import { View } from 'react-native';
import { SecondaryText, Text } from './Text';

export function DetailRow({ label, value }) {
  return (
    <View className="flex-row justify-between gap-4">
      <SecondaryText size={14}>{label}</SecondaryText>
      <Text size={14} weight="semibold" align="end" className="flex-1">
        {value}
      </Text>
    </View>
  );
}
