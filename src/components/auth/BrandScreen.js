import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FadeIn } from '../ui/FadeIn';
import { FormScrollView } from '../ui/FormScrollView';
import { Gradient } from '../ui/Gradient';
import { Screen } from '../ui/Screen';
import { BrandHeader } from './BrandHeader';
import { StreetPattern } from './StreetPattern';

const REGULAR_HEADER_MIN_HEIGHT = 680;
const CARD_ONLY_MAX_HEIGHT = 470;

/**
 * The logo and a white card on the blue background, with `links` below the card. In the card,
 * `children` scroll and `footer` stays in view. When the keyboard leaves too little height, only
 * the card is shown.
 */
export function BrandScreen({ tagline, footer, links, children }) {
  const { height: windowHeight } = useWindowDimensions();
  const [availableHeight, setAvailableHeight] = useState(windowHeight);
  const isCardOnly = availableHeight < CARD_ONLY_MAX_HEIGHT;

  return (
    <Gradient variant="vertical" className="flex-1">
      <StreetPattern />
      <Screen background="transparent">
        <View
          className="flex-1 justify-center px-5 py-2"
          onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
        >
          {!isCardOnly && (
            <BrandHeader
              tagline={tagline}
              isCompact={availableHeight < REGULAR_HEADER_MIN_HEIGHT}
            />
          )}
          <FadeIn style={{ flexShrink: 1 }}>
            <View className="shrink overflow-hidden rounded-sheet bg-white">
              <FormScrollView
                contentContainerClassName="gap-3 px-5 pb-2 pt-5"

                alwaysBounceVertical={false}
                persistentScrollbar
              >
                {children}
              </FormScrollView>
              <View className="px-5 pb-5 pt-1">{footer}</View>
            </View>
          </FadeIn>
          {!isCardOnly && <View className="flex-row justify-center gap-4 pt-1">{links}</View>}
        </View>
      </Screen>
    </Gradient>
  );
}
