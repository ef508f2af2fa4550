import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shadows } from '../../constants/tokens';
import { useSessionStore } from '../../store/sessionStore';
import { getFirstName } from '../../utils/names';
import { MenuButton } from '../navigation/MenuButton';
import { VerifiedBadge } from '../trip/VerifiedBadge';
import { Text } from '../ui/Text';

export function DriverHomeHeader({ isVerified }) {
  const { t } = useTranslation();
  const name = useSessionStore((state) => state.user?.name);
  if (!name) return null;

  return (
    <View pointerEvents="box-none" className="flex-row items-center justify-between gap-4">
      <MenuButton />
      <View
        className="min-h-12 shrink flex-row items-center gap-1.5 rounded-full bg-white px-5"
        style={shadows.floating}
      >
        <Text weight="semibold" numberOfLines={1} className="shrink">
          {t('driver:home.name', { name: getFirstName(name) })}
        </Text>
        {isVerified && <VerifiedBadge />}
      </View>
    </View>
  );
}
