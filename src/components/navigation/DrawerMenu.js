import ChartColumn from 'lucide-react-native/icons/chart-column';
import Headset from 'lucide-react-native/icons/headset';
import History from 'lucide-react-native/icons/history';
import IdCard from 'lucide-react-native/icons/id-card';
import Settings from 'lucide-react-native/icons/settings';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii } from '../../constants/tokens';
import { useCurrentUser } from '../../store/sessionStore';
import { convertToLocalPhone } from '../../utils/phone';
import { Avatar } from '../ui/Avatar';
import { Gradient } from '../ui/Gradient';
import { ScreenContent } from '../ui/ScreenContent';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BecomeDriverCard } from './BecomeDriverCard';

const END_CORNERS = { borderTopEndRadius: radii.sheet, borderBottomEndRadius: radii.sheet };

const ACCOUNT_ITEMS = [
  { labelKey: 'account:menu.support', icon: Headset, routeName: 'Support' },
  { labelKey: 'account:menu.settings', icon: Settings, routeName: 'Settings' },
];

const ITEMS_BY_ROLE = {
  customer: [
    { labelKey: 'account:menu.trips', icon: History, routeName: 'TripHistory', tab: 'trips' },
    {
      labelKey: 'account:menu.promotions',
      icon: TicketPercent,
      routeName: 'TripHistory',
      tab: 'promotions',
    },
    ...ACCOUNT_ITEMS,
  ],
  driver: [
    {
      labelKey: 'account:menu.earnings',
      icon: ChartColumn,
      routeName: 'Performance',
      tab: 'earnings',
    },
    { labelKey: 'account:menu.trips', icon: History, routeName: 'Performance', tab: 'trips' },
    {
      labelKey: 'account:menu.promotions',
      icon: TicketPercent,
      routeName: 'Performance',
      tab: 'promotions',
    },
    { labelKey: 'account:menu.verification', icon: IdCard, routeName: 'Verification' },
    ...ACCOUNT_ITEMS,
  ],
};

export function DrawerMenu({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  if (!user) return null;

  function openRoute(routeName, params) {
    navigation.closeDrawer();
    navigation.navigate(routeName, params);
  }

  return (
    <View
      className="flex-1 overflow-hidden bg-white"
      style={[END_CORNERS, { paddingBottom: insets.bottom }]}
    >
      <Gradient style={{ paddingTop: insets.top }}>
        <View className="flex-row items-center gap-3 px-5 py-8">
          <Avatar name={user.name} size="large" />
          <View className="flex-1">
            <Text size={20} weight="bold" color={colors.white} numberOfLines={2}>
              {user.name}
            </Text>
            <Text color={colors.white}>{convertToLocalPhone(user.phone)}</Text>
          </View>
        </View>
      </Gradient>
      <ScreenContent className="py-3">
        {ITEMS_BY_ROLE[user.role].map(({ labelKey, icon: Icon, routeName, tab }) => (
          <Touchable
            key={labelKey}
            aria-label={t(labelKey)}
            onPress={() => openRoute(routeName, { tab })}
            className="min-h-15 flex-row items-center gap-4 px-5"
          >
            <Icon size={24} color={colors.foreground.secondary} />
            <Text size={18} className="flex-1">
              {t(labelKey)}
            </Text>
          </Touchable>
        ))}
        {user.role === 'customer' && (
          <View className="grow justify-end px-4 pb-1 pt-3">
            <BecomeDriverCard />
          </View>
        )}
      </ScreenContent>
    </View>
  );
}
