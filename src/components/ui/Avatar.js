import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { getInitial } from '../../utils/names';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

const SIZES = {
  small: { diameter: 42, textSize: 18 },
  medium: { diameter: 54, textSize: 22 },
  large: { diameter: 64, textSize: 26 },
};

/** Shows the initial of `name`, or a person icon when the name is null. */
export function Avatar({ name, size = 'small' }) {
  const { diameter, textSize } = SIZES[size];
  if (!name) return <IconCircle icon={UserRound} tone="neutral" size={diameter} />;

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-primary-tint"
      style={{ width: diameter, height: diameter }}
    >
      <Text size={textSize} weight="bold" align="center" color={colors.primary.dark}>
        {getInitial(name)}
      </Text>
    </View>
  );
}
