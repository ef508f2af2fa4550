import { useEffect } from 'react';
import { ConfigLoadingScreen } from '../screens/common/ConfigLoadingScreen';
import { CustomerHomeScreen } from '../screens/customer/CustomerHomeScreen';
import { CustomerSummaryScreen } from '../screens/customer/CustomerSummaryScreen';
import { CustomerTripScreen } from '../screens/customer/CustomerTripScreen';
import { OrderEndedScreen } from '../screens/customer/OrderEndedScreen';
import { PinPickerScreen } from '../screens/customer/PinPickerScreen';
import { PlaceSearchScreen } from '../screens/customer/PlaceSearchScreen';
import { WaitingScreen } from '../screens/customer/WaitingScreen';
import { dismissCancelledOrder } from '../services/customer/orderService';
import { useConfigStore } from '../store/configStore';
import { useCurrentTrip } from '../store/currentTripStore';
import { accountScreens } from './accountScreens';
import { customerHistoryScreens } from './historyScreens';
import { HomeDrawer } from './HomeDrawer';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';

const ACTIVE_TRIP_ROUTE = { name: 'ActiveTrip', Screen: CustomerTripScreen };
const ORDER_ENDED_ROUTE = { name: 'OrderEnded', Screen: OrderEndedScreen };

const TRIP_ROUTE_BY_STATUS = {
  searching: { name: 'Waiting', Screen: WaitingScreen },
  accepted: ACTIVE_TRIP_ROUTE,
  started: ACTIVE_TRIP_ROUTE,
  completed: { name: 'TripSummary', Screen: CustomerSummaryScreen },
  expired: ORDER_ENDED_ROUTE,
  cancelled_by_driver: ORDER_ENDED_ROUTE,
  cancelled_by_admin: ORDER_ENDED_ROUTE,
};

// These screens move Home's pins and camera, and Android stops a map that is detached.
const STOP_SCREEN_OPTIONS = { detachPreviousScreen: false };

function CustomerDrawer() {
  return <HomeDrawer homeScreen={CustomerHomeScreen} />;
}

/** A trip's screen is the only route while it shows, so no back action can leave the trip. */
export function CustomerNavigator() {
  const trip = useCurrentTrip();
  const hasServiceArea = useConfigStore((state) => state.config !== null);
  const tripRoute = TRIP_ROUTE_BY_STATUS[trip?.status];

  useEffect(() => {
    if (trip?.status === 'cancelled_by_customer') dismissCancelledOrder();
  }, [trip?.status]);

  if (!hasServiceArea) return <ConfigLoadingScreen />;

  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      {tripRoute ? (
        // As a prop, the trip keeps its last value in a screen that is animating out.
        <Stack.Screen name={tripRoute.name}>{() => <tripRoute.Screen trip={trip} />}</Stack.Screen>
      ) : (
        <>
          <Stack.Screen name="Drawer" component={CustomerDrawer} />
          <Stack.Group screenOptions={STOP_SCREEN_OPTIONS}>
            <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
            <Stack.Screen name="PinPicker" component={PinPickerScreen} />
          </Stack.Group>
          {customerHistoryScreens}
          {accountScreens}
        </>
      )}
    </Stack.Navigator>
  );
}
