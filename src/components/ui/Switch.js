import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors } from '../../constants/tokens';
import { SecondaryText, Text } from './Text';
import { Touchable } from './Touchable';

// Transforms are not mirrored, and "on" is the left end in a right-to-left layout.
const THUMB_ON_OFFSET = -20;

/** The track and thumb alone. The row or card around it is the control. */
export function SwitchIndicator({ isOn, color = colors.primary.DEFAULT }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_ON_OFFSET : 0, { duration: 160 }) }],
  }));
  return (
    <View
      className="h-8 w-13 items-start justify-center rounded-full px-1"
      style={{ backgroundColor: isOn ? color : colors.foreground.faint }}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}

export function SwitchRow({ label, description, isOn, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-12 flex-row items-center gap-3"
    >
      <View className="flex-1">
        <Text weight={description ? 'semibold' : 'regular'}>{label}</Text>
        {Boolean(description) && <SecondaryText>{description}</SecondaryText>}
      </View>
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}
