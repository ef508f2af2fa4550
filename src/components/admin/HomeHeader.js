import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/tokens';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { getToday } from '../../services/admin/adminTimeService';
import { formatWeekdayAndDate } from '../../utils/dates';
import { Gradient } from '../ui/Gradient';
import { IconButton } from '../ui/IconButton';
import { OfflineBanner } from '../ui/OfflineBanner';
import { ScreenStatusBar } from '../ui/ScreenStatusBar';
import { Heading, Text } from '../ui/Text';

/** The content that follows overlaps the header's lower edge. */
export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactScreen();

  return (
    <Gradient className="-mb-10 rounded-b-sheet pb-10" style={{ paddingTop: insets.top }}>
      <ScreenStatusBar isLight />
      <OfflineBanner />
      <View className={`flex-row items-center gap-3 px-5 ${isCompact ? 'py-3' : 'pb-5 pt-7'}`}>
        <View className="flex-1">
          <Heading size={26} color={colors.white}>
            {t('admin:home.title')}
          </Heading>
          <Text color={colors.white}>{formatWeekdayAndDate(getToday())}</Text>
        </View>
        <IconButton
          icon={UserRound}
          label={t('admin:home.account')}
          variant="translucent"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </Gradient>
  );
}
