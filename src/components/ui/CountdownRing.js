import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../constants/tokens';
import { usePulse } from '../../hooks/usePulse';
import { useSecondsLeft } from '../../hooks/useSecondsLeft';

const STROKE_WIDTH = 8;

/**
 * A pulsing ring that empties between the ISO times `startedAt` and `deadline`, around
 * `children(secondsLeft)`. Each tick re-renders this component alone.
 */
export function CountdownRing({ startedAt, deadline, size, color, fillColor, children }) {
  const secondsLeft = useSecondsLeft(deadline);
  const pulse = usePulse();
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1.14 + pulse.get() * 0.1 }] }));

  const totalSeconds = (Date.parse(deadline) - Date.parse(startedAt)) / 1000;
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - STROKE_WIDTH / 2,
    strokeWidth: STROKE_WIDTH,
  };
  const circumference = 2 * Math.PI * circle.r;
  const elapsedFraction = 1 - secondsLeft / Math.max(totalSeconds, secondsLeft, 1);

  return (
    <View
      role="timer"
      className="items-center justify-center self-center"
      style={{ width: size, height: size }}
    >
      <Animated.View style={[{ position: 'absolute' }, haloStyle]}>
        <View className="rounded-full bg-white/10" style={{ width: size, height: size }} />
      </Animated.View>
      <View className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circle} fill={fillColor} stroke={colors.white} strokeOpacity={0.2} />
          <Circle
            {...circle}
            fill="none"
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={circumference}
            strokeDashoffset={circumference * elapsedFraction}
          />
        </Svg>
      </View>
      <View className="items-center">{children(secondsLeft)}</View>
    </View>
  );
}
