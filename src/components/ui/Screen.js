import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from './BackButton';
import { OfflineBanner } from './OfflineBanner';
import { ScreenStatusBar } from './ScreenStatusBar';
import { Heading } from './Text';

const BACKGROUNDS = {
  page: { body: 'bg-page', header: 'bg-white', isDark: false },
  white: { body: 'bg-white', header: '', isDark: false },
  inverse: { body: 'bg-inverse', header: '', isDark: true },
  // For a Screen inside a Gradient.
  transparent: { body: '', header: '', isDark: true },
};

/**
 * The frame of a screen without a full-size map: safe areas, a header with Back when there is a
 * `title`, the offline banner, and a `footer` that stays in view. `subheader` holds tabs or a
 * search field. The body is usually a ScreenContent or a PagedList.
 */
export function Screen({ title, subheader, footer, background = 'page', children }) {
  const insets = useSafeAreaInsets();
  const { body, header, isDark } = BACKGROUNDS[background];

  return (
    <View className={`flex-1 ${body}`} style={{ paddingBottom: insets.bottom }}>
      <ScreenStatusBar isLight={isDark} />
      <View className={header} style={{ paddingTop: insets.top }}>
        {title !== undefined && (
          <View className="flex-row items-center gap-3 px-4 py-2.5">
            <BackButton />
            <Heading numberOfLines={1} className="flex-1">
              {title}
            </Heading>
          </View>
        )}
        {subheader}
      </View>
      <OfflineBanner />
      <View className="flex-1">{children}</View>
      {footer && <View className="gap-2 px-5 pb-4 pt-2">{footer}</View>}
    </View>
  );
}
