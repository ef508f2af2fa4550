import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const SHAKE_OFFSETS = [-10, 10, -7, 7, 0];
const STEP_CONFIG = { duration: 55 };

/** Returns the style of an Animated.View that shakes sideways on `startShake`. */
export function useShake() {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function startShake() {
    offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, STEP_CONFIG))));
  }

  return { shakeStyle, startShake };
}
