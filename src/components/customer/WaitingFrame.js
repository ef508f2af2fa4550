import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/tokens';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { TripRouteMap } from '../trip/TripRouteMap';
import { Gradient } from '../ui/Gradient';
import { OfflineBanner } from '../ui/OfflineBanner';
import { ScreenStatusBar } from '../ui/ScreenStatusBar';

const MAP_HEIGHT_RATIO = 0.34;
const FADE_HEIGHT = 120;
const FADE_COLORS = [`${colors.primary.DEFAULT}00`, colors.primary.DEFAULT];
const CONTENT_OVERLAP = 68;

/** The trip's map fading into the blue behind `children`. A short phone has no room for the map. */
export function WaitingFrame({ trip, children }) {
  const insets = useSafeAreaInsets();
  const hasMap = !useIsCompactScreen();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
  const [bannerHeight, setBannerHeight] = useState(0);

  return (
    <View className="flex-1 bg-primary" style={{ paddingBottom: insets.bottom }}>
      <ScreenStatusBar isLight={!hasMap} />
      <View className="absolute inset-0">
        {hasMap && (
          <View className="justify-end" style={{ height: mapHeight }}>
            <TripRouteMap
              trip={trip}
              topInset={insets.top + bannerHeight}
              bottomInset={CONTENT_OVERLAP}
            />
            <LinearGradient colors={FADE_COLORS} style={{ height: FADE_HEIGHT }} />
          </View>
        )}
        <Gradient variant="vertical" className="flex-1" />
      </View>
      <View style={{ paddingTop: insets.top, minHeight: hasMap ? mapHeight - CONTENT_OVERLAP : 0 }}>
        <View onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}>
          <OfflineBanner />
        </View>
      </View>
      <View className="flex-1 gap-3 px-5 py-4">{children}</View>
    </View>
  );
}
