import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CAMERA_OPTIONS_BY_DOCUMENT_KIND } from '../../constants/documents';
import { colors } from '../../constants/tokens';
import { BackButton } from '../ui/BackButton';
import { Screen } from '../ui/Screen';
import { Heading, Text } from '../ui/Text';

/** The dark camera screen. `children({ width, height })` fills the largest frame that fits. */
export function CameraLayout({ documentKind, instruction, controls, children }) {
  const { t } = useTranslation();
  const [frameWidth, setFrameWidth] = useState(0);
  const { aspectRatio } = CAMERA_OPTIONS_BY_DOCUMENT_KIND[documentKind];
  const frameSize = { width: frameWidth, height: frameWidth / aspectRatio };

  function handleLayout({ nativeEvent: { layout } }) {
    setFrameWidth(Math.min(layout.width, layout.height * aspectRatio));
  }

  return (
    <Screen
      background="inverse"
      subheader={
        <View className="flex-row items-center gap-3 px-4 py-2.5">
          <BackButton icon={X} variant="translucent" />
          <Heading size={20} color={colors.white} numberOfLines={1} className="flex-1">
            {t(`verification:documents.${documentKind}.title`)}
          </Heading>
        </View>
      }
      footer={
        <>
          <Text aria-live="polite" align="center" color={colors.white}>
            {instruction}
          </Text>
          <View className="min-h-24 flex-row items-center justify-center gap-3">{controls}</View>
        </>
      }
    >
      <View className="mx-4 flex-1 items-center justify-center" onLayout={handleLayout}>
        <View className="overflow-hidden rounded-sheet bg-inverse-card" style={frameSize}>
          {children(frameSize)}
        </View>
      </View>
    </Screen>
  );
}
