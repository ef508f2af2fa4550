import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../../constants/tokens';

/** Fades its children in while they rise. Reanimated's views take `style`, not `className`. */
export function FadeIn({ style, ...viewProps }) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * motion.enterOffset }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: motion.enterDurationMs }));
  }, [progress]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
