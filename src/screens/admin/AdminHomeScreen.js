import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HomeHeader } from '../../components/admin/HomeHeader';
import { HomeMenu } from '../../components/admin/HomeMenu';
import { SupportNumbersPrompt } from '../../components/admin/SupportNumbersPrompt';
import { TodayStatsCard } from '../../components/admin/TodayStatsCard';
import { ScreenContent } from '../../components/ui/ScreenContent';
import { useOverviewQuery } from '../../hooks/useAdminQueries';
import { useRefreshControl } from '../../hooks/useRefreshControl';

export function AdminHomeScreen() {
  const insets = useSafeAreaInsets();
  const overviewQuery = useOverviewQuery();
  const refreshControl = useRefreshControl(overviewQuery);

  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: insets.bottom }}>
      <HomeHeader />
      <ScreenContent className="gap-3 px-4 pb-4" refreshControl={refreshControl}>
        <TodayStatsCard overviewQuery={overviewQuery} />
        <SupportNumbersPrompt />
        <HomeMenu overview={overviewQuery.data} />
      </ScreenContent>
    </View>
  );
}
