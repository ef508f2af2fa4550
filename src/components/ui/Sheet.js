import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { motion, shadows } from '../../constants/tokens';
import { FormScrollView } from './FormScrollView';

const HANDLE_HEIGHT = 24;
const ANIMATION_CONFIG = { duration: motion.enterDurationMs };

// The library's own handle and background announce themselves in English.
function SheetHandle() {
  return (
    <View className="items-center justify-center" style={{ height: HANDLE_HEIGHT }}>
      <View className="h-1 w-10 rounded-full bg-primary-outline" />
    </View>
  );
}

function SheetBackground({ style }) {
  return (
    <View
      pointerEvents="none"
      className="rounded-t-sheet bg-white"
      style={[style, shadows.sheet]}
    />
  );
}

/**
 * A bottom sheet over its parent, as tall as its content up to `topClearance` from the top. Beyond
 * that `children` scroll, while `footer` stays in view.
 */
export function Sheet({ topClearance, footer, onHeightChange, children, ...bottomSheetProps }) {
  const insets = useSafeAreaInsets();
  const [parentHeight, setParentHeight] = useState(null);
  const maxHeight = parentHeight ? parentHeight - topClearance - HANDLE_HEIGHT : undefined;

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-0"
      onLayout={(event) => setParentHeight(event.nativeEvent.layout.height)}
    >
      <BottomSheet
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        animationConfigs={ANIMATION_CONFIG}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        {...bottomSheetProps}
      >
        <BottomSheetView
          style={{ maxHeight, paddingBottom: insets.bottom }}
          onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height + HANDLE_HEIGHT)}
        >
          <FormScrollView contentContainerClassName="gap-3 px-5 pb-3 pt-1" persistentScrollbar>
            {children}
          </FormScrollView>
          {footer && <View className="gap-2 px-5 pb-4 pt-1">{footer}</View>}
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}
