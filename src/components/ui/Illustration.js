import { View } from 'react-native';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { IconCircle } from './IconCircle';
import { Tricycle } from './Tricycle';

const DISC_SIZE_RATIO = 0.8;

/** The tricycle on a tinted disc, with an optional icon that names the state. */
export function Illustration({ icon, tone = 'warning' }) {
  const width = useIsCompactScreen() ? 136 : 196;
  const discSize = width * DISC_SIZE_RATIO;
  return (
    <View className="items-center justify-center self-center" style={{ width, height: discSize }}>
      <View
        className="absolute rounded-full bg-primary-tint"
        style={{ width: discSize, height: discSize }}
      />
      <View>
        <Tricycle width={width} />
      </View>
      {icon && (
        <View className="absolute start-2 top-0">
          <IconCircle icon={icon} tone={tone} size={width / 5} />
        </View>
      )}
    </View>
  );
}
