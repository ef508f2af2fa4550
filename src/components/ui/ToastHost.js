import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, shadows } from '../../constants/tokens';
import { hideToast, useToastStore } from '../../store/toastStore';
import { FadeIn } from './FadeIn';
import { Text } from './Text';

const TOAST_DURATION_MS = 5_000;

const KINDS = {
  info: { Icon: Info, className: 'bg-primary-deep' },
  success: { Icon: CircleCheck, className: 'bg-success' },
  error: { Icon: CircleAlert, className: 'bg-danger-dark' },
};

/** Shows the toast of `showToast`. Touches pass through it. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { Icon, className } = KINDS[toast.kind];
  return (
    <View pointerEvents="none" className="absolute w-full px-4 pt-2" style={{ top: insets.top }}>
      <FadeIn key={toast.message}>
        <View
          role="alert"
          className={`min-h-14 flex-row items-center gap-3 rounded-field px-4 py-2.5 ${className}`}
          style={shadows.floating}
        >
          <Icon size={22} color={colors.white} />
          <Text size={14} weight="semibold" color={colors.white} className="flex-1">
            {toast.message}
          </Text>
        </View>
      </FadeIn>
    </View>
  );
}
