import { Portal } from '@gorhom/portal';
import { NavigationContext, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { DriverHomeScreen } from '../screens/driver/DriverHomeScreen';
import { DriverTripScreen } from '../screens/driver/DriverTripScreen';
import { IncomingOrderScreen } from '../screens/driver/IncomingOrderScreen';
import { useCurrentTripStore } from '../store/currentTripStore';
import { useHasTripOffers } from '../store/tripOfferStore';
import { accountScreens } from './accountScreens';
import { driverHistoryScreens } from './historyScreens';
import { HomeDrawer } from './HomeDrawer';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';
import { verificationScreens } from './verificationScreens';

// A transition would show the outgoing screen with the state that replaced it.
const NO_ANIMATION = { animation: 'none' };

function DriverDrawer() {
  return <HomeDrawer homeScreen={DriverHomeScreen} />;
}

/** Not a route: an order must also cover every sheet, and leave what is under it as it was. */
function IncomingOrderOverlay() {
  const navigation = useNavigation();
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <View aria-modal className="absolute inset-0 z-10">
          <IncomingOrderScreen />
        </View>
      </NavigationContext>
    </Portal>
  );
}

export function DriverNavigator() {
  const hasTrip = useCurrentTripStore((state) => state.trip !== null);
  const hasTripOffers = useHasTripOffers();

  return (
    <View
      aria-hidden={hasTripOffers}
      pointerEvents={hasTripOffers ? 'none' : 'auto'}
      collapsable={false}
      className="flex-1"
    >
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        {hasTrip ? (
          <Stack.Screen name="DriverTrip" component={DriverTripScreen} options={NO_ANIMATION} />
        ) : (
          <>
            <Stack.Screen name="Drawer" component={DriverDrawer} options={NO_ANIMATION} />
            {driverHistoryScreens}
            {verificationScreens}
            {accountScreens}
          </>
        )}
      </Stack.Navigator>
      {hasTripOffers && <IncomingOrderOverlay />}
    </View>
  );
}
