import { Portal } from '@gorhom/portal';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../hooks/useBackHandler';
import { Sheet } from './Sheet';
import { Heading } from './Text';

const MIN_BACKDROP_HEIGHT = 24;

/**
 * A sheet above the whole app, open while it is mounted. The backdrop, a downward drag and
 * Android's back button call `onClose`.
 *
 * Its content renders through a portal, one render late and outside the screen's navigation
 * context. A text input therefore keeps its state in a component inside the sheet.
 */
export function ModalSheet({ title, illustration, onClose, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useBackHandler(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={title} className="absolute inset-0">
        <Pressable
          role="button"
          aria-label={t('common:dismissSheet')}
          onPress={onClose}
          className="flex-1 bg-inverse/50"
        />
        <Sheet
          topClearance={insets.top + MIN_BACKDROP_HEIGHT}
          footer={footer}
          enablePanDownToClose
          onClose={onClose}
        >
          {illustration && <View className="items-center">{illustration}</View>}
          <Heading size={20} align="center">
            {title}
          </Heading>
          {children}
        </Sheet>
      </View>
    </Portal>
  );
}
