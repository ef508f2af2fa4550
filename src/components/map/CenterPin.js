import { Image, View } from 'react-native';
import { MARKERS } from '../../constants/map';

/**
 * A fixed pin whose tip marks the point that `TripMap` reports to `onCenterChange`. Render it in
 * the map's parent, with the map's insets.
 *
 * @param {{ kind: 'pickup' | 'dropoff', topInset?: number, bottomInset?: number }} props
 */
export function CenterPin({ kind, topInset = 0, bottomInset = 0 }) {
  const { image, width, height, anchor } = MARKERS[kind];
  return (
    <View
      className="absolute w-full items-center justify-center"
      style={{ top: topInset, bottom: bottomInset, pointerEvents: 'none' }}
    >
      <Image
        testID="center-pin"
        source={image}
        style={{ width, height, transform: [{ translateY: (0.5 - anchor.y) * height }] }}
      />
    </View>
  );
}
