import { View } from 'react-native';
import { tones } from '../../constants/tokens';

const ICON_SIZE_RATIO = 0.47;

export function IconCircle({ icon: Icon, tone = 'primary', size = 42 }) {
  const { background, foreground } = tones[tone];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: background }}
    >
      <Icon size={Math.round(size * ICON_SIZE_RATIO)} color={foreground} />
    </View>
  );
}
