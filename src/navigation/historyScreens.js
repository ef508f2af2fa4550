import { TripHistoryScreen } from '../screens/customer/TripHistoryScreen';
import { Stack } from './stack';

export const customerHistoryScreens = (
  <>
    <Stack.Screen name="TripHistory" component={TripHistoryScreen} />
  </>
);

export const driverHistoryScreens = null;
