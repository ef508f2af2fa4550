import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../ui/OfflineBanner';
import { ScreenStatusBar } from '../ui/ScreenStatusBar';
import { Sheet } from '../ui/Sheet';

const COLLAPSED_SNAP_POINTS = [112];
const EXPANDED_SNAP_INDEX = 1;
const MAP_BUTTON_OFFSET = 64;

/**
 * The frame of a screen with a full-size map: `header` floats at the top, `children` and `footer`
 * fill a sheet that can be dragged down, and `mapButton` rides above that sheet.
 *
 * @param {{ renderMap: (insets: { topInset: number, bottomInset: number }) => JSX.Element }} props
 */
export function MapScreen({ renderMap, header, mapButton, footer, children }) {
  const insets = useSafeAreaInsets();
  const [topInset, setTopInset] = useState(0);
  const [bottomInset, setBottomInset] = useState(0);
  const sheetTop = useSharedValue(0);
  const mapButtonStyle = useAnimatedStyle(() => ({
    display: sheetTop.get() - MAP_BUTTON_OFFSET < topInset ? 'none' : 'flex',
    transform: [{ translateY: sheetTop.get() - MAP_BUTTON_OFFSET }],
  }));

  return (
    <View className="flex-1 overflow-hidden bg-map-land">
      <ScreenStatusBar />
      {renderMap({ topInset, bottomInset })}
      <View
        pointerEvents="box-none"
        style={{ paddingTop: insets.top }}
        onLayout={(event) => setTopInset(event.nativeEvent.layout.height)}
      >
        <OfflineBanner />
        <View pointerEvents="box-none" className="gap-2 px-4 py-2">
          {header}
        </View>
      </View>
      <Animated.View
        style={[{ position: 'absolute', top: 0, alignSelf: 'flex-end' }, mapButtonStyle]}
      >
        <View className="px-4">{mapButton}</View>
      </Animated.View>
      <Sheet
        topClearance={topInset}
        footer={footer}
        onHeightChange={setBottomInset}
        snapPoints={COLLAPSED_SNAP_POINTS}
        index={EXPANDED_SNAP_INDEX}
        animatedPosition={sheetTop}
      >
        {children}
      </Sheet>
    </View>
  );
}
