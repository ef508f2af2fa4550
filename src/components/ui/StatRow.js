import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { SecondaryText, Text } from './Text';

/** @param {{ stats: { label: string, value: string, unit?: string }[] }} props */
export function StatRow({ stats }) {
  return (
    <View className="flex-row">
      {stats.map(({ label, value, unit }, index) => (
        <View
          key={label}
          accessible
          className={`flex-1 border-border px-1 ${index > 0 ? 'border-s' : ''}`}
        >
          <Text size={20} weight="bold" align="center">
            {value}
            {Boolean(unit) && <Text size={14} weight="bold">{` ${unit}`}</Text>}
          </Text>
          <SecondaryText align="center">{label}</SecondaryText>
        </View>
      ))}
    </View>
  );
}

export function StatRowSkeleton({ count }) {
  return (
    <Skeleton className="flex-row">
      {Array.from({ length: count }, (_value, index) => (
        <View key={index} className="h-13 flex-1 items-center justify-center gap-3">
          <SkeletonBlock className="h-5 w-12" />
          <SkeletonBlock className="h-3 w-2/3" />
        </View>
      ))}
    </Skeleton>
  );
}
