import { View } from 'react-native';

const CLASS_NAMES = {
  pickup: { color: 'bg-primary', symbol: 'rounded-full' },
  dropoff: { color: 'bg-danger', symbol: 'rounded-xs' },
};

/**
 * A fixed pin whose tip marks the point that `TripMap` reports to `onCenterChange`. Render it in
 * the map's parent, with the map's insets. Its thin stem leaves the chosen spot visible.
 *
 * @param {{ kind: 'pickup' | 'dropoff', topInset?: number, bottomInset?: number }} props
 */
export function CenterPin({ kind, topInset = 0, bottomInset = 0 }) {
  const { color, symbol } = CLASS_NAMES[kind];
  return (
    <View
      className="absolute w-full items-center justify-center"
      style={{ top: topInset, bottom: bottomInset, pointerEvents: 'none' }}
    >
      <View className={`h-8 w-8 rounded-full opacity-20 ${color}`} />
      <View testID="center-pin" className="absolute bottom-1/2 items-center">
        <View
          className={`h-9 w-9 items-center justify-center rounded-full border-2 border-white ${color}`}
        >
          <View className={`h-3 w-3 bg-white ${symbol}`} />
        </View>
        <View className={`-mt-1 h-6 w-1 rounded-b-full ${color}`} />
      </View>
    </View>
  );
}
