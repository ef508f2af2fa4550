import { useState } from 'react';
import { Pressable } from 'react-native';
import { motion } from '../../constants/tokens';
import { getDevice } from '../../services/deviceService';

/** The base of every control: it shrinks while pressed and plays a haptic on press. */
export function Touchable({
  role = 'button',
  haptic = 'light',
  onPress,
  style,
  ...pressableProps
}) {
  const [isPressed, setIsPressed] = useState(false);
  const pressedStyle = {
    opacity: isPressed ? 0.85 : 1,
    transform: [{ scale: isPressed ? motion.pressedScale : 1 }],
  };

  function handlePress() {
    getDevice().haptics.playFeedback(haptic);
    onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, pressedStyle]}
      {...pressableProps}
    />
  );
}
