import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Power from 'lucide-react-native/icons/power';
import Radio from 'lucide-react-native/icons/radio';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors, tones } from '../../constants/tokens';
import { useAvailabilityStatus } from '../../hooks/useAvailabilityStatus';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { startAvailability, stopAvailability } from '../../services/driver/availabilityService';
import { useIsOnline } from '../../store/connectionStore';
import { useVerificationStatus } from '../../store/dutyStore';
import { IconCircle } from '../ui/IconCircle';
import { Notice } from '../ui/Notice';
import { SwitchIndicator } from '../ui/Switch';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const APPEARANCE_BY_STATUS = {
  off: { icon: Power, iconTone: 'solid', ...tones.neutral },
  starting: { icon: LocateFixed, iconTone: 'solid', ...tones.primary },
  available: {
    icon: Radio,
    iconTone: 'translucent',
    background: colors.success.DEFAULT,
    foreground: colors.white,
  },
  unreachable: { icon: LocateOff, iconTone: 'warning', ...tones.warning },
};

function getHintKey({ status, isOnline, isApproved }) {
  if (!isApproved) return 'driver:availability.unapprovedHint';
  if (!isOnline) return 'driver:availability.offlineHint';
  return `driver:availability.status.${status}.hint`;
}

/** The whole card is the Available switch. */
export function AvailabilityCard() {
  const { t } = useTranslation();
  const status = useAvailabilityStatus();
  const isOnline = useIsOnline();
  const isApproved = useVerificationStatus() === 'approved';
  const isCompact = useIsCompactScreen();
  const start = useMutation({ mutationFn: startAvailability });
  const canStart = isOnline && isApproved;
  const isAvailable = status === 'available';
  const { icon, iconTone, background, foreground } = APPEARANCE_BY_STATUS[status];
  const hint = t(getHintKey({ status, isOnline, isApproved }));

  return (
    <>
      <Touchable
        role="switch"
        aria-label={t('driver:availability.label')}
        aria-checked={isAvailable}
        aria-busy={status === 'starting'}
        accessibilityHint={hint}
        disabled={!isOnline || start.isPending}
        haptic="medium"
        onPress={isAvailable ? stopAvailability : start.mutate}
        className={`flex-row items-center gap-3 rounded-card px-4 py-2 ${isCompact ? 'min-h-18' : 'min-h-21'}`}
        style={{ backgroundColor: background }}
      >
        {!isCompact && (
          <IconCircle
            icon={icon}
            tone={status === 'off' && !canStart ? 'neutral' : iconTone}
            size={48}
          />
        )}
        <View className="flex-1">
          <Text size={20} weight="bold" color={status === 'off' ? undefined : foreground}>
            {t(`driver:availability.status.${status}.title`)}
          </Text>
          <Text size={13} color={foreground}>
            {hint}
          </Text>
        </View>
        {status === 'starting' ? (
          <ActivityIndicator size="large" color={foreground} />
        ) : (
          <View style={{ opacity: isOnline ? 1 : 0.4 }}>
            <SwitchIndicator isOn={isAvailable} color={colors.success.light} />
          </View>
        )}
      </Touchable>
      {status === 'unreachable' && (
        <Notice
          icon={RotateCcw}
          tone="neutral"
          message={t('driver:availability.retrying')}
          actionLabel={t('driver:availability.stop')}
          onAction={stopAvailability}
        />
      )}
    </>
  );
}
