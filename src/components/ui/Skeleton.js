import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePulse } from '../../hooks/usePulse';

/** Pulses a layout of SkeletonBlocks that is shaped like the content being loaded. */
export function Skeleton({ className = 'gap-3', children }) {
  const { t } = useTranslation();
  const pulse = usePulse();
  const animatedStyle = useAnimatedStyle(() => ({ opacity: 1 - pulse.get() * 0.45 }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common:loading')}
      style={animatedStyle}
    >
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

/** `className` gives the size. */
export function SkeletonBlock({ className }) {
  return <View className={`rounded-card bg-border ${className}`} />;
}

/** The shape of a ListRow. */
export function SkeletonRow() {
  return (
    <View className="min-h-15 flex-row items-center gap-3">
      <SkeletonBlock className="h-10 w-10" />
      <View className="flex-1 gap-2.5">
        <SkeletonBlock className="h-3.5 w-3/5" />
        <SkeletonBlock className="h-2.5 w-2/5" />
      </View>
    </View>
  );
}

/** A Skeleton of `count` copies of `item`. */
export function SkeletonList({ count = 5, item = <SkeletonRow />, className }) {
  return (
    <Skeleton className={className}>
      {Array.from({ length: count }, (_value, index) => (
        <View key={index}>{item}</View>
      ))}
    </Skeleton>
  );
}
