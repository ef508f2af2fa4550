import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/tokens';
import { useConnectionStore } from '../../store/connectionStore';
import { Text } from './Text';

/** Takes its own row in the layout, so that it covers no control. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const { isOnline, isReconnecting } = useConnectionStore();
  if (isOnline && !isReconnecting) return null;

  return (
    <View
      role="alert"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-foreground px-4 py-2"
    >
      <WifiOff size={18} color={colors.white} />
      <Text size={13} weight="semibold" color={colors.white} className="shrink">
        {isOnline ? t('common:connection.reconnecting') : t('common:connection.offline')}
      </Text>
    </View>
  );
}
