import { View } from 'react-native';
import { tones } from '../../constants/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tinted message with an icon and an optional action. */
export function Notice({ icon: Icon, message, tone = 'primary', actionLabel, onAction, style }) {
  const { background, foreground } = tones[tone];
  return (
    <View
      className="flex-row items-center gap-3 rounded-md px-3.5"
      style={[{ backgroundColor: background }, style]}
    >
      <Icon size={20} color={foreground} />
      <Text size={13} weight="semibold" color={foreground} className="flex-1 py-2.5">
        {message}
      </Text>
      {onAction && (
        <Touchable onPress={onAction} className="min-h-12 min-w-12 items-center justify-center">
          <Text size={14} weight="bold" color={foreground} className="underline">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
