import { TripDetailScreen } from '../screens/common/TripDetailScreen';
import { TripHistoryScreen } from '../screens/customer/TripHistoryScreen';
import { PerformanceScreen } from '../screens/driver/PerformanceScreen';
import { Stack } from './stack';

export const customerHistoryScreens = (
  <>
    <Stack.Screen name="TripHistory" component={TripHistoryScreen} />
    <Stack.Screen name="TripDetail" component={TripDetailScreen} />
  </>
);

export const driverHistoryScreens = (
  <>
    <Stack.Screen name="Performance" component={PerformanceScreen} />
    <Stack.Screen name="TripDetail" component={TripDetailScreen} />
  </>
);
